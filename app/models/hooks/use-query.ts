import { useNavigation } from "@react-navigation/native"
import { reaction, untracked } from "mobx"
import { useCallback, useEffectEvent, useLayoutEffect, useRef, useState } from "react"
import type { Sql } from "app/db/database"
import { describeError } from "app/i18n/describe"
import { useAppStore } from "app/models/stores/app-store"
import { reuse } from "app/utils/reuse"

export interface Loading<Data> {
  /** The last result, also while the next is on its way. */
  data?: Data
  error?: string
  retry(): void
}

/** Calls back with the diary's revision: now, on each write while in front, and on return. */
export function useRevisions(onRevision: (revision: number) => void): void {
  const store = useAppStore()
  const navigation = useNavigation()
  // Now, since a tab can be mounted before it is in front, and a read can start before a paint.
  useLayoutEffect(() => {
    const tell = () => navigation.isFocused() && onRevision(store.revision)
    onRevision(store.revision)
    // The delay lets an editor leave after its save, so that only the screen behind it reads.
    const stopReacting = reaction(() => store.revision, tell, { delay: 1 })
    const stopListening = navigation.addListener("focus", tell)
    return () => {
      stopReacting()
      stopListening()
    }
  }, [store, navigation, onRevision])
}

/** Calls back once the diary has changed since the screen was first drawn, and on each change after. */
export function useLaterRevisions(onChange: () => unknown): void {
  const seen = useRef<number>(null)
  useRevisions(
    useCallback(
      (revision) => {
        if (seen.current !== null && seen.current !== revision) onChange()
        seen.current = revision
      },
      [onChange],
    ),
  )
}

/** Keeps a query's result current while its screen is in front. Arguments must be plain JSON. */
export function useQuery<Data, Args extends unknown[]>(
  query: (sql: Sql, ...args: Args) => Promise<Data>,
  ...args: Args
): Loading<Data> {
  return useSeededQuery(undefined, query, ...args)
}

/** As useQuery, given an answer that was read beforehand, at a revision or else just now. */
export function useSeededQuery<Data, Args extends unknown[]>(
  seed: { args: Args; data: Data; revision?: number } | undefined,
  query: (sql: Sql, ...args: Args) => Promise<Data>,
  ...args: Args
): Loading<Data> {
  const store = useAppStore()
  // Tracked, it would draw an observer again on every write, in front or not.
  const revisionNow = untracked(() => store.revision)
  const fresh = (seed?.revision ?? revisionNow) === revisionNow ? seed : undefined
  const [result, setResult] = useState<Omit<Loading<Data>, "retry">>({ data: fresh?.data })
  const asked = useRef(fresh && `${revisionNow} ${JSON.stringify(fresh.args)}`)
  const argsJson = JSON.stringify(args)

  useRevisions(
    useCallback(
      (revision) => {
        const question = `${revision} ${argsJson}`
        if (asked.current === question) return
        asked.current = question
        const answer = (next: typeof result) =>
          asked.current === question && setResult((old) => reuse(old, next))
        store.diary.db
          .read((sql) => query(sql, ...(JSON.parse(argsJson) as Args)))
          .then(
            (data) => answer({ data }),
            (error) => answer({ error: describeError(error) }),
          )
      },
      [store, query, argsJson],
    ),
  )
  return { ...result, retry: () => store.reload() }
}

/** Reads once, for a form that must not change under its user. */
export function useQueryOnce<Data, Args extends unknown[]>(
  query: (sql: Sql, ...args: Args) => Promise<Data>,
  ...args: Args
): Loading<Data> {
  const { db } = useAppStore().diary
  return useOnce(() => db.read((sql) => query(sql, ...args)))
}

/** Reads on demand, as after a tap. */
export function useReader(): <Data>(query: (sql: Sql) => Promise<Data>) => Promise<Data> {
  const { db } = useAppStore().diary
  return (query) => db.read(query)
}

/** Loads something once, for as long as the screen lives. */
export function useOnce<Data>(load: () => Promise<Data>): Loading<Data> {
  const [result, setResult] = useState<Omit<Loading<Data>, "retry">>({})
  const start = () =>
    load().then(
      (data) => setResult({ data }),
      (error) => setResult({ error: describeError(error) }),
    )
  const startOnMount = useEffectEvent(start)
  useLayoutEffect(() => void startOnMount(), [])
  return { ...result, retry: start }
}
