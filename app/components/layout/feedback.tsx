import type { ReactElement, ReactNode } from "react"
import { ActivityIndicator, type TextStyle, View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { useAnnouncement } from "app/components/basics/announce"
import { AppText } from "app/components/basics/app-text"
import { Glyph, type GlyphName } from "app/components/basics/glyph"
import { useElapsed } from "app/components/basics/use-elapsed"
import { t } from "app/i18n/i18n"
import { $centred, $fill, $row, $stack, colours, radius, space } from "app/theme/tokens"
import { Badge, Panel } from "./surfaces"

interface CalloutProps {
  /** Nothing is shown without it. */
  text: string | null | undefined | false
  tone?: keyof typeof TONES
  children?: ReactNode
}

export function Callout({ text, tone = "error", children }: CalloutProps): ReactElement | null {
  useAnnouncement(tone !== "info" && text)
  if (!text) return null
  const { icon, ink, ground } = TONES[tone]
  return (
    <View style={[$callout, { backgroundColor: ground, borderColor: ink }]}>
      <View style={$calloutLine}>
        <Glyph name={icon} size={20} colour={ink} />
        <AppText role={tone === "error" ? "alert" : "status"} preset="small" style={$fill}>
          {text}
        </AppText>
      </View>
      {children}
    </View>
  )
}

/** Says what was just removed, with the way back. */
export function UndoNote({ text, onUndo }: { text: string; onUndo?(): void }): ReactElement {
  useAnnouncement(text)
  return (
    <View style={$undo}>
      <AppText role="status" preset="small" style={$fill}>
        {text}
      </AppText>
      <ActionButton
        preset="plain"
        label={t("map.undo")}
        aria-label={t("action.undoNamed", { what: text })}
        disabled={!onUndo}
        onPress={onUndo}
      />
    </View>
  )
}

interface NothingHereProps {
  icon: GlyphName
  title?: string
  body: string
  children?: ReactNode
}

export function NothingHere({ icon, title, body, children }: NothingHereProps): ReactElement {
  return (
    <Panel>
      <View style={$nothing}>
        <Badge icon={icon} />
        {!!title && (
          <AppText preset="section" style={$centredText}>
            {title}
          </AppText>
        )}
        <AppText preset="quiet" style={$centredText}>
          {body}
        </AppText>
      </View>
      {children}
    </Panel>
  )
}

interface PendingProps {
  error?: string
  retry?(): void
}

/** Stands in for data that has not arrived: busy, or failed with a way to try again. */
export function Pending({ error, retry }: PendingProps): ReactElement {
  return error ? (
    <Callout text={error}>
      <ActionButton label={t("action.retry")} onPress={retry} />
    </Callout>
  ) : (
    <Spinner />
  )
}

/** Most reads end before a spinner could be more than a flash. */
const SPINNER_AFTER_MS = 400

function Spinner(): ReactElement | null {
  if (!useElapsed(SPINNER_AFTER_MS)) return null
  return (
    <ActivityIndicator aria-label={t("state.loading")} color={colours.action} style={$spinner} />
  )
}

export interface Progress {
  done: number
  total: number
}

export function ProgressBar({ label, done, total }: Progress & { label: string }): ReactElement {
  const percent = total ? Math.round((100 * done) / total) : 0
  return (
    <View style={$stack}>
      <AppText preset="quiet">{label}</AppText>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={$track}
      >
        <View style={[$bar, { width: `${Math.max(percent, 4)}%` }]} />
      </View>
    </View>
  )
}

const TONES = {
  error: { icon: "error-outline", ink: colours.error, ground: colours.errorTint },
  warning: { icon: "warning-amber", ink: colours.quietText, ground: colours.amberTint },
  info: { icon: "info-outline", ink: colours.indigo, ground: colours.card },
} as const

const $callout: ViewStyle = {
  gap: space.xs,
  padding: space.sm,
  borderWidth: 1,
  borderRadius: radius.control,
}
const $undo: ViewStyle = {
  ...$row,
  paddingLeft: space.sm,
  borderRadius: radius.control,
  backgroundColor: colours.card,
}
const $calloutLine: ViewStyle = { ...$row, alignItems: "flex-start" }
const $nothing: ViewStyle = { ...$centred, gap: space.xs, paddingVertical: space.xs }
const $centredText: TextStyle = { textAlign: "center" }
const $spinner: ViewStyle = { padding: space.lg }
const $track: ViewStyle = { borderRadius: radius.round, backgroundColor: colours.divider }
const $bar: ViewStyle = { height: 8, borderRadius: radius.round, backgroundColor: colours.action }
