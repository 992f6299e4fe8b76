import { FlashList, type FlashListRef } from "@shopify/flash-list"
import type { ReactElement, Ref } from "react"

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

/** Draws only the rows in view. */
export function LongList<Row>({ ref, ...list }: LongListProps<Row>): ReactElement {
  return (
    <FlashList
      {...list}
      ref={ref as Ref<FlashListRef<Row>>}
      getItemType={(row) => typeof row}
      overrideProps={FIRST_PASS}
      // A new record belongs in view at the top, not hidden above it.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  )
}
