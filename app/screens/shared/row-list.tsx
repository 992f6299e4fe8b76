import { FlashList, type FlashListProps } from "@shopify/flash-list"
import type { ReactElement, ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import { useTabBarClearance } from "app/components/layout/page"
import { $column, space } from "app/theme/tokens"

interface RowListProps<Row> extends Pick<
  FlashListProps<Row>,
  "data" | "keyExtractor" | "getItemType" | "onEndReached"
> {
  header?: ReactNode
  footer?: ReactNode
  renderRow(row: Row): ReactNode
}

/** A tab's list. It draws only the rows in view. */
export function RowList<Row>({
  header,
  footer,
  renderRow,
  ...list
}: RowListProps<Row>): ReactElement {
  const clearance = useTabBarClearance()
  return (
    <FlashList
      {...list}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={1}
      // A new record belongs in view at the top, not hidden above it.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={$cell}>{header}</View>}
      ListFooterComponent={<View style={[$cell, clearance]}>{footer}</View>}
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
