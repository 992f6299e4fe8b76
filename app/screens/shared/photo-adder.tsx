import { when } from "mobx"
import { observer } from "mobx-react-lite"
import { useEffect } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { ChipGroup, type Choice } from "app/components/basics/chips"
import { useDialogs } from "app/components/dialogs/dialogs"
import { Callout, ProgressBar } from "app/components/layout/feedback"
import { t } from "app/i18n/i18n"
import type { PhotoIntake } from "app/models/editors/photo-intake"
import { PHOTO_TAGS, type PhotoTag } from "app/rules/records"
import { $wrapRow } from "app/theme/tokens"
import { SettingsLink } from "./settings-link"

export function tagChoices(): Choice<PhotoTag>[] {
  return PHOTO_TAGS.map((value) => ({ value, label: t(`photo.${value}`) }))
}

export const PhotoAdder = observer(function PhotoAdder({ intake }: { intake: PhotoIntake }) {
  const { done, total, denied } = intake
  const { toast } = useDialogs()
  // An import outlives its screen, and its failures must still be told.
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
          onPress={() => intake.add("camera")}
        />
        <ActionButton
          icon="photo-library"
          label={t("photo.library")}
          style={$grow}
          onPress={() => intake.add("library")}
        />
      </View>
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

const $grow: ViewStyle = { flexGrow: 1 }
const $tags: ViewStyle = { maxWidth: "100%" }
