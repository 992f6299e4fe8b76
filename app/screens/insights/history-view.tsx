import { type ReactElement, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { ChipGroup } from "app/components/basics/chips"
import { NothingHere, Pending } from "app/components/layout/feedback"
import { SwitchRow } from "app/components/forms/fields"
import { MapDrawing } from "app/components/map/map-drawing"
import { MapLegend } from "app/components/map/map-legend"
import { WIDEST_DRAWING } from "app/components/map/map-record"
import { Measured } from "app/components/basics/measured"
import { Scrubber } from "app/components/gestures/scrubber"
import { Panel, Section } from "app/components/layout/surfaces"
import { readSessions } from "app/db/sessions"
import { t } from "app/i18n/i18n"
import type { Catalogue } from "app/models/queries/catalogue"
import { useQuery } from "app/models/hooks/use-query"
import { useSessionBrowser } from "app/models/hooks/use-session-browser"
import { productOrder } from "app/rules/map-totals"
import { type Outline, OUTLINES, type Session } from "app/rules/records"
import { colours, radius, TOUCH_TARGET } from "app/theme/tokens"
import { sessionLabel, SessionPicker } from "./session-picker"

export function HistoryView(catalogue: Catalogue): ReactElement {
  const [outline, setOutline] = useState<Outline>("face-front")
  return (
    <>
      <ChipGroup
        oneLine
        label={t("map.outlines")}
        choices={OUTLINES.map((value) => ({ value, label: t(`outline.${value}`) }))}
        value={outline}
        onChange={setOutline}
      />
      <History key={outline} outline={outline} {...catalogue} />
    </>
  )
}

type HistoryProps = Catalogue & { outline: Outline }

function History(props: HistoryProps): ReactElement {
  const browser = useSessionBrowser({ withOutline: props.outline })
  const [picked, setPicked] = useState<string[]>()
  const latest = browser.data?.sessions ?? []
  // Until the user picks, the sessions listed below are the ones shown.
  const ids = picked ?? latest.map(({ id }) => id)
  const { data: reread } = useQuery(readSessions, ids)
  if (!browser.data) return <Pending {...browser} />
  if (!latest.length && !browser.upTo)
    return <NothingHere icon="history" body={t("history.empty")} />

  const chosen = picked ? (reread ?? []) : [...latest].reverse()
  const others = (session: Session) => ids.filter((id) => id !== session.id)
  return (
    <>
      {chosen.length ? (
        <Overlay key={chosen.length} sessions={chosen} {...props} />
      ) : (
        <NothingHere icon="history" body={t("history.noneChosen")} />
      )}
      <Section title={t("history.sessions")} aside={String(chosen.length)}>
        <SessionPicker browser={browser}>
          {(session) => (
            <SwitchRow
              label={sessionLabel(session, props.treatments)}
              value={ids.includes(session.id)}
              onChange={(on) => setPicked([...others(session), ...(on ? [session.id] : [])])}
            />
          )}
        </SessionPicker>
      </Section>
    </>
  )
}

function Overlay({
  sessions,
  outline,
  treatments,
  products,
}: HistoryProps & { sessions: Session[] }): ReactElement {
  const last = sessions.length - 1
  const [index, setIndex] = useState(last)
  const pointsOf = ({ maps }: Session) =>
    maps.find((map) => map.baseOutline === outline)?.points ?? []
  const points = pointsOf(sessions[index])
  const order = productOrder(sessions.flatMap(pointsOf))
  const label = sessionLabel(sessions[index], treatments)
  return (
    <Panel>
      <AppText preset="label" numberOfLines={1}>
        {label}
      </AppText>
      <Measured>
        {({ width }) => (
          <>
            <MapDrawing
              {...{ outline, points, order }}
              faintPoints={sessions.slice(0, index).flatMap(pointsOf)}
              width={Math.min(width, WIDEST_DRAWING)}
            />
            {last > 0 && (
              <Scrubber
                size={{ width, height: TOUCH_TARGET }}
                label={t("history.date")}
                valueText={label}
                steps={last}
                value={index}
                onChange={setIndex}
                revealed={<View style={[$track, $passed]} />}
              >
                <View style={$track} />
              </Scrubber>
            )}
          </>
        )}
      </Measured>

      <MapLegend {...{ points, order, products }} />
      <AppText preset="quiet">{t("history.key")}</AppText>
    </Panel>
  )
}

const $track: ViewStyle = {
  height: 6,
  marginTop: 19,
  borderRadius: radius.round,
  backgroundColor: colours.divider,
}
const $passed: ViewStyle = { backgroundColor: colours.action }
