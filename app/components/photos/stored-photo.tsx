import { Image } from "expo-image"
import { type ReactElement, useEffect, useState } from "react"
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native"
import { t } from "app/i18n/i18n"
import { openPhotoUri, releasePhotoUri } from "app/platform/photo-files"
import { thumbnailName } from "app/rules/photos"
import { $centred, colours } from "app/theme/tokens"
import { Glyph } from "app/components/basics/glyph"

interface StoredPhotoProps {
  fileName: string
  /** Without it, only the thumbnail is decoded. */
  full?: boolean
  label?: string
  style: StyleProp<ViewStyle>
  onShown?(): void
  onMissing?(): void
}

export function StoredPhoto(props: StoredPhotoProps): ReactElement {
  const { fileName, full, label = "", style, onShown, onMissing } = props
  const name = full ? fileName : thumbnailName(fileName)
  const [opened, setOpened] = useState<{ name: string; uri: string | null }>()

  useEffect(() => {
    let wanted = true
    const opening = openPhotoUri(name).catch(() => null)
    void opening.then((uri) => wanted && setOpened({ name, uri }))
    return () => {
      wanted = false
      void opening.then((uri) => uri && releasePhotoUri(uri))
    }
  }, [name])

  const uri = opened?.name === name ? opened.uri : undefined
  useEffect(() => {
    if (uri === null) onMissing?.()
  }, [uri, onMissing])

  return (
    <View style={[$frame, style]}>
      {!!uri && (
        <Image
          key={uri}
          source={{ uri }}
          accessibilityLabel={label}
          // The default would copy the photo into a disk cache.
          cachePolicy="memory"
          // A browser would not load a photo that is drawn out of sight, for sharing.
          loading="eager"
          allowDownscaling={!full}
          onDisplay={onShown}
          onError={() => setOpened({ name, uri: null })}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === null && (
        <View accessible role="img" aria-label={t("photo.missing")}>
          <Glyph name="broken-image" colour={colours.quietText} />
        </View>
      )}
    </View>
  )
}

const $frame: ViewStyle = { ...$centred, overflow: "hidden", backgroundColor: colours.divider }
