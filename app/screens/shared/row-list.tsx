import { useScrollToTop } from "@react-navigation/native"
import { type ReactElement, type ReactNode, useEffect, useRef } from "react"
import { View, type ViewStyle } from "react-native"
import { useTabBarClearance } from "app/components/layout/page"
import { type ListHandle, LongList, type LongListProps } from "app/platform/long-list"
import { $column, space } from "app/theme/tokens"

interface RowListProps<Row> extends Pick<
  LongListProps<Row>,
  "data" | "keyExtractor" | "onEndReached"
> {
  header?: ReactNode
  footer?: ReactNode
  /** The list returns to its top when this changes. */
  topKey?: unknown
  /** On a page above the tabs. */
  stacked?: boolean
  renderRow(row: Row): ReactNode
}

/** A long list. It draws only the rows in view. */
export function RowList<Row>({
  header,
  footer,
  topKey,
  stacked,
  renderRow,
  ...list
}: RowListProps<Row>): ReactElement {
  const clearance = useTabBarClearance()
  const scroller = useRef<ListHandle>(null)
  useScrollToTop(scroller)
  useEffect(() => scroller.current?.scrollToOffset({ offset: 0, animated: false }), [topKey])
  return (
    <LongList
      ref={scroller}
      {...list}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={1}
      ListHeaderComponent={<View style={$cell}>{header}</View>}
      ListFooterComponent={<View style={[$cell, !stacked && clearance]}>{footer}</View>}
      renderItem={({ item }) => <View style={$cell}>{renderRow(item)}</View>}
    />
  )
}

const $cell: ViewStyle = {
  ...$column,
  gap: space.xs,
  paddingHorizontal: space.md,
  paddingBottom: space.xs,
}
