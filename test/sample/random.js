import { xoroshiro128plus } from "pure-rand"

/** Seeded, so that a sample can be made again. */
export function seeded(seed) {
  const generator = xoroshiro128plus(seed)
  generator.unsafeJump()
  const next = () => (generator.unsafeNext() >>> 0) / 2 ** 32
  const int = (low, high) => low + Math.floor(next() * (high - low + 1))
  const hex = (length) => Array.from({ length }, () => int(0, 15).toString(16)).join("")
  return {
    next,
    int,
    chance: (odds) => next() < odds,
    pick: (items) => items[int(0, items.length - 1)],
    id: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`,
  }
}
