import { useEffect } from "react"
import { useDialogs } from "app/components/dialogs/dialogs"
import { describeError } from "app/i18n/describe"
import { useAppStore } from "app/models/stores/app-store"
import { useStack } from "./routes"
import { STACK_SCREENS, TAB_SCREENS } from "./screens"

const breathe = () => new Promise((wake) => setTimeout(wake, 50))

/** Once the Calendar shows: starts the chores, and readies the likeliest next screens. */
export function useAfterStart(preloadSessions: () => void): void {
  const store = useAppStore()
  const navigation = useStack()
  const { toast } = useDialogs()

  useEffect(() => {
    let stopListening: (() => void) | undefined
    let mounted = true

    async function begin() {
      await breathe()
      if (!mounted) return
      const chores = await store.chores()
      if (!mounted) return
      if (chores.rescueError) toast(chores.rescueError)
      chores.rescueError = undefined
      stopListening = chores.onReminderTap((day) =>
        navigation.navigate("Tabs", { screen: "Calendar", params: { day } }, { pop: true }),
      )
      await TAB_SCREENS.Sessions.load()
      if (mounted) preloadSessions()
      await STACK_SCREENS.SessionEditor.load()
    }

    begin().catch((error) => toast(describeError(error)))
    return () => {
      mounted = false
      stopListening?.()
    }
  }, [store, navigation, toast, preloadSessions])
}
