import { useScrollToTop } from "@react-navigation/native"
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list"
import { type ReactElement, type ReactNode, useEffect, useRef } from "react"
import { View, type ViewStyle } from "react-native"
import { useTabBarClearance } from "app/components/layout/page"
import { $column, space } from "app/theme/tokens"

interface RowListProps<Row> extends Pick<
  FlashListProps<Row>,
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
  const scroller = useRef<FlashListRef<Row>>(null)
  useScrollToTop(scroller)
  useEffect(() => scroller.current?.scrollToTop(), [topKey])
  return (
    <FlashList
      ref={scroller}
      {...list}
      getItemType={(row) => typeof row}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={1}
      // A new record belongs in view at the top, not hidden above it.
      maintainVisibleContentPosition={{ disabled: true }}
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
