import { type ReactElement, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { IconButton } from "app/components/basics/icon-button"
import { Measured } from "app/components/basics/measured"
import { useDialogs } from "app/components/dialogs/dialogs"
import { Page } from "app/components/layout/page"
import { MapCanvas } from "app/components/map/map-canvas"
import { t } from "app/i18n/i18n"
import { placeName, spotName } from "app/i18n/map-words"
import { isOnFigure } from "app/rules/map/areas"
import { pointsOn } from "app/rules/map/map-edits"
import type { Position } from "app/rules/map/map-geometry"
import { keyOf } from "app/rules/map/map-key"
import { allPoints } from "app/rules/map/map-totals"
import { listPlaces } from "app/rules/map/places"
import { REACH } from "app/rules/map/touches"
import type { Spot, TreatmentMap } from "app/rules/records"
import { $fill, $row, colours } from "app/theme/tokens"
import { OutlineBar } from "./outline-bar"

interface SpotPageProps {
  maps: TreatmentMap[]
  spot: Spot | null
  onChange(spot: Spot | null): void
  onDone(): void
}

/** Chooses a follow-up's spot, anywhere, with its session's marks in sight. */
export function SpotPage({ maps, spot, onChange, onDone }: SpotPageProps): ReactElement {
  const dialogs = useDialogs()
  const [outline, setOutline] = useState(spot?.outline ?? maps[0]?.baseOutline ?? "face-front")
  const points = pointsOn(maps, outline)
  const choose = ({ x, y }: Position) => onChange({ outline, x, y })

  async function chooseByName() {
    const places = listPlaces(outline).map((value) => ({ value, label: placeName(value) }))
    const chosen = await dialogs.choose(t("followUp.spot"), places)
    if (chosen) choose(chosen)
  }

  return (
    <Page
      fixed
      footer={
        <>
          <View style={$row}>
            <AppText preset="label" role="status" style={$fill}>
              {spot ? spotName(spot) : t("followUp.spotHint")}
            </AppText>
            <IconButton
              icon="format-list-bulleted"
              label={t("followUp.byName")}
              onPress={chooseByName}
            />
            <IconButton
              icon="delete-outline"
              label={t("field.clear", { label: t("followUp.spot") })}
              disabled={!spot}
              onPress={() => onChange(null)}
            />
          </View>
          <ActionButton preset="primary" label={t("action.done")} onPress={onDone} />
        </>
      }
    >
      <OutlineBar {...{ maps, outline }} onChange={setOutline} onBack={onDone} />
      <Measured style={$stage}>
        {(frame) => (
          <MapCanvas
            key={outline}
            {...{ frame, outline, points }}
            mapKey={keyOf(allPoints(maps))}
            reach={REACH}
            pin={spot?.outline === outline ? spot : undefined}
            onPick={(id) => choose(points.find((point) => point.id === id)!)}
            onTap={(at, pixel) => isOnFigure(outline, at, REACH * pixel) && choose(at)}
          />
        )}
      </Measured>
    </Page>
  )
}

const $stage: ViewStyle = { flex: 1, backgroundColor: colours.card }
