import { unique } from "app/rules/collections"
import { MINUTE } from "app/rules/days"
import type { Day, Instant, Product, Session, Thousandths } from "app/rules/records"
import { type StockChange, stockChanges, type Taking } from "./stock"

/** A product's latest count, and what one session has done to the Shelf around it. */
export interface Count {
  id: string
  productId: string
  at: Instant
  countedOn: Day
  isOpening: boolean
  movedBefore: boolean
  /** The sum of the session's moves since, and of what offsets them. */
  moved: Thousandths
  offset: Thousandths
  /** The answer last given for any session. */
  lastAnswer?: boolean
}

/** Whether each count, by its id, already includes a session. */
export type CountAnswers = Record<string, boolean>

/** What a save or delete does to one product. */
export interface Settlement extends StockChange {
  /** Takes back what a count already includes. */
  offset: Thousandths
  /** Set where it may include the session. */
  count?: Count
  /** Undefined beside a count until the user has said. */
  alreadyCounted?: boolean
}

const minuteOf = (instant: Instant) => Math.floor(instant / MINUTE)

/** People add a product while they log. */
const MINUTES_OF_LOGGING = 60

/** `next` is the session as it will be. A deleted one has no usages. */
export function settleStock(
  stored: Session | null,
  next: { performedAt: Instant; usages: Taking[] },
  counts: Count[],
  answers: CountAnswers,
): Settlement[] {
  const changes = stockChanges(stored?.usages ?? [], next.usages)
  const productIds = unique(
    [...changes, ...counts.filter(({ moved }) => moved)].map(({ productId }) => productId),
  )

  return productIds.map((productId) => {
    const isOwn = (item: StockChange | Count) => item.productId === productId
    const [delta, count] = [changes.find(isOwn)?.delta ?? 0, counts.find(isOwn)]
    if (!count) return { productId, delta, offset: 0 }

    const savedBefore = count.movedBefore || (!!stored && stored.createdAt < count.at)
    const isEarlier = (at: Instant) =>
      savedBefore ||
      (count.offset !== 0 && at === stored?.performedAt) ||
      minuteOf(at) < minuteOf(count.at) - (count.isOpening ? MINUTES_OF_LOGGING : 0)
    const moved = count.moved + delta
    if (!moved || !isEarlier(next.performedAt)) return { productId, delta, offset: -count.offset }

    // The moves themselves say what was answered before.
    const isAnswered = !!stored && count.moved !== 0 && isEarlier(stored.performedAt)
    const standing = isAnswered ? count.offset !== 0 : savedBefore ? undefined : count.lastAnswer
    const alreadyCounted = answers[count.id] ?? standing
    const offset = !alreadyCounted ? -count.offset : count.offset ? -delta : -moved
    return { productId, delta, offset, count, alreadyCounted }
  })
}

export function openQuestions(settlements: Settlement[]): Settlement[] {
  return settlements.filter(({ count, alreadyCounted }) => count && alreadyCounted === undefined)
}

/** One answer for them all. */
export function answersTo(questions: Settlement[], alreadyCounted: boolean): CountAnswers {
  return Object.fromEntries(questions.map(({ count }) => [count!.id, alreadyCounted]))
}

/** The products that are surely taken below zero, each with the quantity left. */
export function overdrawnProducts(
  settlements: Settlement[],
  products: Map<string, Product>,
): Product[] {
  return settlements.flatMap((settlement) => {
    const product = products.get(settlement.productId)
    const change = settlement.delta + settlement.offset
    if (!product?.counted || change >= 0 || openQuestions([settlement]).length) return []
    return product.quantity + change < 0 ? { ...product, quantity: product.quantity + change } : []
  })
}
