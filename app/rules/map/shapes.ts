import { inBatches } from "app/rules/collections"
import { clamp, type Position } from "./map-geometry"

const STEPS_IN_CURVE = 6
const flattened = new Map<string, Position[][]>()

function along(curve: Position[], part: number): Position {
  if (curve.length === 1) return curve[0]
  const between = (to: Position, index: number) => ({
    x: curve[index].x + (to.x - curve[index].x) * part,
    y: curve[index].y + (to.y - curve[index].y) * part,
  })
  return along(curve.slice(1).map(between), part)
}

/** The corners of each part of one of our drawings' paths, which use only M, L, C and Z. */
export function polygonsOf(path: string): Position[][] {
  if (flattened.has(path)) return flattened.get(path)!
  const polygons: Position[][] = []
  for (const command of path.match(/[MLC][^MLCZ]*/g)!) {
    const numbers = command.match(/-?[\d.]+/g)!.map(Number)
    const points = [...inBatches(numbers, 2)].map(([x, y]) => ({ x, y }))
    if (command[0] === "M") polygons.push([])
    const corners = polygons.at(-1)!
    const curve = [...corners.slice(-1), ...points]
    const steps = command[0] === "C" ? STEPS_IN_CURVE : 1
    for (let step = 1; step <= steps; step++) corners.push(along(curve, step / steps))
  }
  flattened.set(path, polygons)
  return polygons
}

/** Zero inside it. */
export function distanceToShape(path: string, { x, y }: Position): number {
  let least = Infinity
  for (const corners of polygonsOf(path)) {
    let isInside = false
    corners.forEach((a, index) => {
      const b = corners.at(index - 1)!
      const [dx, dy] = [b.x - a.x, b.y - a.y]
      if (a.y > y !== b.y > y && x < a.x + (dx * (y - a.y)) / dy) isInside = !isInside
      const part = clamp(((x - a.x) * dx + (y - a.y) * dy) / (dx * dx + dy * dy) || 0, 0, 1)
      least = Math.min(least, Math.hypot(a.x + dx * part - x, a.y + dy * part - y))
    })
    if (isInside) return 0
  }
  return least
}
