import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { observer } from "mobx-react-lite"
import type { ComponentType, ReactElement } from "react"
import { t } from "app/i18n/i18n"
import { useAppStore } from "app/models/app-store"
import { colours } from "app/theme/tokens"
import { useAfterStart } from "./after-start"
import type { StackRoutes, TabRoutes } from "./routes"
import { STACK_SCREENS, TAB_SCREENS, WelcomePage } from "./screens"
import { TabPill } from "./tab-pill"

const Stack = createNativeStackNavigator<StackRoutes>()
const Tab = createBottomTabNavigator<TabRoutes>()

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colours.page } }
const NO_HEADER = { headerShown: false }
// A browser's history would keep a title that named the screen.
const TITLE = { formatter: () => t("appName") }

const listed = <Name extends string>(screens: Record<Name, unknown>) =>
  Object.entries(screens) as [Name, ComponentType][]

function Tabs(): ReactElement {
  useAfterStart()
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={(props) => <TabPill {...props} />}>
      {listed(TAB_SCREENS).map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  )
}

export const DiaryNavigator = observer(function DiaryNavigator() {
  const { noticeSeen } = useAppStore()
  return (
    <NavigationContainer theme={THEME} documentTitle={TITLE}>
      <Stack.Navigator screenOptions={NO_HEADER}>
        {noticeSeen ? (
          <Stack.Screen name="Tabs" component={Tabs} />
        ) : (
          <Stack.Screen name="Welcome" component={WelcomePage} />
        )}
        <Stack.Group navigationKey={String(noticeSeen)}>
          {listed(STACK_SCREENS).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
})
