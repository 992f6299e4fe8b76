import { putFact } from "app/db/facts"
import { dayOf, shiftDay } from "app/rules/days"
import { DAYS_OF_QUIET } from "app/rules/settings/keeping-a-copy"
import type { Diary } from "app/services/diary"

/** "Later", on the Calendar's row that asks for an export. */
export function putOffExport({ db }: Diary): Promise<void> {
  const until = shiftDay(dayOf(Date.now()), DAYS_OF_QUIET)
  return db.write((sql) => putFact(sql, "quietUntil", until))
}
