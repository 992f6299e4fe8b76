import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useState } from "react"
import { countSessions } from "app/db/session-list"
import { useAppStore } from "app/models/stores/app-store"
import type { SessionFilter } from "app/rules/records"

const NO_FILTER: SessionFilter = { treatmentId: null, search: "" }

/** The Sessions tab's filter. It lets go when it would hide a session that was just saved. */
export function useSessionFilter(): [SessionFilter, (change: SessionFilter) => void] {
  const store = useAppStore()
  const [filter, setFilter] = useState(NO_FILTER)
  useFocusEffect(
    useCallback(() => {
      const id = store.takeJustSaved()
      if (!id || filter === NO_FILTER) return
      void store.diary.db
        .read((sql) => countSessions(sql, { ...filter, id }, 1))
        .catch(() => 0)
        .then((found) => found || setFilter(NO_FILTER))
    }, [store, filter]),
  )
  return [filter, useCallback((change) => setFilter((now) => ({ ...now, ...change })), [])]
}
