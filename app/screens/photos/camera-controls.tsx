import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { Chip } from "app/components/basics/chips"
import { Glyph } from "app/components/basics/glyph"
import { IconButton } from "app/components/basics/icon-button"
import { Tappable } from "app/components/basics/tappable"
import { Callout } from "app/components/layout/feedback"
import { t } from "app/i18n/i18n"
import type { CameraShoot, Obstacle } from "app/models/editors/camera-shoot"
import { SettingsLink } from "app/screens/shared/settings-link"
import { $centred, $row, colours, radius } from "app/theme/tokens"

interface CameraButtonsProps {
  camera: CameraShoot
  onShutter(): void
  onKeep(): void
}

export const CameraButtons = observer(function CameraButtons({
  camera,
  onShutter,
  onKeep,
}: CameraButtonsProps) {
  const { shot, secondsLeft } = camera
  if (shot) {
    return (
      <View style={$controls}>
        <ActionButton label={t("match.retake")} style={$half} onPress={camera.drop} />
        <ActionButton preset="primary" label={t("match.keep")} style={$half} onPress={onKeep} />
      </View>
    )
  }
  return (
    <View style={$controls}>
      <View style={$side}>
        <Chip
          role="switch"
          icon="timer"
          label={t("match.timer")}
          chosen={camera.usesTimer}
          onPress={camera.toggleTimer}
        />
      </View>
      <Tappable
        aria-label={t(secondsLeft ? "match.stopTimer" : "match.shutter")}
        disabled={!camera.isReady}
        style={$shutter}
        onPress={onShutter}
      >
        <Glyph name={secondsLeft ? "stop" : "photo-camera"} colour={colours.card} />
      </Tappable>
      <View style={$side}>
        <IconButton icon="flip-camera-ios" label={t("match.flip")} onPress={camera.flip} />
      </View>
    </View>
  )
})

interface CameraObstacleProps {
  camera: CameraShoot
  obstacle: Obstacle
}

/** Why there is no live picture, and what can be done about it. */
export function CameraObstacle({ camera, obstacle }: CameraObstacleProps): ReactElement {
  return (
    <Callout tone="warning" text={t(`match.${obstacle}`)}>
      {obstacle === "denied" && <SettingsLink />}
      <ActionButton label={t("action.retry")} onPress={camera.check} />
      {obstacle === "missing" && (
        <ActionButton
          label={t("match.flip")}
          onPress={() => {
            camera.flip()
            camera.block(null)
          }}
        />
      )}
    </Callout>
  )
}

const $controls: ViewStyle = { ...$row, minHeight: 64 }
const $side: ViewStyle = { flex: 1, alignItems: "center" }
const $half: ViewStyle = { flex: 1, minHeight: 56 }
const $shutter: ViewStyle = {
  ...$centred,
  width: 64,
  height: 64,
  borderRadius: radius.round,
  backgroundColor: colours.action,
}
