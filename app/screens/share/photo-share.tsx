import { observer } from "mobx-react-lite"
import { type ComponentProps, type ReactNode, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { MenuChip } from "app/components/dialogs/menu-chip"
import { SwitchRow } from "app/components/forms/fields"
import { Panel } from "app/components/layout/surfaces"
import type { Capture } from "app/components/photos/snapshot"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { PhotoBoard } from "app/models/editors/photo-board"
import type { Pairs } from "app/models/queries/photos"
import { shareCapture, sharePhoto } from "app/services/sharing"
import { $grow, $wrapRow, space } from "app/theme/tokens"
import { BoardPage, slotName } from "./board-page"
import { ShareButton } from "./share-button"
import { PhotosImage } from "./share-images"

const CAPTIONS = ["withDays", "withDates", "withNone"] as const
type CaptionKind = (typeof CAPTIONS)[number]

function captionsOf(
  { slots, daysBetween: days }: PhotoBoard,
  kind: CaptionKind,
): string[] | undefined {
  const gap =
    days !== undefined &&
    t(days > 0 ? "share.daysLater" : days ? "photo.daysBefore" : "share.sameDay", {
      count: Math.abs(days),
    })
  if (kind === "withNone") return undefined
  return slots.map((photo, slot) =>
    dotted(
      slotName(slot),
      kind === "withDates" ? photo && formatDay(photo.localDate) : slot > 0 && gap,
    ),
  )
}

interface PhotoShareProps {
  header?: ReactNode
  board: PhotoBoard
  pairs?: Pairs
  children?: ReactNode
}

/** One photo, or with `pairs` a before-and-after. */
export const PhotoShare = observer(function PhotoShare({ children, ...page }: PhotoShareProps) {
  const { board, pairs } = page
  const [captionKind, setCaptionKind] = useState<CaptionKind>("withDays")
  const [drawing, setDrawing] = useState<ComponentProps<typeof PhotosImage>>()
  const captions = pairs && captionsOf(board, captionKind)
  const photos = board.arranged.flatMap((shown) => shown ?? [])

  async function share() {
    if (!pairs && !board.isCovered) return sharePhoto(photos[0].photo.fileName)
    const drawn = new Promise<Capture>((onCapture, onError) =>
      setDrawing({ photos, captions, frame: board.frame, onCapture, onError }),
    )
    await shareCapture((await drawn.finally(() => setDrawing(undefined))).base64)
  }

  return (
    <>
      {drawing && <PhotosImage {...drawing} />}
      <BoardPage
        {...page}
        title={t("action.share")}
        captions={captions}
        footer={
          <ShareButton
            key={photos.map(({ photo }) => photo.id).join()}
            share={photos.length === board.slots.length ? share : undefined}
          />
        }
      >
        <Panel style={$options}>
          <SwitchRow
            icon="visibility-off"
            label={t("share.cover")}
            value={board.isCovered}
            onChange={(on) => board.cover(on)}
          />
          {pairs && (
            <View style={$wrapRow}>
              <AppText style={$grow}>{t("share.captions")}</AppText>
              <MenuChip
                label={t("share.captions")}
                choices={CAPTIONS.map((value) => ({ value, label: t(`share.${value}`) }))}
                value={captionKind}
                onChange={setCaptionKind}
              />
            </View>
          )}
        </Panel>
        {children}
      </BoardPage>
    </>
  )
})

const $options: ViewStyle = { gap: space.tiny, paddingVertical: space.xs }
