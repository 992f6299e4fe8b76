import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { type ReactElement, type Ref, useLayoutEffect, useRef } from "react"
import { View, type ViewProps } from "react-native"

export interface ListHandle {
  scrollToOffset(to: { offset: number; animated?: boolean }): void
}

export interface LongListProps<Row> {
  data: Row[] | undefined
  keyExtractor(row: Row): string
  renderItem(info: { item: Row }): ReactElement
  onEndReached?(): void
  onEndReachedThreshold: number
  ListHeaderComponent: ReactElement
  ListFooterComponent: ReactElement
  keyboardShouldPersistTaps: "handled"
  keyboardDismissMode: "on-drag"
  ref: Ref<ListHandle>
}

// The first screenful in one pass, and not two rows at a time.
const FIRST_PASS = { initialDrawBatchSize: 6 }

/** FlashList throws on the late layout of a row that is gone, so only a present row reports. */
function Cell({ onLayout, ...cell }: ViewProps): ReactElement {
  const report = useRef(onLayout)
  useLayoutEffect(() => {
    report.current = onLayout
    return () => void (report.current = undefined)
  })
  return <View {...cell} onLayout={(event) => report.current?.(event)} />
}

/** Draws only the rows in view. */
export function LongList<Row>({ ref, ...list }: LongListProps<Row>): ReactElement {
  return (
    <FlashList
      {...list}
      ref={ref as Ref<FlashListRef<Row>>}
      getItemType={(row) => typeof row}
      CellRendererComponent={Cell}
      overrideProps={FIRST_PASS}
      // A new record belongs in view at the top, not hidden above it.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  )
}
