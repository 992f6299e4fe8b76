import { daysBetween } from "app/rules/days"
import type { Day, Product, Thousandths } from "app/rules/records"

export interface Spend {
  /** Exact, as a fraction of whole currency units. */
  totals: { currency: string; numerator: bigint; denominator: bigint }[]
  unpricedCount: number
}

/** Σ taken × price ÷ purchased quantity, for each currency. */
export function estimateSpend(used: { product: Product; taken: Thousandths }[]): Spend {
  const totals = new Map<string, Spend["totals"][number]>()
  let unpricedCount = 0
  for (const { product, taken } of used) {
    const { currency, pricePaid, purchasedQuantity } = product
    if (pricePaid === null || !purchasedQuantity) {
      unpricedCount += 1
      continue
    }
    const sum = totals.get(currency) ?? { numerator: BigInt(0), denominator: BigInt(1) }
    const divisor = BigInt(purchasedQuantity) * BigInt(1000)
    totals.set(currency, {
      currency,
      numerator: sum.numerator * divisor + BigInt(taken) * BigInt(pricePaid) * sum.denominator,
      denominator: sum.denominator * divisor,
    })
  }
  return { totals: [...totals.values()], unpricedCount }
}

/** Rounds once, half up, to a currency's number of decimals. */
export function roundMoney(total: Spend["totals"][number], decimals: number): number {
  const doubled = (total.numerator * BigInt(2 * 10 ** decimals)) / total.denominator
  return Number((doubled + BigInt(1)) / BigInt(2)) / 10 ** decimals
}

export interface Interval {
  until: Day
  days: number
}

/** The gaps between session dates, which come oldest first. */
export function intervalsBetween(dates: Day[]): Interval[] {
  return dates.slice(1).map((until, index) => ({ until, days: daysBetween(dates[index], until) }))
}
