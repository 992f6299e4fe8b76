import { Image } from "expo-image"
import { type ReactElement, useEffect, useState } from "react"
import { type StyleProp, StyleSheet, type TextStyle, View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { Glyph } from "app/components/basics/glyph"
import { t } from "app/i18n/i18n"
import { hasPhotoFile, openPhotoUri, releasePhotoUri } from "app/platform/photo-files"
import { thumbnailName } from "app/rules/photos/photos"
import { $centred, $overlay, colours } from "app/theme/tokens"

interface StoredPhotoProps {
  fileName: string
  /** Without it, only the thumbnail is decoded. */
  full?: boolean
  label?: string
  /** Too small for the placeholder's words. */
  tiny?: boolean
  style: StyleProp<ViewStyle>
  onShown?(): void
  onMissing?(): void
}

export function StoredPhoto(props: StoredPhotoProps): ReactElement {
  const { fileName, full, tiny, label = "", style, onShown, onMissing } = props
  const name = full ? fileName : thumbnailName(fileName)
  const [opened, setOpened] = useState<{ name: string; uri: string | null; isLost: boolean }>()

  useEffect(() => {
    let wanted = true
    const opening = openPhotoUri(name).catch(() => null)
    // A thumbnail can outlive its photo. It is then shown, but must not pass for it.
    const isThere = full || hasPhotoFile(fileName).catch(() => true)
    void Promise.all([opening, isThere]).then(
      ([uri, there]) => wanted && setOpened({ name, uri, isLost: !uri || !there }),
    )
    return () => {
      wanted = false
      void opening.then((uri) => uri && releasePhotoUri(uri))
    }
  }, [name, fileName, full])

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
          onError={() => setOpened({ name, uri: null, isLost: true })}
          style={StyleSheet.absoluteFill}
        />
      )}
      {opened?.name === name && opened.isLost && (
        <View accessible role="img" aria-label={t("photo.missing")} style={$lost}>
          <Glyph name="broken-image" colour={colours.quietText} />
          {!tiny && (
            <AppText preset="caption" maxFontSizeMultiplier={1.2} style={$words}>
              {t("photo.missing")}
            </AppText>
          )}
        </View>
      )}
    </View>
  )
}

const $lost: ViewStyle = { ...$overlay, ...$centred, backgroundColor: "rgba(244, 242, 241, 0.8)" }
const $words: TextStyle = { textAlign: "center" }
const $frame: ViewStyle = { ...$centred, overflow: "hidden", backgroundColor: colours.divider }
