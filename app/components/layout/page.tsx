import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef } from "react"
import { ScrollView, type TextStyle, View, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { AppText, TextGrowth } from "app/components/basics/app-text"
import { IconButton } from "app/components/basics/icon-button"
import { t } from "app/i18n/i18n"
import { AboveKeyboard, ScrollingBody } from "app/platform/keyboard"
import { $column, $fill, $row, colours, space, TAB_BAR_CLEARANCE } from "app/theme/tokens"

export interface PageHandle {
  scrollToTop(): void
  /** Scrolls to whichever of these comes first. */
  reveal(views: View[]): Promise<void>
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
  const scroller = useRef<ScrollView>(null)
  const content = useRef<View>(null)
  const topOf = (view: View) =>
    new Promise<number>((found) => view.measureLayout(content.current!, (_x, y) => found(y)))
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scroller.current?.scrollTo({ y: 0 }),
    async reveal(views) {
      const top = Math.min(...(await Promise.all(views.map(topOf))))
      scroller.current?.scrollTo({ y: Math.max(0, top - space.md), animated: false })
    },
  }))
  const foot = footer && <View style={$footer}>{footer}</View>
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: underTabBar ? 0 : insets.bottom,
  }
  return (
    <View style={[$page, safeArea]}>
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
        <AboveKeyboard style={$fill}>
          {children}
          {foot}
        </AboveKeyboard>
      ) : (
        <ScrollingBody
          ref={scroller}
          footer={foot}
          inset={insets.bottom}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
        >
          <View
            ref={content}
            collapsable={false}
            style={[$content, underTabBar && $tabContent, underTabBar && clearance]}
          >
            {children}
          </View>
        </ScrollingBody>
      )}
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
const $tabContent: ViewStyle = { gap: space.sm, paddingTop: 0 }
const $footer: ViewStyle = {
  ...$column,
  backgroundColor: colours.page,
  gap: space.xs,
  paddingHorizontal: space.md,
  paddingVertical: space.xs,
}
