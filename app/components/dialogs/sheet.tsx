import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet"
import { type ReactElement, type ReactNode, useEffect } from "react"
import { BackHandler, Platform, Pressable, StyleSheet, View, type ViewStyle } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { AppText } from "app/components/basics/app-text"
import { IconButton } from "app/components/basics/icon-button"
import { t } from "app/i18n/i18n"
import { AboveKeyboard } from "app/platform/keyboard"
import { $column, $fill, $overlay, $row, colours, radius, space } from "app/theme/tokens"

export interface SheetProps {
  title: string
  children: ReactNode
  onDismiss(): void
}

export function Sheet({ title, children, onDismiss }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets()

  useEffect(() => {
    if (Platform.OS !== "android") return
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss()
      return true
    })
    return () => subscription.remove()
  }, [onDismiss])

  return (
    <GestureHandlerRootView style={$overlay}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        // A flattened view would never hear VoiceOver's escape.
        collapsable={false}
        style={$fill}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={$scrim} />
        <AboveKeyboard style={$through}>
          <View style={$through}>
            <BottomSheet
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              enablePanDownToClose
              // The content has gestures of its own, such as the colour picker's.
              enableContentPanningGesture={false}
              animationConfigs={{ duration: 200 }}
              topInset={insets.top + space.xxl}
              handleComponent={Handle}
              backgroundComponent={Ground}
              onClose={onDismiss}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View style={[$content, { paddingBottom: insets.bottom + space.md }]}>
                  <View style={$row}>
                    <AppText preset="section" style={$fill}>
                      {title}
                    </AppText>
                    <IconButton icon="close" label={t("action.close")} onPress={onDismiss} />
                  </View>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </AboveKeyboard>
      </View>
    </GestureHandlerRootView>
  )
}

// The library's own handle and ground announce themselves as sliders.
function Handle(): ReactElement {
  return <View style={$handle} />
}

function Ground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, $ground]} />
}

// A browser knows "box-none" only in a registered style.
const $through = StyleSheet.create({ all: { flex: 1, pointerEvents: "box-none" } }).all
const $scrim: ViewStyle = { ...$overlay, backgroundColor: colours.scrim }
const $ground: ViewStyle = {
  borderTopLeftRadius: radius.bar,
  borderTopRightRadius: radius.bar,
  backgroundColor: colours.card,
}
const $handle: ViewStyle = {
  alignSelf: "center",
  width: 36,
  height: 4,
  marginVertical: space.sm,
  borderRadius: radius.round,
  backgroundColor: colours.text,
}
const $content: ViewStyle = { ...$column, gap: space.sm, paddingHorizontal: space.md }
