import type { CountAnswer, Day, Instant, Session } from "./records"
import type { StockChange } from "./stock"

/** A product's latest count. */
export interface Count {
  id: string
  productId: string
  at: Instant
  countedOn: Day
}

export type CountedSession = Pick<Session, "localDate" | "createdAt" | "countAnswers">

/** Stops a save or delete, with nothing written, until the user says what the counts include. */
export class CountQuestion extends Error {
  constructor(readonly changes: (StockChange & Pick<Count, "countedOn">)[]) {
    super("countQuestion")
  }
}

/** Whether a count already includes a session. Undefined where only the user knows. */
export function countIncludes(
  count: Count | undefined,
  session: CountedSession,
): boolean | undefined {
  if (!count) return false
  const answer = session.countAnswers.find(({ countId }) => countId === count.id)
  if (answer) return answer.alreadyCounted
  return count.countedOn > session.localDate || count.at > session.createdAt ? undefined : false
}

/** Which of a session's changes the Shelf already shows, and its answers from now on. */
export function settleCounts(
  changes: StockChange[],
  counts: Count[],
  session: CountedSession,
  alreadyCounted: boolean | undefined,
): { counted: StockChange[]; countAnswers: CountAnswer[] } {
  const countFor = (change: StockChange) =>
    counts.find(({ productId }) => productId === change.productId)
  const open = changes.filter((change) => countIncludes(countFor(change), session) === undefined)
  if (open.length && alreadyCounted === undefined) {
    throw new CountQuestion(
      open.map((change) => ({ ...change, countedOn: countFor(change)!.countedOn })),
    )
  }
  const countAnswers = [
    ...session.countAnswers,
    ...open.map((change) => ({ countId: countFor(change)!.id, alreadyCounted: !!alreadyCounted })),
  ]
  const answered = { ...session, countAnswers }
  return {
    counted: changes.filter((change) => countIncludes(countFor(change), answered)),
    countAnswers,
  }
}
