import { hide as hideSplash } from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { observer } from "mobx-react-lite"
import { type ComponentType, type ReactElement, useEffect } from "react"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"
import { TapShield } from "app/components/basics/tap-shield"
import { DialogHost } from "app/components/dialogs/dialog-host"
import { CrashGuard } from "app/components/layout/crash-guard"
import { useOnce } from "app/models/hooks/use-query"
import { AppLock, AppLockContext } from "app/models/stores/app-lock"
import { AppStore, AppStoreContext, upgradeProgress } from "app/models/stores/app-store"
import { DiaryNavigator } from "app/navigators/diary-navigator"
import { useScreens } from "app/navigators/hosting"
import { loadFonts } from "app/platform/fonts"
import { KeyboardRoot } from "app/platform/keyboard"
import { LockCover } from "app/screens/start/lock-cover"
import { OpenFailed, Opening } from "app/screens/start/opening"
import { headStart } from "app/utils/head-start"
import { warmUp } from "./warm-up"

interface Openers {
  openStore(): Promise<AppStore>
  openLock(): Promise<AppLock>
  openFonts(): Promise<true>
}

/** What waits on the system is asked for first, before React has loaded. */
export function startApp(): ComponentType {
  const openers = {
    openStore: headStart(AppStore.open),
    openLock: headStart(AppLock.open),
    openFonts: headStart(() => loadFonts().then(() => true as const)),
  }
  void warmUp()
  return function App() {
    return <DiaryApp {...openers} />
  }
}

const DiaryApp = observer(function DiaryApp({ openStore, openLock, openFonts }: Openers) {
  const fonts = useOnce(openFonts)
  const lock = useOnce(openLock)
  const store = useOnce(openStore)
  // Without its fonts the diary is plainer, but still whole.
  const ready = !!(fonts.data ?? fonts.error)
  const upgrade = upgradeProgress.get()
  const shown = ready && !!(lock.error ?? (lock.data && (store.data ?? store.error ?? upgrade)))

  useEffect(() => {
    if (shown) hideSplash()
  }, [shown])

  const content = store.error ? (
    <OpenFailed {...store} mayShare />
  ) : store.data ? (
    <Diary store={store.data} />
  ) : (
    <Opening upgrade={upgrade} />
  )
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <KeyboardRoot>
        <CrashGuard>
          {ready && lock.data && (
            <AppLockContext value={lock.data}>
              <LockCover>{content}</LockCover>
            </AppLockContext>
          )}
          {lock.error && <OpenFailed {...lock} />}
        </CrashGuard>
      </KeyboardRoot>
    </SafeAreaProvider>
  )
})

function Diary({ store }: { store: AppStore }): ReactElement {
  const screens = useScreens()
  useEffect(() => store.watch(), [store])
  return (
    <AppStoreContext value={store}>
      <TapShield>
        <DialogHost loadSheet={screens.sheet}>
          <DiaryNavigator screens={screens} />
        </DialogHost>
      </TapShield>
    </AppStoreContext>
  )
}
