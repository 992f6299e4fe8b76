import type { Sql } from "app/db/database"
import { readFact } from "app/db/facts"
import { readUsageTotals } from "app/db/insights"
import { countRecords } from "app/db/whole-diary"
import type { Instant } from "app/rules/records"

export { readIntervals, readMonthSummary } from "app/db/insights"
export { countRecords as readRecordCounts } from "app/db/whole-diary"

export async function readOverview(sql: Sql) {
  return { counts: await countRecords(sql), ...(await readUsageTotals(sql)) }
}

export function readLastExport(sql: Sql): Promise<Instant | null> {
  return readFact(sql, "lastExportAt")
}
