import { useEffect, useRef } from "react"
import { useStack } from "app/navigators/routes"
import { newId } from "app/platform/ids"

/** Opens an editor for a new treatment or product, and hands it over if it comes back saved. */
export function useNewRecord<Item>(
  route: "TreatmentEditor" | "ProductEditor",
  items: Map<string, Item>,
): (onCreated: (item: Item) => void) => void {
  const navigation = useStack()
  const awaited = useRef<{ id: string; onCreated(item: Item): void }>(null)

  useEffect(() => {
    const wish = awaited.current
    const item = wish && items.get(wish.id)
    if (!item) return
    awaited.current = null
    wish.onCreated(item)
  }, [items])

  return (onCreated) => {
    awaited.current = { id: newId(), onCreated }
    navigation.navigate(route, { id: awaited.current.id })
  }
}
