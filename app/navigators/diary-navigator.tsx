import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import {
  DefaultTheme,
  type NavigationAction,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { observer } from "mobx-react-lite"
import {
  type ComponentType,
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
} from "react"
import { t } from "app/i18n/i18n"
import { useAppStore } from "app/models/stores/app-store"
import { WelcomePage } from "app/screens/start/welcome-page"
import { colours } from "app/theme/tokens"
import { afterPaint } from "app/utils/after-paint"
import { ScreenHost, STACK_OPTIONS } from "./hosting"
import type { StackRoutes, TabRoutes } from "./routes"
import type { Screens } from "./screens"
import { TabPill } from "./tab-pill"
import { useChores } from "./use-chores"

const Stack = createNativeStackNavigator<StackRoutes>()
const Tab = createBottomTabNavigator<TabRoutes>()

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colours.page } }
// The library's header is loaded even when hidden, unless another is given.
const NO_HEADER = { headerShown: false, header: () => null }
// A browser's history would keep a title that named the screen.
const TITLE = { formatter: () => t("appName") }

const ScreensContext = createContext<Screens>(null!)
const host = ({ children }: { children: ReactNode }) => <ScreenHost>{children}</ScreenHost>
const listed = <Name extends string>(screens: Partial<Record<Name, unknown>>) =>
  Object.entries(screens) as [Name, () => ComponentType][]

interface ReadyNextProps {
  preload(tab: "Sessions"): void
  children: ReactNode
}

/** Once the Calendar shows, mounts the likeliest next tab and loads some code ahead. */
function ReadyNext({ preload, children }: ReadyNextProps): ReactNode {
  const { tabs, ahead } = useContext(ScreensContext)
  useEffect(
    () => afterPaint(() => tabs.Sessions && preload("Sessions"), ...ahead),
    [preload, tabs, ahead],
  )
  return children
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={NO_HEADER}
      screenLayout={host}
      layout={({ navigation, children }) => (
        <ReadyNext preload={navigation.preload}>{children}</ReadyNext>
      )}
      tabBar={(props) => <TabPill {...props} />}
    >
      {listed(useContext(ScreensContext).tabs).map(([name, load]) => (
        <Tab.Screen key={name} name={name} getComponent={load} />
      ))}
    </Tab.Navigator>
  )
}

export const DiaryNavigator = observer(function DiaryNavigator({ screens }: { screens: Screens }) {
  const { noticeSeen } = useAppStore()
  const navigation = useNavigationContainerRef<StackRoutes>()
  useChores(navigation)

  // A tap on a screen that is still being fetched counts when it has come.
  const early = useRef<NavigationAction>(null)
  useEffect(() => {
    if (early.current) navigation.dispatch(early.current)
    early.current = null
  }, [navigation, screens])

  return (
    <ScreensContext value={screens}>
      <NavigationContainer
        ref={navigation}
        theme={THEME}
        documentTitle={TITLE}
        onUnhandledAction={(action) => (early.current = action)}
      >
        <Stack.Navigator screenOptions={{ ...NO_HEADER, ...STACK_OPTIONS }} screenLayout={host}>
          {noticeSeen ? (
            <Stack.Screen name="Tabs" component={Tabs} />
          ) : (
            <Stack.Screen name="Welcome" component={WelcomePage} />
          )}
          <Stack.Group navigationKey={String(noticeSeen)}>
            {listed(screens.stack).map(([name, load]) => (
              <Stack.Screen key={name} name={name} getComponent={load} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </ScreensContext>
  )
})
