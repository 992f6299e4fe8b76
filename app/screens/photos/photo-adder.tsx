import { when } from "mobx"
import { observer } from "mobx-react-lite"
import { useEffect, useRef, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { ChipGroup } from "app/components/basics/chips"
import { useDialogs } from "app/components/dialogs/dialogs"
import { Callout, ProgressBar } from "app/components/layout/feedback"
import { t } from "app/i18n/i18n"
import { PhotoIntake, storedIntake } from "app/models/editors/photo-intake"
import { useAppStore } from "app/models/stores/app-store"
import type { PhotoSource } from "app/platform/photo-picker"
import type { PhotoPlace } from "app/rules/drafts"
import type { PhotoTag } from "app/rules/records"
import { tagChoices } from "app/screens/shared/choices"
import { SettingsLink } from "app/screens/shared/settings-link"
import { $grow, $wrapRow } from "app/theme/tokens"

interface PhotoButtonsProps {
  intake: PhotoIntake
  onPick?(): void
}

export const PhotoButtons = observer(function PhotoButtons({ intake, onPick }: PhotoButtonsProps) {
  const pick = (source: PhotoSource) => () => {
    onPick?.()
    void intake.add(source)
  }
  return (
    <>
      <View style={$wrapRow}>
        <AppText preset="quiet">{t("photo.addAs")}</AppText>
        <View style={$tags}>
          <ChipGroup
            label={t("photo.addAs")}
            choices={tagChoices()}
            value={intake.tag}
            onChange={(tag) => intake.setTag(tag)}
          />
        </View>
      </View>
      <View style={$wrapRow}>
        <ActionButton
          icon="photo-camera"
          label={t("photo.camera")}
          style={$grow}
          onPress={pick("camera")}
        />
        <ActionButton
          icon="photo-library"
          label={t("photo.library")}
          style={$grow}
          onPress={pick("library")}
        />
      </View>
    </>
  )
})

interface IntakeStatusProps {
  intake: PhotoIntake
  /** How many photos there are. When one goes, the limit no longer applies. */
  count: number
}

export const IntakeStatus = observer(function IntakeStatus({ intake, count }: IntakeStatusProps) {
  const { done, total, denied } = intake
  const counted = useRef(count)
  useEffect(() => {
    if (count < counted.current) intake.forget()
    counted.current = count
  }, [intake, count])
  return (
    <>
      {intake.busy && (
        <ProgressBar
          label={total ? t("photo.importing", { number: done + 1, total }) : t("photo.picking")}
          {...{ done, total }}
        />
      )}
      <Callout text={intake.messages.join("\n")} />
      <Callout tone="warning" text={denied && t(`photo.${denied}Denied`)}>
        <SettingsLink />
      </Callout>
    </>
  )
})

/** A saved session's import outlives its screen, and its failures must still be told. */
export function useStoredIntake(place: PhotoPlace, tag?: PhotoTag): PhotoIntake {
  const { diary } = useAppStore()
  const { toast } = useDialogs()
  const [intake] = useState(() => storedIntake(diary, place, tag))
  useEffect(
    () => () => {
      const known = intake.messages.length
      void when(() => !intake.busy).then(() => {
        const unseen = intake.messages.slice(known)
        if (unseen.length) toast(unseen.join("\n"))
      })
    },
    [intake, toast],
  )
  return intake
}

const $tags: ViewStyle = { maxWidth: "100%" }
