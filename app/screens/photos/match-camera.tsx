import { Image } from "expo-image"
import { observer } from "mobx-react-lite"
import { useEffect, useRef, useState } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { ActionButton } from "app/components/basics/action-button"
import { AppText, TextGrowth } from "app/components/basics/app-text"
import { Measured } from "app/components/basics/measured"
import { Slider } from "app/components/gestures/slider"
import { Callout } from "app/components/layout/feedback"
import { Page } from "app/components/layout/page"
import { StoredPhoto } from "app/components/photos/stored-photo"
import { dotted } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { CameraShoot } from "app/models/editors/camera-shoot"
import { PhotoIntake } from "app/models/editors/photo-intake"
import { useAppLock } from "app/models/stores/app-lock"
import { LiveCamera, type Shutter } from "app/platform/live-camera"
import { fittedSize } from "app/rules/map-geometry"
import type { Size } from "app/rules/photos"
import type { Photo } from "app/rules/records"
import {
  $centred,
  $fill,
  $invisible,
  $overlay,
  $row,
  colours,
  radius,
  space,
} from "app/theme/tokens"
import { CameraButtons, CameraObstacle } from "./camera-controls"

interface MatchCameraProps {
  /** The earlier photos, offered one after another. */
  photos: Photo[]
  intake: PhotoIntake
  /** Says where a kept photo goes. */
  destination: string
  onDone(): void
}

const OPACITY_STEPS = 10

/** A camera with an earlier photo laid faintly over it. */
export const MatchCamera = observer(function MatchCamera({
  photos,
  intake,
  destination,
  onDone,
}: MatchCameraProps) {
  const [camera] = useState(() => new CameraShoot(intake))
  const [[photo, ...later], setQueue] = useState(photos)
  const [opacity, setOpacity] = useState(4)
  const shutter = useRef<Shutter>(null)
  const { inSight } = useAppLock()
  const { obstacle, shot, facing, secondsLeft } = camera
  const isLive = obstacle === null && inSight

  useEffect(() => {
    void camera.check()
    return camera.close
  }, [camera])
  useEffect(() => (isLive ? camera.pause : undefined), [camera, isLive])

  function advance() {
    if (later.length) setQueue(later)
    else onDone()
  }
  function keep() {
    void camera.keep(photo.view)
    advance()
  }

  const title = dotted(
    photo.view ?? t("match.open"),
    photos.length > 1 &&
      t("photo.countOf", { count: photos.length - later.length, limit: photos.length }),
  )
  if (obstacle) {
    return (
      <Page title={title} onBack={onDone}>
        <CameraObstacle camera={camera} obstacle={obstacle} />
      </Page>
    )
  }

  // The front camera's preview is a mirror, so its overlay is too. A shot is not.
  const mirror = facing === "front" && !shot && $mirrored
  return (
    <GestureHandlerRootView style={$fill}>
      <Page
        fixed
        title={title}
        onBack={onDone}
        actions={
          later.length > 0 &&
          !shot && <ActionButton preset="plain" label={t("match.skip")} onPress={advance} />
        }
        footer={
          <TextGrowth value={1.3}>
            <Callout text={camera.error} />
            <AppText preset="quiet" numberOfLines={2} style={$centredText}>
              {destination}
            </AppText>
            <View aria-hidden={!!shot} style={[$row, shot && $invisible]}>
              <AppText preset="small">{t("match.opacity")}</AppText>
              <View style={$fill}>
                <Slider
                  label={t("match.opacity")}
                  valueText={`${opacity * 10}%`}
                  steps={OPACITY_STEPS}
                  value={opacity}
                  onChange={setOpacity}
                />
              </View>
            </View>
            <CameraButtons
              camera={camera}
              onShutter={() => camera.press(shutter.current!, photo.width / photo.height)}
              onKeep={keep}
            />
          </TextGrowth>
        }
      >
        <Measured style={$stage}>
          {(room) => {
            const frame = fittedSize({ picture: photo, frame: room })
            return (
              <View testID="viewfinder" style={[$finder, frame]}>
                {isLive && (
                  <LiveCamera
                    ref={shutter}
                    {...{ facing, frame }}
                    onReady={camera.markReady}
                    onFailure={camera.block}
                  />
                )}
                {shot && (
                  <Image
                    source={{ uri: shot.uri }}
                    accessibilityLabel={t("match.shot")}
                    cachePolicy="none"
                    contentFit="cover"
                    style={turned(frame, shot.shot!.turn)}
                  />
                )}
                <View
                  testID="overlay"
                  style={[$overlay, mirror, { opacity: shot ? 0 : opacity / OPACITY_STEPS }]}
                >
                  <StoredPhoto full fileName={photo.fileName} style={frame} />
                </View>
                {secondsLeft && (
                  <AppText preset="figure" role="timer" colour={colours.card} style={$seconds}>
                    {secondsLeft}
                  </AppText>
                )}
              </View>
            )
          }}
        </Measured>
      </Page>
    </GestureHandlerRootView>
  )
})

/** Fills the frame once it is turned. */
function turned({ width, height }: Size, degrees: number) {
  const size = degrees % 180 ? { width: height, height: width } : { width, height }
  return { position: "absolute" as const, ...size, transform: [{ rotate: `${degrees}deg` }] }
}

const $stage: ViewStyle = { ...$centred, flex: 1, backgroundColor: colours.text }
const $finder: ViewStyle = { ...$centred, overflow: "hidden" }
const $mirrored: ViewStyle = { transform: [{ scaleX: -1 }] }
const $seconds: TextStyle = {
  position: "absolute",
  padding: space.md,
  overflow: "hidden",
  borderRadius: radius.bar,
  backgroundColor: colours.scrim,
}
const $centredText: TextStyle = { textAlign: "center" }
