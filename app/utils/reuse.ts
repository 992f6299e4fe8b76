const isPlain = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null && !(value instanceof Map) && !Array.isArray(value)

function reuseItems(old: unknown[], fresh: unknown[]): unknown[] {
  const idOf = (item: unknown, index: number) => (isPlain(item) && item.id) || index
  const known = new Map(old.map((item, index) => [idOf(item, index), item]))
  return fresh.map((item, index) => reuse(known.get(idOf(item, index)), item))
}

const sameItems = (a: unknown[], b: unknown[]) =>
  a.length === b.length && a.every((item, index) => item === b[index])

/** The fresh value, with each part that has not changed taken from the old, so that it is not drawn again. */
export function reuse<Value>(old: unknown, fresh: Value): Value {
  if (Array.isArray(old) && Array.isArray(fresh)) {
    const items = reuseItems(old, fresh)
    return (sameItems(old, items) ? old : items) as Value
  }
  if (old instanceof Map && fresh instanceof Map) {
    const entries = [...fresh].map(([key, item]): [unknown, unknown] => [
      key,
      reuse(old.get(key), item),
    ])
    return (sameItems([...old].flat(), entries.flat()) ? old : new Map(entries)) as Value
  }
  if (!isPlain(old) || !isPlain(fresh)) return fresh
  const entries = Object.entries(fresh).map(([key, item]): [string, unknown] => [
    key,
    reuse(old[key], item),
  ])
  const isSame =
    Object.keys(old).length === entries.length && entries.every(([key, item]) => old[key] === item)
  return (isSame ? old : Object.fromEntries(entries)) as Value
}
