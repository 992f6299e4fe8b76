const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16))

function luminance(hex: string): number {
  const [red, green, blue] = channels(hex)
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

/** As WCAG counts it. */
export function contrast(ink: string, ground: string): number {
  return (luminance(ground) + 0.05) / (luminance(ink) + 0.05)
}

/** What WCAG asks of a mark that is not text. */
const MARK_CONTRAST = 3

/** Darkens a pale colour just enough to show on a light ground, and keeps its hue. */
export function visibleOn(ground: string, colour: string): string {
  if (contrast(colour, ground) >= MARK_CONTRAST) return colour
  const darker = channels(colour).map((value) =>
    Math.floor(value * 0.95)
      .toString(16)
      .padStart(2, "0"),
  )
  return visibleOn(ground, `#${darker.join("")}`)
}
