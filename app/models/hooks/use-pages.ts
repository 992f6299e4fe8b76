import { useCallback, useState } from "react"
import { useAppStore } from "app/models/stores/app-store"
import { Pages, type ReadPage } from "app/models/queries/pages"
import { useRevisions } from "./use-query"

/** Keeps a long list current while its screen is in front. The filter must be plain JSON. */
export function usePages<Filter, Row extends { id: string }>(
  read: ReadPage<Filter, Row>,
  filter: Filter,
  pageSize = 30,
): Pages<Filter, Row> {
  const { db } = useAppStore().diary
  const [pages] = useState(() => new Pages(db, read, pageSize))
  const filterJson = JSON.stringify(filter)
  useRevisions(
    useCallback((revision) => pages.follow(revision, JSON.parse(filterJson)), [pages, filterJson]),
  )
  return pages
}
