import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { observer } from "mobx-react-lite"
import { type ComponentType, type ReactElement, type ReactNode, useEffect } from "react"
import { Platform, View } from "react-native"
import { t } from "app/i18n/i18n"
import { useAppStore } from "app/models/stores/app-store"
import { WelcomePage } from "app/screens/start/welcome-page"
import { $fill, $invisible, colours } from "app/theme/tokens"
import type { StackRoutes, TabRoutes } from "./routes"
import { STACK_SCREENS, TAB_SCREENS } from "./screens"
import { TabPill } from "./tab-pill"
import { BREATH_MS, useChores } from "./use-chores"

const Stack = createNativeStackNavigator<StackRoutes>()
const Tab = createBottomTabNavigator<TabRoutes>()

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colours.page } }
// The library's header is loaded even when hidden, unless another is given.
const NO_HEADER = { headerShown: false, header: () => null }
// From iOS 26 a swipe anywhere would go back, and so would dragging a point to the right.
const STACK_OPTIONS = { ...NO_HEADER, fullScreenGestureEnabled: false }
// A browser's history would keep a title that named the screen.
const TITLE = { formatter: () => t("appName") }

const listed = <Name extends string>(screens: Record<Name, unknown>) =>
  Object.entries(screens) as [Name, () => ComponentType][]

/** A browser keeps the tabs behind in its keyboard order, unless they are hidden. */
function InFront({ children }: { children: ReactNode }): ReactElement {
  const behind = !useIsFocused() && Platform.OS === "web"
  return <View style={[$fill, behind && $invisible]}>{children}</View>
}

/** Once the Calendar shows, mounts the likeliest next tab and runs the likeliest next screens' code. */
function ReadyNext({
  preload,
  children,
}: {
  preload(tab: "Sessions"): void
  children: ReactNode
}): ReactNode {
  useEffect(() => {
    const steps = [
      () => preload("Sessions"),
      STACK_SCREENS.SessionDetail,
      STACK_SCREENS.SessionEditor,
    ]
    const timers = steps.map((step, index) => setTimeout(step, (index + 2) * BREATH_MS))
    return () => timers.forEach(clearTimeout)
  }, [preload])
  return children
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={NO_HEADER}
      screenLayout={({ children }) => <InFront>{children}</InFront>}
      layout={({ navigation, children }) => (
        <ReadyNext preload={navigation.preload}>{children}</ReadyNext>
      )}
      tabBar={(props) => <TabPill {...props} />}
    >
      {listed(TAB_SCREENS).map(([name, load]) => (
        <Tab.Screen key={name} name={name} getComponent={load} />
      ))}
    </Tab.Navigator>
  )
}

export const DiaryNavigator = observer(function DiaryNavigator() {
  const { noticeSeen } = useAppStore()
  const navigation = useNavigationContainerRef<StackRoutes>()
  useChores(navigation)
  return (
    <NavigationContainer ref={navigation} theme={THEME} documentTitle={TITLE}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {noticeSeen ? (
          <Stack.Screen name="Tabs" component={Tabs} />
        ) : (
          <Stack.Screen name="Welcome" component={WelcomePage} />
        )}
        <Stack.Group navigationKey={String(noticeSeen)}>
          {listed(STACK_SCREENS).map(([name, load]) => (
            <Stack.Screen key={name} name={name} getComponent={load} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
})
