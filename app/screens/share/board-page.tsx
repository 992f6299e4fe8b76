import { usePreventRemove } from "@react-navigation/native"
import { observer } from "mobx-react-lite"
import { type ReactElement, type ReactNode, useEffect, useState } from "react"
import { ScrollView, useWindowDimensions, View, type ViewStyle } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { ActionButton } from "app/components/basics/action-button"
import { TextGrowth } from "app/components/basics/app-text"
import { Segments } from "app/components/basics/chips"
import { Measured } from "app/components/basics/measured"
import { useDialogs } from "app/components/dialogs/dialogs"
import { SelectField } from "app/components/forms/fields"
import { Callout } from "app/components/layout/feedback"
import { Page } from "app/components/layout/page"
import { FramingPhoto } from "app/components/photos/framed-photo"
import { describeError } from "app/i18n/describe"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { PhotoBoard } from "app/models/editors/photo-board"
import type { Pairs } from "app/models/queries/photos"
import { useAppStore } from "app/models/stores/app-store"
import { fittedSize } from "app/rules/map/map-geometry"
import type { Size } from "app/rules/photos/photos"
import type { DiaryPhoto, Framing } from "app/rules/records"
import { PhotoGrid, usePhotoFilter } from "app/screens/photos/photo-grid"
import { StackPage } from "app/screens/shared/pages"
import { changeSavedPhotos } from "app/services/session-photos"
import { $centred, $column, $fill, $row, space } from "app/theme/tokens"
import { NudgePad } from "./nudge-pad"
import { CaptionedRow } from "./share-images"

export function useBoard(first: PhotoBoard["slots"]): PhotoBoard {
  const { diary } = useAppStore()
  const { toast } = useDialogs()
  const keep = (id: string, framing: Framing) =>
    changeSavedPhotos(diary, [id], { framing }).catch((error) => toast(describeError(error)))
  const [board] = useState(() => new PhotoBoard(first, keep))
  useEffect(() => board.fillGaps(first), [board, first])
  return board
}

interface BoardPageProps {
  title: string
  board: PhotoBoard
  /** Makes it a pair's page. */
  pairs?: Pairs
  captions?: string[]
  header?: ReactNode
  footer: ReactNode
  children?: ReactNode
}

const STARTS = ["thisSession", "firstAndLatest"] as const
const idsOf = (slots: PhotoBoard["slots"] | null) => slots?.map((photo) => photo?.id).join()
export const slotName = (slot: number): string => t(slot ? "photo.after" : "photo.before")

/** The photos stay in sight, and out of the scroller's reach, above their options. */
export const BoardPage = observer(function BoardPage({
  title,
  board,
  pairs,
  captions,
  header,
  footer,
  children,
}: BoardPageProps) {
  const [choosing, setChoosing] = useState<number | null>(null)
  const tallest = useWindowDimensions().height * (pairs ? 0.28 : 0.36)
  usePreventRemove(choosing !== null, () => setChoosing(null))
  if (choosing !== null)
    return <PhotoChooser {...{ board }} slot={choosing} onDone={() => setChoosing(null)} />

  const starts = STARTS.filter((name) => pairs?.[name])
  return (
    <GestureHandlerRootView style={$fill}>
      <StackPage fixed {...{ title, footer }}>
        <TextGrowth value={1.1}>
          <View style={$part}>
            {header}
            <Measured>
              {({ width }) => (
                <Preview
                  {...{ board, captions }}
                  room={{ width, height: tallest }}
                  onChoose={setChoosing}
                />
              )}
            </Measured>
          </View>
        </TextGrowth>
        <ScrollView contentContainerStyle={$part}>
          {pairs && (
            <>
              {starts.length > 0 && (
                <Segments
                  label={t("share.pair")}
                  choices={starts.map((value) => ({ value, label: t(`share.${value}`) }))}
                  value={starts.find((name) => idsOf(pairs[name]) === idsOf(board.slots))}
                  onChange={(name) => board.show(pairs[name!]!)}
                />
              )}
              <Callout tone="warning" text={(board.daysBetween ?? 0) < 0 && t("share.backwards")}>
                <ActionButton
                  label={t("share.swap")}
                  onPress={() => board.show([...board.slots].reverse())}
                />
              </Callout>
              <View style={$row}>
                {board.slots.map((photo, slot) => (
                  <SelectField
                    key={slot}
                    compact
                    label={slotName(slot)}
                    value={photo ? formatDay(photo.localDate) : undefined}
                    style={$fill}
                    onPress={() => setChoosing(slot)}
                  />
                ))}
              </View>
            </>
          )}
          {children}
          {(pairs || board.isCovered) && <NudgePad board={board} />}
        </ScrollView>
      </StackPage>
    </GestureHandlerRootView>
  )
})

type PreviewProps = Pick<BoardPageProps, "board" | "captions"> & {
  room: Size
  onChoose(slot: number): void
}

const Preview = observer(function Preview({ board, captions, room, onChoose }: PreviewProps) {
  const frame = fittedSize({
    picture: board.frame,
    frame: { ...room, width: room.width / board.slots.length },
  })
  return (
    <View role="group" aria-label={t("share.preview")} style={$centred}>
      <CaptionedRow {...{ frame, captions }}>
        {board.arranged.map((shown, slot) =>
          shown ? (
            <FramingPhoto
              key={shown.photo.id}
              {...shown}
              frame={frame}
              label={dotted(
                board.isPair ? slotName(slot) : t("photo.single"),
                formatDay(shown.photo.localDate),
              )}
              onFrame={board.isPair ? (framing) => board.setFraming(slot, framing) : undefined}
              onBar={(bar) => board.setBar(slot, bar)}
            />
          ) : (
            <ActionButton
              key={slot}
              label={t("share.choosePhoto")}
              style={frame}
              onPress={() => onChoose(slot)}
            />
          ),
        )}
      </CaptionedRow>
    </View>
  )
})

function PhotoChooser({
  board,
  slot,
  onDone,
}: {
  board: PhotoBoard
  slot: number
  onDone(): void
}): ReactElement {
  const { treatmentId, view }: Partial<DiaryPhoto> = board.slots[1 - slot] ?? {}
  const [filter, chips] = usePhotoFilter({ treatmentId, view })
  return (
    <Page fixed title={t("share.chooseFor", { slot: slotName(slot) })} onBack={onDone}>
      <PhotoGrid
        stacked
        filter={filter}
        header={chips}
        chosenIds={[board.slots[slot]?.id ?? ""]}
        onPress={(photo) => {
          board.put(slot, photo)
          onDone()
        }}
      />
    </Page>
  )
}

const $part: ViewStyle = {
  ...$column,
  gap: space.xs,
  paddingHorizontal: space.md,
  paddingBottom: space.xs,
}
