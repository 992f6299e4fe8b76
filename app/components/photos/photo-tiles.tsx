import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { dotted } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { checkDay, daysBetween } from "app/rules/days"
import type { DraftPhoto } from "app/rules/drafts"
import type { Day } from "app/rules/records"
import { $row, $wrapRow, colours, radius, space } from "app/theme/tokens"
import { AppText } from "app/components/basics/app-text"
import { Glyph } from "app/components/basics/glyph"
import { StoredPhoto } from "./stored-photo"
import { Tappable } from "app/components/basics/tappable"

/** "After · Day 14" */
export function photoCaption(photo: DraftPhoto, sessionDate: Day): string {
  const dated = photo.localDate && !checkDay(sessionDate)
  const count = dated ? daysBetween(sessionDate, photo.localDate!) : 0
  const when = count > 0 ? t("photo.day", { count }) : t("photo.daysBefore", { count: -count })
  return dotted(t(`photo.${photo.tag}`), count !== 0 && when)
}

interface PhotoTilesProps<Picture> {
  photos: Picture[]
  sessionDate: Day
  /** Makes the tiles a choice of one. */
  choice?: { label: string; chosenId: string }
  onPress(photo: Picture, index: number): void
}

export function PhotoTiles<Picture extends DraftPhoto>(
  props: PhotoTilesProps<Picture>,
): ReactElement | null {
  const { photos, sessionDate, choice, onPress } = props
  if (!photos.length) return null
  return (
    <View role={choice && "radiogroup"} aria-label={choice?.label} style={$tiles}>
      {photos.map((photo, index) => {
        const caption = photoCaption(photo, sessionDate)
        const chosen = choice && choice.chosenId === photo.id
        return (
          <Tappable
            key={photo.id}
            testID="photo"
            role={choice ? "radio" : "button"}
            aria-checked={chosen}
            aria-label={t("photo.name", { number: index + 1, caption })}
            onPress={() => onPress(photo, index)}
            style={$tile}
          >
            <StoredPhoto fileName={photo.fileName} style={[$picture, chosen && $chosen]} />
            <View style={$caption}>
              {chosen && <Glyph name="check-circle" size={16} colour={colours.action} />}
              <AppText preset="caption">{caption}</AppText>
            </View>
          </Tappable>
        )
      })}
    </View>
  )
}

const $tiles: ViewStyle = { ...$wrapRow, alignItems: "flex-start" }
const $tile: ViewStyle = { width: "31%", maxWidth: 140, gap: space.hair }
const $picture: ViewStyle = { aspectRatio: 4 / 5, borderRadius: radius.control }
const $chosen: ViewStyle = { borderWidth: 3, borderColor: colours.action }
const $caption: ViewStyle = { ...$row, gap: space.tiny }
