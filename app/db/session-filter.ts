import { and, between, eq, inArray, like, lte, not, or, type SQL, sql as raw } from "drizzle-orm"
import { localDateReader } from "app/i18n/format"
import { checkDay } from "app/rules/days"
import type { Outline } from "app/rules/map/outlines"
import type { SessionFilter } from "app/rules/records"
import { bareBatch, parseSearch, placeToken, searchable } from "app/rules/sessions/search"
import type { Sql } from "./database"
import { listProducts } from "./products"
import { sessions } from "./schema"
import { listTreatments } from "./treatments"

// instr has no wildcards, so % and _ are plain text.
const hasPlace = (key: string) => raw`instr(${sessions.searchPlaces}, ${placeToken(key)})`

async function matchSearch(sql: Sql, search: string): Promise<SQL | undefined> {
  const [treatments, products] = await Promise.all([listTreatments(sql), listProducts(sql)])
  const named = (records: { id: string; name: string; brand?: string | null }[], word: string) =>
    records
      .filter(({ name, brand }) => searchable([`${brand ?? ""} ${name}`]).includes(word))
      .map(({ id }) => id)

  function hasWord(word: string) {
    const [productIds, batch] = [named(products, word), bareBatch(word)]
    return or(
      raw`instr(${sessions.searchText}, ${word})`,
      batch ? raw`instr(${sessions.searchBatches}, ${batch})` : undefined,
      inArray(raw`+${sessions.treatmentId}`, named(treatments, word)),
      productIds.length
        ? raw`EXISTS (SELECT 1 FROM json_each(${JSON.stringify(productIds)})
            WHERE instr(${sessions.searchProductIds}, value))`
        : undefined,
    )
  }

  return and(
    ...parseSearch(search, localDateReader()).map(({ texts, places, days }) =>
      or(
        ...texts.map(hasWord),
        ...places.map(hasPlace),
        ...days.map((day) => like(sessions.localDate, day)),
      ),
    ),
  )
}

export function hasOutline(outline: Outline): SQL {
  return raw`EXISTS (SELECT 1 FROM maps WHERE sessionId = sessions.id AND baseOutline = ${outline})`
}

function inStoryOf(id: string): SQL {
  const full = raw`(SELECT coalesce(touchUpOf, id) FROM sessions WHERE id = ${id})`
  return raw`(sessions.id = ${full} OR sessions.touchUpOf = ${full})`
}

export const HAS_MAP = raw`EXISTS (SELECT 1 FROM maps WHERE sessionId = sessions.id)`

export async function matchFilter(sql: Sql, filter: SessionFilter): Promise<SQL | undefined> {
  const { id, storyOf, treatmentId, search, place, unmapped, withOutline, year, upTo } = filter
  return and(
    id ? eq(sessions.id, id) : undefined,
    treatmentId ? eq(sessions.treatmentId, treatmentId) : undefined,
    year ? between(sessions.localDate, `${year}-01-01`, `${year}-12-31`) : undefined,
    upTo && !checkDay(upTo) ? lte(sessions.localDate, upTo) : undefined,
    storyOf ? inStoryOf(storyOf) : undefined,
    or(place ? hasPlace(place) : undefined, unmapped ? not(HAS_MAP) : undefined),
    filter.notAt ? not(hasPlace(filter.notAt)) : undefined,
    withOutline && hasOutline(withOutline),
    search?.trim() ? await matchSearch(sql, search) : undefined,
  )
}
