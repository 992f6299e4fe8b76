import * as z from "zod/mini"
import type { Older } from "app/db/upgrades/step"
import { upgradeBackup } from "app/db/upgrades/upgrade"
import { Refusal, refuseIf } from "app/rules/problem"
import type { DiaryRecords, Instant } from "app/rules/records"
import { checkIntegrity } from "app/rules/settings/integrity"
import { DIARY_SCHEMA, FORMAT, HEADER_SCHEMA, VERSION_SCHEMA } from "./format"

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes))
  } catch {
    throw new Refusal({ code: "backupNotJson" })
  }
}

function parseFields<Fields>(schema: z.ZodMiniType<Fields>, json: unknown): Fields {
  const parsed = schema.safeParse(json)
  if (parsed.success) return parsed.data
  const path = z.core.toDotPath(parsed.error.issues[0].path)
  throw new Refusal({ code: "backupInvalid", values: { path } })
}

/** Refuses, naming the cause, anything that is not a whole and consistent diary. */
export function parseDiary(bytes: Uint8Array): DiaryRecords & { exportedAt: Instant } {
  const json = parseJson(bytes)
  if (!HEADER_SCHEMA.safeParse(json).success) throw new Refusal({ code: "backupNoDiary" })
  const { version } = parseFields(VERSION_SCHEMA, json)
  if (version > FORMAT.version) throw new Refusal({ code: "backupNewer" })

  upgradeBackup(json as Older, version)
  const diary = parseFields(DIARY_SCHEMA, json)
  refuseIf(checkIntegrity(diary))
  return diary
}
