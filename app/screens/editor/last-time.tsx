import { observer } from "mobx-react-lite"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { Glyph } from "app/components/basics/glyph"
import { Tappable } from "app/components/basics/tappable"
import { SwitchRow } from "app/components/forms/fields"
import { Callout, UndoNote } from "app/components/layout/feedback"
import { Panel } from "app/components/layout/surfaces"
import { MiniMap } from "app/components/map/mini-map"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import {
  followUpHeading,
  freedTouchUpsText,
  sessionGist,
  techniquesOf,
  usedTexts,
} from "app/i18n/session-words"
import type { SessionEditor } from "app/models/editors/session-editor"
import type { UndoStep } from "app/models/editors/usage-editor"
import type { SessionContext } from "app/models/queries/editor-context"
import { useStack } from "app/navigators/routes"
import { daysBetween } from "app/rules/days"
import { allPoints } from "app/rules/map/map-totals"
import { timelineOf } from "app/rules/sessions/timeline"
import { $fill, $row, $stack, $wrapRow, colours, space } from "app/theme/tokens"

type Story = NonNullable<SessionContext["lastTime"]>

/** The treatment's previous session, and whether this one is its touch-up. */
export const LastTime = observer(function LastTime({
  editor,
  repeatOf,
}: {
  editor: SessionEditor
  repeatOf?: string
}) {
  const { isNew, usage, freedTouchUps } = editor
  const { lastTime } = editor.context
  const { id, maps = [], usages = [], technique } = lastTime?.session ?? {}
  const canCopy = isNew && id !== repeatOf && (maps.length > 0 || usages.length > 0 || !!technique)

  return (
    <>
      {lastTime && (
        <Panel testID="last-time" style={$card}>
          {isNew && <StoryButton editor={editor} {...lastTime} />}
          <View style={$wrapRow}>
            {usage.undoStep?.kind === "copied" ? (
              <View style={$copy}>
                <UndoNote text={copiedText(usage.undoStep)} onUndo={() => usage.undo()} />
              </View>
            ) : (
              canCopy && (
                <ActionButton
                  label={t("session.startFrom")}
                  style={$copy}
                  onPress={() => usage.startFrom(lastTime.session)}
                />
              )
            )}
            <View style={$switch}>
              <SwitchRow
                label={t("session.touchUp")}
                hint={
                  isNew
                    ? undefined
                    : t("session.touchUpOf", { date: formatDay(lastTime.session.localDate) })
                }
                value={editor.isTouchUp}
                onChange={(on) => editor.setTouchUp(on)}
              />
            </View>
          </View>
          {isNew && editor.isTouchUp && (
            <AppText preset="quiet">{t("session.touchUpHint")}</AppText>
          )}
        </Panel>
      )}
      <Callout tone="warning" text={editor.endsLink && t("session.linkEnds")} />
      <Callout tone="warning" text={freedTouchUpsText(freedTouchUps)} />
    </>
  )
})

function copiedText({ before: { maps, lines, technique } }: UndoStep): string {
  return t(maps.length || lines.length || technique ? "usage.copiedOver" : "usage.done.copied")
}

const FOLLOW_UPS_SHOWN = 3

const StoryButton = observer(function StoryButton({
  editor,
  session,
  touchUps,
}: Story & { editor: SessionEditor }) {
  const navigation = useStack()
  const { id, localDate, maps, notes } = session
  const count = daysBetween(localDate, editor.time?.localDate ?? localDate)
  const followUps = timelineOf(session, []).flatMap((day) => day.followUps)
  const facts = [
    ...usedTexts(session, editor.context.products),
    techniquesOf(session, allPoints(maps)),
    ...touchUps.map((touchUp) =>
      dotted(t("session.touchUp"), formatDay(touchUp.localDate), sessionGist(touchUp)),
    ),
  ].filter(Boolean)

  return (
    <Tappable style={$stack} onPress={() => navigation.push("SessionDetail", { id })}>
      <View style={$head}>
        {maps.length > 0 && (
          <MiniMap outline={maps[0].baseOutline} points={maps[0].points} width={54} />
        )}
        <View style={$fill}>
          <AppText preset="label">{t("session.lastTime")}</AppText>
          <AppText preset="quiet">
            {dotted(formatDay(localDate), count > 0 && t("photo.daysBefore", { count }))}
          </AppText>
          {facts.length > 0 && (
            <AppText preset="quiet" numberOfLines={6}>
              {facts.join("\n")}
            </AppText>
          )}
        </View>
        <Glyph name="chevron-right" colour={colours.quietText} />
      </View>
      {!!notes && <AppText numberOfLines={6}>{notes}</AppText>}
      {followUps.slice(-FOLLOW_UPS_SHOWN).map((followUp) => (
        <View key={followUp.id} style={$followUp}>
          <AppText preset="quiet">{followUpHeading(followUp, localDate)}</AppText>
          {!!followUp.text && <AppText numberOfLines={3}>{followUp.text}</AppText>}
        </View>
      ))}
      {followUps.length > FOLLOW_UPS_SHOWN && (
        <AppText preset="quiet">
          {t("followUp.earlier", { count: followUps.length - FOLLOW_UPS_SHOWN })}
        </AppText>
      )}
    </Tappable>
  )
})

const $card: ViewStyle = { gap: space.xs, padding: space.sm }
const $head: ViewStyle = { ...$row, alignItems: "flex-start" }
const $followUp: ViewStyle = {
  paddingLeft: space.xs,
  borderLeftWidth: 3,
  borderColor: colours.amber,
}
const $copy: ViewStyle = { flexGrow: 9, flexBasis: 150 }
const $switch: ViewStyle = { flexGrow: 1, flexBasis: 156 }
