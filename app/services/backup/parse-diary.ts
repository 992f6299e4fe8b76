import * as z from "zod/mini"
import { checkIntegrity } from "app/rules/integrity"
import { Refusal, refuseIf } from "app/rules/problem"
import type { DiaryRecords, Instant } from "app/rules/records"
import { DIARY_SCHEMA, FORMAT, HEADER_SCHEMA } from "./format"

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes))
  } catch {
    throw new Refusal({ code: "backupNotJson" })
  }
}

/** Refuses, naming the cause, anything that is not a whole and consistent diary. */
export function parseDiary(bytes: Uint8Array): DiaryRecords & { exportedAt: Instant } {
  const json = parseJson(bytes)
  const header = HEADER_SCHEMA.safeParse(json)
  if (!header.success) throw new Refusal({ code: "backupNoDiary" })
  if (header.data.version > FORMAT.version) throw new Refusal({ code: "backupNewer" })

  const diary = DIARY_SCHEMA.safeParse(json)
  if (!diary.success) {
    const path = z.core.toDotPath(diary.error.issues[0].path)
    throw new Refusal({ code: "backupInvalid", values: { path } })
  }
  refuseIf(checkIntegrity(diary.data))
  return diary.data
}
