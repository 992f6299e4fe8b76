import { useFocusEffect } from "@react-navigation/native"
import { reaction } from "mobx"
import { observer } from "mobx-react-lite"
import { type ReactElement, useCallback, useEffect } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { Glyph, type GlyphName } from "app/components/basics/glyph"
import { Tappable } from "app/components/basics/tappable"
import { useDialogs } from "app/components/dialogs/dialogs"
import { Callout, ProgressBar } from "app/components/layout/feedback"
import { t } from "app/i18n/i18n"
import { diaryIntake, type PhotoIntake } from "app/models/editors/photo-intake"
import { useAppStore } from "app/models/stores/app-store"
import type { PhotoSource } from "app/platform/photo-picker"
import type { PhotoDestination } from "app/rules/editor/drafts"
import type { PhotoTag } from "app/rules/records"
import { SettingsLink } from "app/screens/shared/settings-link"
import { $buttonRow, $centred, $fill, $grow, $row, colours, radius, space } from "app/theme/tokens"

/** The user's tag, or else the usual one, which gives way to the photo's day. */
export function tagging(
  chosen: PhotoTag | undefined,
  usual: PhotoTag,
): Pick<PhotoDestination, "tag" | "tagIsGuess" | "view"> {
  return { tag: chosen ?? usual, tagIsGuess: !chosen, view: null }
}

interface PhotoButtonsProps {
  onPick(source: PhotoSource): void
  /** Where there are earlier photos. */
  onMatch?(): void
}

export function PhotoButtons({ onPick, onMatch }: PhotoButtonsProps): ReactElement {
  const button = (icon: GlyphName, label: string, onPress: () => void) => (
    <Tappable aria-label={label} style={$button} onPress={onPress}>
      <Glyph name={icon} size={20} colour={colours.actionOnTint} />
      <AppText
        preset="small"
        colour={colours.actionOnTint}
        maxFontSizeMultiplier={1.3}
        style={$label}
      >
        {label}
      </AppText>
    </Tappable>
  )
  return (
    <View style={$buttonRow}>
      {button("photo-camera", t("photo.camera"), () => onPick("camera"))}
      {button("photo-library", t("photo.library"), () => onPick("library"))}
      {onMatch && button("filter-center-focus", t("match.lastTime"), onMatch)}
    </View>
  )
}

const MOST_MESSAGES = 4

function firstMessages(messages: string[]): string {
  const count = messages.length - MOST_MESSAGES
  return [
    ...messages.slice(0, MOST_MESSAGES),
    ...(count > 0 ? [t("photo.moreRefused", { count })] : []),
  ].join("\n")
}

export const IntakeStatus = observer(function IntakeStatus({ intake }: { intake: PhotoIntake }) {
  const {
    tally: { done, doubles },
    queue,
    denied,
    failure,
  } = intake
  const total = done + queue.length
  return (
    <>
      {intake.busy && (
        <View style={$row}>
          <View style={$fill}>
            <ProgressBar
              label={
                total
                  ? t("photo.importing", { number: Math.min(total, done + 1), total })
                  : t("photo.picking")
              }
              {...{ done, total }}
            />
          </View>
          {queue.length > 1 && (
            <ActionButton
              preset="plain"
              label={t("action.cancel")}
              onPress={() => intake.cancel()}
            />
          )}
        </View>
      )}
      <Callout text={failure && t("photo.notStored", { count: queue.length, cause: failure })}>
        <View style={$buttonRow}>
          <ActionButton label={t("action.retry")} style={$grow} onPress={() => intake.resume()} />
          <ActionButton
            preset="danger"
            label={t("photo.leaveOut")}
            style={$grow}
            onPress={() => intake.cancel()}
          />
        </View>
      </Callout>
      <Callout text={firstMessages(intake.messages)} />
      <Callout
        tone="info"
        text={!intake.busy && doubles > 0 && t("photo.doubles", { count: doubles })}
      />
      <Callout
        tone="warning"
        text={denied && t(denied === "camera" ? "photo.cameraDenied" : "problem.libraryDenied")}
      >
        <SettingsLink />
      </Callout>
    </>
  )
})

let screensShowing = 0

/** The import into saved sessions. What it has said goes when the user leaves the screen. */
export function DiaryIntakeStatus(): ReactElement {
  const intake = diaryIntake(useAppStore().diary)
  useFocusEffect(
    useCallback(() => {
      screensShowing += 1
      return () => {
        screensShowing -= 1
        intake.forget()
      }
    }, [intake]),
  )
  return <IntakeStatus intake={intake} />
}

/** Tells of that import's trouble on any other screen. */
export function useDiaryIntakeToasts(): void {
  const intake = diaryIntake(useAppStore().diary)
  const { toast } = useDialogs()
  useEffect(
    () =>
      reaction(
        () => intake.failure ?? intake.messages.at(-1),
        (text) => text && !screensShowing && toast(text),
        { fireImmediately: true },
      ),
    [intake, toast],
  )
}

const $button: ViewStyle = {
  ...$centred,
  flex: 1,
  gap: space.hair,
  padding: space.tiny,
  minHeight: 60,
  borderRadius: radius.control,
  backgroundColor: colours.actionTint,
}
const $label: TextStyle = { textAlign: "center", lineHeight: 17 }
