import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { SideScroller } from "app/components/basics/chips"
import { Glyph } from "app/components/basics/glyph"
import { Tappable } from "app/components/basics/tappable"
import { t } from "app/i18n/i18n"
import { photoCaption } from "app/i18n/photo-words"
import type { Day, Photo } from "app/rules/records"
import { $row, $wrapRow, colours, radius, space } from "app/theme/tokens"
import { StoredPhoto } from "./stored-photo"

interface PhotoTileProps {
  photo: Photo
  caption: string
  /** What a screen reader says. */
  name: string
  /** Makes the tile a choice. */
  chosen?: boolean
  /** It is one choice of several that can be made. */
  several?: boolean
  style?: ViewStyle
  onPress(): void
}

export function PhotoTile({
  photo,
  caption,
  name,
  chosen,
  several,
  style,
  onPress,
}: PhotoTileProps): ReactElement {
  return (
    <Tappable
      testID="photo"
      role={chosen === undefined ? "button" : several ? "checkbox" : "radio"}
      aria-checked={chosen}
      aria-label={name}
      onPress={onPress}
      style={[$tile, style]}
    >
      <StoredPhoto fileName={photo.fileName} style={[$picture, chosen && $chosen]} />
      <View style={$caption}>
        {chosen && <Glyph name="check-circle" size={16} colour={colours.action} />}
        <AppText preset="caption">{caption}</AppText>
      </View>
    </Tappable>
  )
}

interface PhotoTilesProps<Picture> {
  /** In the order to show them. */
  photos: Picture[]
  sessionDate: Day
  /** Makes the tiles a choice of one. */
  choice?: { label: string; chosenId: string }
  /** One row that scrolls sideways, under a heading that gives the day. */
  strip?: boolean
  onPress(photo: Picture): void
}

export function PhotoTiles<Picture extends Photo>(
  props: PhotoTilesProps<Picture>,
): ReactElement | null {
  const { photos, sessionDate, choice, strip, onPress } = props
  if (!photos.length) return null
  const tiles = (
    <View role={choice && "radiogroup"} aria-label={choice?.label} style={strip ? $strip : $tiles}>
      {photos.map((photo, index) => {
        const caption = photoCaption(photo, sessionDate)
        return (
          <PhotoTile
            key={photo.id}
            photo={photo}
            caption={strip ? photoCaption(photo, photo.localDate) : caption}
            name={t("photo.name", { number: index + 1, caption })}
            chosen={choice && choice.chosenId === photo.id}
            style={strip ? $inStrip : $inTiles}
            onPress={() => onPress(photo)}
          />
        )
      })}
    </View>
  )
  return strip ? <SideScroller>{tiles}</SideScroller> : tiles
}

const $tiles: ViewStyle = { ...$wrapRow, alignItems: "flex-start" }
const $strip: ViewStyle = { ...$row, alignItems: "flex-start" }
const $tile: ViewStyle = { gap: space.hair }
const $inTiles: ViewStyle = { width: "31%", maxWidth: 140 }
const $inStrip: ViewStyle = { width: 96 }
const $picture: ViewStyle = { aspectRatio: 4 / 5, borderRadius: radius.control }
const $chosen: ViewStyle = { borderWidth: 3, borderColor: colours.action }
const $caption: ViewStyle = { ...$row, gap: space.tiny }
