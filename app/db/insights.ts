import { and, count, desc, eq, min, sql as raw } from "drizzle-orm"
import { type Interval, intervalsBetween } from "app/rules/insights/insights"
import type { Day, ProductUnit, Thousandths } from "app/rules/records"
import type { Sql } from "./database"
import { products, productUsages, sessions } from "./schema"
import { inMonth } from "./session-list"
import { IS_FULL } from "./session-order"

export interface MonthSummary {
  month: string
  treatments: { treatmentId: string; sessionCount: number }[]
  products: (ProductUnit & { amount: Thousandths })[]
}

export async function readMonthSummary(sql: Sql, month: string): Promise<MonthSummary> {
  const { productId, unit, amount } = productUsages
  return {
    month,
    treatments: await sql
      .select({ treatmentId: sessions.treatmentId, sessionCount: count() })
      .from(sessions)
      .where(inMonth(month))
      // The plus keeps SQLite on the date index, instead of walking every treatment's history.
      .groupBy(raw`+${sessions.treatmentId}`)
      .orderBy(desc(count())),
    products: await sql
      .select({ productId, unit, amount: raw<number>`sum(${amount})` })
      .from(sessions)
      .innerJoin(productUsages, eq(productUsages.sessionId, sessions.id))
      .where(inMonth(month))
      .groupBy(raw`+${productId}`, unit),
  }
}

/** One page of a treatment's intervals, oldest first. Page 0 is the latest. */
export async function readIntervals(
  sql: Sql,
  treatmentId: string,
  page: number,
  size: number,
): Promise<{ intervals: Interval[]; hasEarlier: boolean }> {
  const rows = await sql
    .select({ localDate: sessions.localDate })
    .from(sessions)
    .where(and(eq(sessions.treatmentId, treatmentId), IS_FULL))
    .orderBy(desc(sessions.localDate))
    .limit(size + 2)
    .offset(page * size)
  const dates = rows.slice(0, size + 1).map((row) => row.localDate)
  return { intervals: intervalsBetween(dates.reverse()), hasEarlier: rows.length > size + 1 }
}

export interface UsageTotals {
  firstDate: Day | null
  taken: { productId: string; taken: Thousandths }[]
}

export async function readUsageTotals(sql: Sql): Promise<UsageTotals> {
  const [{ firstDate }] = await sql.select({ firstDate: min(sessions.localDate) }).from(sessions)
  const taken = raw<number>`(
    SELECT coalesce(sum(taken), 0) FROM productUsages WHERE productId = products.id)`
  const rows = await sql.select({ productId: products.id, taken }).from(products)
  return { firstDate, taken: rows.filter((row) => row.taken > 0) }
}
