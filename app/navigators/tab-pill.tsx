import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { Glyph, type GlyphName } from "app/components/basics/glyph"
import { Tappable } from "app/components/basics/tappable"
import { t } from "app/i18n/i18n"
import { useKeyboardOpen } from "app/platform/keyboard"
import { $centred, $column, $shadow, colours, fonts, radius, space } from "app/theme/tokens"
import type { TabRoutes } from "./routes"

const ICONS: Record<keyof TabRoutes, GlyphName> = {
  Calendar: "calendar-month",
  Sessions: "auto-stories",
  Sketches: "draw",
  Shelf: "inventory-2",
  Insights: "data-usage",
}

const TAB_NAMES = Object.keys(ICONS) as (keyof TabRoutes)[]

export function TabPill({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  if (useKeyboardOpen()) return null
  return (
    <View style={[$dock, { bottom: insets.bottom + space.sm }]}>
      <View role="tablist" style={$pill}>
        {TAB_NAMES.map((name) => {
          const current = state.routes[state.index]
          const active = name === current.name
          const colour = active ? colours.action : colours.quietText
          return (
            <Tappable
              key={name}
              repeatable
              role="tab"
              aria-label={t(`tab.${name}`)}
              aria-selected={active}
              onPress={() => {
                // The active tab hears this, and scrolls to its top.
                if (active)
                  navigation.emit({
                    type: "tabPress",
                    target: current.key,
                    canPreventDefault: true,
                  })
                else
                  navigation.navigate(
                    name,
                    state.routes.find((route) => route.name === name)?.params,
                  )
              }}
              style={$tab}
            >
              <Glyph name={ICONS[name]} colour={colour} />
              <AppText
                preset="caption"
                colour={colour}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={[$label, active && $active]}
              >
                {t(`tab.${name}`)}
              </AppText>
            </Tappable>
          )
        })}
      </View>
    </View>
  )
}

const $dock: ViewStyle = { position: "absolute", left: space.sm, right: space.sm }
const $pill: ViewStyle = {
  ...$column,
  ...$shadow,
  flexDirection: "row",
  minHeight: 60,
  paddingHorizontal: space.tiny,
  borderRadius: radius.bar,
  backgroundColor: colours.card,
}
const $tab: ViewStyle = { ...$centred, flex: 1, gap: space.hair }
const $label: TextStyle = { fontSize: 11, lineHeight: 16, flexShrink: 0 }
const $active: TextStyle = { fontFamily: fonts.bold }
