import { whileAwake } from "app/platform/awake"
import { createQueue } from "app/utils/queue"

/**
 * Work on the diary's files goes one at a time. A job on the whole diary must meet no other, and
 * a decoded photo can take hundreds of megabytes.
 */
export const inTurn = createQueue()

/** Export, restore, delete-all or a full record. */
export function asWholeDiaryJob<T>(work: () => Promise<T>): Promise<T> {
  return whileAwake(() => inTurn(work))
}
