import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { Measured } from "app/components/basics/measured"
import { MenuChip } from "app/components/dialogs/menu-chip"
import { SwitchRow } from "app/components/forms/fields"
import { MomentField } from "app/components/forms/moment-field"
import { Slider } from "app/components/gestures/slider"
import { NothingHere, Pending } from "app/components/layout/feedback"
import { Panel, Section } from "app/components/layout/surfaces"
import { MapDrawing } from "app/components/map/map-drawing"
import { LabelSwitch } from "app/components/map/map-legend"
import { WIDEST_DRAWING } from "app/components/map/record-card"
import { dotted, formatClockTime, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { usePages } from "app/models/hooks/use-pages"
import type { Catalogue } from "app/models/queries/catalogue"
import { readWholeSessionPage } from "app/models/queries/session-lists"
import { useAppStore } from "app/models/stores/app-store"
import { pointsOn } from "app/rules/map/map-edits"
import { keyOf } from "app/rules/map/map-key"
import { type Outline, outlineName, OUTLINES } from "app/rules/map/outlines"
import type { Day, Session, Treatment } from "app/rules/records"
import { sessionClockTime } from "app/rules/sessions/session-time"
import { markedName, treatmentFilterChoices } from "app/screens/shared/choices"
import { $row, space } from "app/theme/tokens"
import { usePictureHeight } from "./use-picture-height"

const SESSIONS_AT_A_TIME = 6
/** The filters, the session's name, the side labels and the slider. */
const AROUND_PICTURE = 200

export const HistoryView = observer(function HistoryView({ treatments, products }: Catalogue) {
  const store = useAppStore()
  const [filter, setFilter] = useState({
    withOutline: "face-front" as Outline,
    treatmentId: null as string | null,
    upTo: null as Day | null,
  })
  // What is listed is shown, unless it was switched off. So nothing shown can go stale.
  const [hidden, setHidden] = useState<string[]>([])
  const { rows, shownFilter, hasMore, error, loadMore } = usePages(
    readWholeSessionPage,
    filter,
    SESSIONS_AT_A_TIME,
  )
  const narrow = (change: Partial<typeof filter>) => setFilter({ ...filter, ...change })
  if (!shownFilter) return <Pending error={error} retry={() => store.reload()} />

  const chosen = rows.filter(({ id }) => !hidden.includes(id)).reverse()
  const isNarrowed = !!(shownFilter.treatmentId ?? shownFilter.upTo)
  const logged = [...treatments.values()].filter(
    ({ id, lastSessionDate }) => lastSessionDate ?? id === filter.treatmentId,
  )
  return (
    <>
      <View style={$row}>
        <MenuChip
          label={t("map.outlines")}
          choices={OUTLINES.map((value) => ({ value, label: outlineName(value) }))}
          value={filter.withOutline}
          onChange={(withOutline) => narrow({ withOutline })}
        />
        <MenuChip
          label={t("field.treatment")}
          choices={treatmentFilterChoices(logged)}
          value={filter.treatmentId}
          onChange={(treatmentId) => narrow({ treatmentId })}
        />
      </View>
      {chosen.length ? (
        <Overlay
          sessions={chosen}
          outline={shownFilter.withOutline!}
          {...{ treatments, products }}
        />
      ) : (
        <NothingHere
          icon="history"
          body={t(
            rows.length ? "history.noneChosen" : isNarrowed ? "history.noMatch" : "history.empty",
          )}
        />
      )}
      {(rows.length > 0 || filter.upTo !== null) && (
        <Section title={t("history.sessions")} aside={String(chosen.length)}>
          <Panel>
            <MomentField
              compact
              mode="date"
              label={t("picker.upTo")}
              value={filter.upTo}
              onChange={(upTo) => narrow({ upTo })}
              onClear={() => narrow({ upTo: null })}
            />
            {rows.map((session) => (
              <SwitchRow
                key={session.id}
                label={sessionLabel(session, treatments)}
                value={!hidden.includes(session.id)}
                onChange={(on) =>
                  setHidden(on ? hidden.filter((id) => id !== session.id) : [...hidden, session.id])
                }
              />
            ))}
            {hasMore && <ActionButton label={t("picker.more")} onPress={loadMore} />}
          </Panel>
        </Section>
      )}
    </>
  )
})

function sessionLabel(session: Session, treatments: Map<string, Treatment>): string {
  const treatment = treatments.get(session.treatmentId)
  return dotted(
    formatDay(session.localDate),
    formatClockTime(sessionClockTime(session)),
    treatment && markedName(treatment),
    session.touchUpOf && t("session.touchUp"),
  )
}

type OverlayProps = Catalogue & { outline: Outline; sessions: Session[] }

function Overlay({ sessions, outline, treatments, products }: OverlayProps): ReactElement {
  const [shownId, setShownId] = useState<string>()
  const [numbered, setNumbered] = useState(false)
  const tallest = usePictureHeight(AROUND_PICTURE)
  const last = sessions.length - 1
  const found = sessions.findIndex(({ id }) => id === shownId)
  const index = found < 0 ? last : found
  const pointsOf = ({ maps }: Session) => pointsOn(maps, outline)
  const points = pointsOf(sessions[index])
  // One frame for them all, so that the picture stands still under the slider.
  const framed = sessions.flatMap(pointsOf)
  const mapKey = keyOf(framed)
  const label = sessionLabel(sessions[index], treatments)
  const marked = new Map(
    [...products].map(([id, product]) => [id, { ...product, name: markedName(product) }]),
  )
  return (
    <Panel style={$panel}>
      <AppText preset="small" numberOfLines={2}>
        {label}
      </AppText>
      <Measured>
        {({ width }) => (
          <MapDrawing
            {...{ outline, points, mapKey, numbered, framed, tallest }}
            products={marked}
            faintPoints={sessions.slice(0, index).flatMap(pointsOf)}
            width={Math.min(width, WIDEST_DRAWING)}
          >
            {last > 0 && (
              <Slider
                label={t("history.date")}
                valueText={label}
                steps={last}
                value={index}
                onChange={(next) => setShownId(sessions[next].id)}
              />
            )}
          </MapDrawing>
        )}
      </Measured>
      <LabelSwitch {...{ points, numbered }} onPress={() => setNumbered(!numbered)} />
      <AppText preset="quiet">{t("history.key")}</AppText>
    </Panel>
  )
}

const $panel: ViewStyle = { gap: space.tiny, padding: space.sm }
