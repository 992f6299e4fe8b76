import type { ReactElement, Ref } from "react"
import { FlatList } from "react-native"
import type { LongListProps } from "./long-list"

/** FlashList reuses rows in any order, and a browser's screen reader and keyboard follow that order. */
export function LongList<Row>({ ref, ...list }: LongListProps<Row>): ReactElement {
  return (
    <FlatList
      {...list}
      ref={ref as Ref<FlatList<Row>>}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={5}
    />
  )
}
