import { Image } from "expo-image"
import { observer } from "mobx-react-lite"
import { type ReactNode, useEffect, useRef, useState } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { ActionButton } from "app/components/basics/action-button"
import { AppText, TextGrowth } from "app/components/basics/app-text"
import { Measured } from "app/components/basics/measured"
import { Slider } from "app/components/gestures/slider"
import { Callout } from "app/components/layout/feedback"
import { Page } from "app/components/layout/page"
import { StoredPhoto } from "app/components/photos/stored-photo"
import { describeProblem } from "app/i18n/describe"
import { dotted } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { CameraShoot } from "app/models/editors/camera-shoot"
import { PhotoIntake } from "app/models/editors/photo-intake"
import { useAppLock } from "app/models/stores/app-lock"
import { LiveCamera, type Shutter } from "app/platform/live-camera"
import type { PhotoDestination } from "app/rules/editor/drafts"
import { fittedSize } from "app/rules/map/map-geometry"
import { SESSION_IS_FULL, type Size } from "app/rules/photos/photos"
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
  destination: PhotoDestination
  /** How many more photos that holds. */
  room: number
  /** Says where a kept photo goes, where the screen beneath does not. */
  children?: ReactNode
  onDone(): void
}

const OPACITY_STEPS = 10

/** A camera with an earlier photo laid faintly over it. */
export const MatchCamera = observer(function MatchCamera({
  photos,
  intake,
  destination,
  room,
  children,
  onDone,
}: MatchCameraProps) {
  const [camera] = useState(() => new CameraShoot())
  const [{ passed, roomLeft }, setProgress] = useState({ passed: 0, roomLeft: room })
  const [photo, ...later] = photos.slice(passed)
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

  function advance(kept: number) {
    camera.stopTimer()
    if (later.length) setProgress({ passed: passed + 1, roomLeft: roomLeft - kept })
    else onDone()
  }

  function keep() {
    camera.keep(intake, { ...destination, view: photo.view })
    advance(1)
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
          !shot &&
          !camera.isShooting && (
            <ActionButton preset="plain" label={t("match.skip")} onPress={() => advance(0)} />
          )
        }
        footer={
          <TextGrowth value={1.3}>
            <Callout text={camera.error} />
            {children}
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
            {(passed ? roomLeft : room) > 0 ? (
              <CameraButtons
                camera={camera}
                onShutter={() => camera.press(shutter.current!, photo.width / photo.height)}
                onKeep={keep}
              />
            ) : (
              <Callout tone="warning" text={describeProblem(SESSION_IS_FULL)} />
            )}
          </TextGrowth>
        }
      >
        <Measured style={$stage}>
          {(stage) => {
            const frame = fittedSize({ picture: photo, frame: stage })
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
