import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useEffect, useState } from "react"
import { useAppStore } from "app/models/stores/app-store"
import {
  changeSavedPhotos,
  type PhotoUndo,
  type SavedPhotoChange,
} from "app/services/session-photos"

interface PhotoUndoOffer {
  /** What was last done, while it can be undone. */
  text: string | undefined
  change(text: string, ids: string[], change: SavedPhotoChange): Promise<void>
  undo(): Promise<void>
}

/** Changes saved photos, and offers Undo until the next change or until the screen is left. */
export function usePhotoUndo(): PhotoUndoOffer {
  const { diary } = useAppStore()
  const [last, setLast] = useState<PhotoUndo & { text: string }>()
  useEffect(() => () => void last?.end(), [last])
  useFocusEffect(useCallback(() => () => setLast(undefined), []))
  return {
    text: last?.text,
    change: async (text, ids, change) =>
      setLast({ text, ...(await changeSavedPhotos(diary, ids, change)) }),
    async undo() {
      await last?.undo()
      setLast(undefined)
    },
  }
}
