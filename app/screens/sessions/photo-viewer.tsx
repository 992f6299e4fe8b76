import { type ReactElement, useState } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { IconButton } from "app/components/basics/icon-button"
import { Measured } from "app/components/basics/measured"
import { photoCaption } from "app/components/photos/photo-tiles"
import { ZoomablePhoto } from "app/components/photos/zoomable-photo"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { StackProps } from "app/navigators/routes"
import { StackPage } from "app/screens/shared/pages"
import { $row, colours } from "app/theme/tokens"

export function PhotoViewer({ route }: StackProps<"PhotoViewer">): ReactElement {
  const { photos, sessionDate } = route.params
  const [index, setIndex] = useState(route.params.index)
  const photo = photos[index]
  const caption = photoCaption(photo, sessionDate)
  const turn = (step: number) => setIndex((now) => (photos[now + step] ? now + step : now))

  return (
    <StackPage
      fixed
      title={caption}
      footer={
        <View style={$row}>
          <IconButton
            icon="chevron-left"
            label={t("photo.previous")}
            disabled={!index}
            onPress={() => turn(-1)}
          />
          <AppText preset="quiet" style={$position}>
            {dotted(
              t("photo.countOf", { count: index + 1, limit: photos.length }),
              formatDay(photo.localDate ?? sessionDate),
            )}
          </AppText>
          <IconButton
            icon="chevron-right"
            label={t("photo.next")}
            disabled={!photos[index + 1]}
            onPress={() => turn(1)}
          />
        </View>
      }
    >
      <Measured testID="photo-viewer" style={$stage}>
        {(frame) => (
          <ZoomablePhoto
            key={`${photo.id} ${frame.width} ${frame.height}`}
            {...{ photo, frame }}
            label={t("photo.name", { number: index + 1, caption })}
            onSwipe={turn}
          />
        )}
      </Measured>
    </StackPage>
  )
}

const $stage: ViewStyle = { flex: 1, backgroundColor: colours.text }
const $position: TextStyle = { flex: 1, textAlign: "center" }
