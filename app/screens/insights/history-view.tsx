import { type ReactElement, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { AppText } from "app/components/app-text"
import { ChipGroup } from "app/components/chips"
import { NothingHere, Pending } from "app/components/feedback"
import { SwitchRow } from "app/components/fields"
import { MapDrawing } from "app/components/map/map-drawing"
import { MapLegend } from "app/components/map/map-legend"
import { WIDEST_DRAWING } from "app/components/map/map-record"
import { Measured } from "app/components/measured"
import { Scrubber } from "app/components/scrubber"
import { Panel, Section } from "app/components/surfaces"
import { t } from "app/i18n/i18n"
import type { Catalogue } from "app/models/catalogue"
import { useSessionBrowser } from "app/models/use-session-browser"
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

const oldestFirst = (a: Session, b: Session) =>
  a.localDate.localeCompare(b.localDate) || a.performedAt - b.performedAt

function History(props: HistoryProps): ReactElement {
  const browser = useSessionBrowser({ withOutline: props.outline })
  const [picked, setPicked] = useState<Session[]>()
  if (!browser.data) return <Pending {...browser} />
  if (!browser.data.sessions.length && !picked)
    return <NothingHere icon="history" body={t("history.empty")} />
  // The latest few are chosen at first, and stay chosen wherever the list is taken.
  const chosen = picked ?? browser.data.sessions
  if (!picked) setPicked(chosen)

  const others = (session: Session) => chosen.filter(({ id }) => id !== session.id)
  return (
    <>
      {chosen.length ? (
        <Overlay key={chosen.length} sessions={[...chosen].sort(oldestFirst)} {...props} />
      ) : (
        <NothingHere icon="history" body={t("history.noneChosen")} />
      )}
      <Section title={t("history.sessions")} aside={String(chosen.length)}>
        <SessionPicker browser={browser}>
          {(session) => (
            <SwitchRow
              label={sessionLabel(session, props.treatments)}
              value={others(session).length < chosen.length}
              onChange={(on) => setPicked([...others(session), ...(on ? [session] : [])])}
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
      <AppText preset="label">{label}</AppText>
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
