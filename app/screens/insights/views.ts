import type { GlyphName } from "app/components/basics/glyph"

export const VIEW_ICONS = {
  monthly: "calendar-month",
  compare: "compare",
  intervals: "bar-chart",
  history: "history",
  overview: "payments",
} satisfies Record<string, GlyphName>

export type ViewName = keyof typeof VIEW_ICONS

export const VIEW_NAMES = Object.keys(VIEW_ICONS) as ViewName[]
