import { observer } from "mobx-react-lite"
import { useState } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { ChipGroup } from "app/components/basics/chips"
import type { GlyphName } from "app/components/basics/glyph"
import { IconButton } from "app/components/basics/icon-button"
import { dotted } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { type Nudge, NUDGES, type PhotoBoard } from "app/models/editors/photo-board"
import { slotName } from "./board-page"

const ICONS: Record<Nudge, GlyphName> = {
  left: "west",
  right: "east",
  up: "north",
  down: "south",
  larger: "add",
  smaller: "remove",
}

/** Frames and covers without a gesture, as with a screen reader. */
export const NudgePad = observer(function NudgePad({ board }: { board: PhotoBoard }) {
  const [chosen, setChosen] = useState<string>()
  const parts = board.slots.flatMap((photo, slot) =>
    (["photo", "bar"] as const)
      .filter((part) => photo && (part === "photo" ? board.isPair : board.isCovered))
      .map((part) => {
        const label = dotted(
          board.isPair && slotName(slot),
          t(part === "photo" ? "photo.single" : "share.cover"),
        )
        return { slot, part, label, value: label }
      }),
  )
  if (!parts.length) return null
  if (!chosen) {
    return (
      <>
        <AppText preset="quiet">{t(board.isPair ? "share.frameHint" : "share.coverHint")}</AppText>
        <ActionButton
          preset="plain"
          label={t("share.nudge")}
          onPress={() => setChosen(parts[0].value)}
        />
      </>
    )
  }
  const { slot, part, value } = parts.find((one) => one.value === chosen) ?? parts[0]
  return (
    <>
      <ChipGroup
        oneLine
        label={t("share.nudge")}
        choices={parts}
        value={value}
        onChange={setChosen}
      />
      <View style={$pad}>
        {NUDGES.map((nudge) => (
          <IconButton
            key={nudge}
            repeatable
            icon={ICONS[nudge]}
            label={t(`share.nudges.${nudge}`)}
            onPress={() => board.nudge(slot, part, nudge)}
          />
        ))}
      </View>
    </>
  )
})

const $pad: ViewStyle = { flexDirection: "row", justifyContent: "space-between" }
