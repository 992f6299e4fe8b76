import { type ReactElement, type ReactNode, type Ref, useImperativeHandle } from "react"
import {
  KeyboardAvoidingView,
  ScrollView,
  type TextStyle,
  View,
  type ViewStyle,
} from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { t } from "app/i18n/i18n"
import { $column, $fill, $row, colours, space, TAB_BAR_CLEARANCE } from "app/theme/tokens"
import { AppText, TextGrowth } from "app/components/basics/app-text"
import { IconButton } from "app/components/basics/icon-button"
import { useFocusInView } from "app/platform/keyboard"

export interface PageHandle {
  scrollToTop(): void
}

export interface PageProps {
  title?: string
  onBack?(): void
  actions?: ReactNode
  /** Stays under the thumb, and above the keyboard. */
  footer?: ReactNode
  /** The children fill the page and scroll by themselves. */
  fixed?: boolean
  underTabBar?: boolean
  ref?: Ref<PageHandle>
  children?: ReactNode
}

/** What the content of a tab must leave free at its foot. */
export function useTabBarClearance(): ViewStyle {
  return { paddingBottom: useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE }
}

export function Page(props: PageProps): ReactElement {
  const { title, onBack, actions, footer, fixed, underTabBar, ref, children } = props
  const insets = useSafeAreaInsets()
  const clearance = useTabBarClearance()
  const { scrollProps, scrollToTop } = useFocusInView()
  useImperativeHandle(ref, () => ({ scrollToTop }))
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: underTabBar ? 0 : insets.bottom,
  }
  return (
    <View style={[$page, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={$fill}>
        {title !== undefined && (
          <TextGrowth value={1.3}>
            <View style={[$header, !!onBack && $headerWithBack]}>
              {onBack && <IconButton icon="arrow-back" label={t("action.back")} onPress={onBack} />}
              <AppText preset="title" numberOfLines={2} style={[$fill, onBack && $stackTitle]}>
                {title}
              </AppText>
              {actions}
            </View>
          </TextGrowth>
        )}
        {fixed ? (
          children
        ) : (
          <ScrollView
            {...scrollProps}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[$content, underTabBar && clearance]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={$footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  )
}

const $page: ViewStyle = { flex: 1, backgroundColor: colours.page }
const $header: ViewStyle = {
  ...$row,
  ...$column,
  gap: space.tiny,
  minHeight: 60,
  paddingHorizontal: space.md,
}
const $headerWithBack: ViewStyle = { minHeight: 52, paddingHorizontal: space.tiny }
const $stackTitle: TextStyle = { fontSize: 20, lineHeight: 26 }
const $content: ViewStyle = { ...$column, gap: space.lg, padding: space.md, paddingTop: space.xs }
const $footer: ViewStyle = {
  ...$column,
  gap: space.xs,
  paddingHorizontal: space.md,
  paddingVertical: space.xs,
}
