import { useEffect } from "react"
import { useDialogs } from "app/components/dialogs/dialogs"
import { describeError } from "app/i18n/describe"
import { useAppStore } from "app/models/app-store"
import { useStack } from "./routes"
import { WARMED_SCREENS } from "./screens"

const breathe = () => new Promise((wake) => setTimeout(wake, 50))

/** Once the Calendar has its data: warms the likely screens, and starts the chores. */
export function useAfterStart(): void {
  const store = useAppStore()
  const navigation = useStack()
  const { toast } = useDialogs()

  useEffect(() => {
    let stopListening: (() => void) | undefined
    let mounted = true

    async function begin() {
      await breathe()
      // The queue is first come, first served, so this waits for the Calendar's query.
      await store.diary.db.read(async () => undefined)
      await breathe()
      if (!mounted) return
      await WARMED_SCREENS[0].load()
      const chores = await store.chores()
      if (!mounted) return
      if (chores.rescueError) toast(chores.rescueError)
      stopListening = chores.onReminderTap((day) =>
        navigation.navigate("Tabs", { screen: "Calendar", params: { day } }, { pop: true }),
      )
      for (const screen of WARMED_SCREENS) {
        await breathe()
        if (mounted) await screen.load()
      }
    }

    begin().catch((error) => toast(describeError(error)))
    return () => {
      mounted = false
      stopListening?.()
    }
  }, [store, navigation, toast])
}
