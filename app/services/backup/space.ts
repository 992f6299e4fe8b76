import { freeSpace } from "app/platform/diary-home"
import { MEGABYTE } from "app/rules/limits"
import { Refusal } from "app/rules/problem"

export async function requireSpace(bytes: number): Promise<void> {
  const free = await freeSpace()
  if (free === null || free >= bytes) return
  const values = { needed: Math.ceil(bytes / MEGABYTE), free: Math.floor(free / MEGABYTE) }
  throw new Refusal({ code: "notEnoughSpace", values })
}
