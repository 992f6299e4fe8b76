import paths from "assets/outlines/paths.json"
import { t } from "app/i18n/i18n"
import { framedPlacement, frameFor } from "app/rules/map-framing"
import { OUTLINE_BOX, toScreen } from "app/rules/map-geometry"
import { placeLabels } from "app/rules/map-labels"
import { SIDES_IN_VIEW } from "app/rules/places"
import type { Outline, TreatmentMap } from "app/rules/records"
import { Markup, markup } from "./markup"

/** Each outline once, in greys, for every map on the page to use. */
export function outlineDefinitions(outlines: Outline[]): Markup {
  const drawn = (outline: Outline) =>
    paths[outline].map(
      ({ d, fill, strokeWidth }) =>
        markup`<path d="${d}" fill="${fill === "none" ? fill : "#fff"}" stroke-width="${strokeWidth * 0.6}"/>`,
    )
  return markup`<svg width="0" height="0" style="position:absolute"><defs>${outlines.map(
    (outline) =>
      markup`<g id="${outline}" stroke="#777" stroke-linejoin="round">${drawn(outline)}</g>`,
  )}</defs></svg>`
}

/** Markers are laid out at a screen's size, and print a little smaller. */
const PRINT_SCALE = 0.8
const USUAL_WIDTH = 340
const WIDE = 780
/** Past this many points a map takes the page's width, and its table follows it. */
const MANY_POINTS = 40

/** A map in black and white, framed to its numbered points. */
export function numberedMap({ baseOutline: outline, points }: TreatmentMap): Markup {
  const isWide = points.length > MANY_POINTS
  const frame = frameFor({ outline, points }, isWide ? WIDE : USUAL_WIDTH, isWide ? 900 : undefined)
  const placement = framedPlacement({ outline, points }, frame)
  const wishes = points.map((point, index) => ({
    ...toScreen(point, placement),
    text: String(index + 1),
  }))
  const labels = placeLabels(wishes, frame, Infinity)
  const round = (value: number) => value.toFixed(1)

  const dots = wishes.map(({ x, y }, index) => {
    const label = labels[index]
    return markup`${label && markup`<path d="M${round(x)} ${round(y)}L${round(label.x)} ${round(label.y)}" stroke="#000"/>`}<circle cx="${round(x)}" cy="${round(y)}" r="3"/>`
  })
  const tags = labels.map((label, index) => {
    if (!label) return null
    const { x, y, width, height, onPoint } = label
    const [ground, ink] = onPoint ? ["#000", "#fff"] : ["#fff", "#000"]
    return markup`<rect x="${round(x - width / 2)}" y="${round(y - height / 2)}" width="${width}" height="${height}" rx="${height / 2}" fill="${ground}" stroke="${ink}"/><text x="${round(x)}" y="${round(y + 4.5)}" fill="${ink}">${index + 1}</text>`
  })

  const [left, right] = SIDES_IN_VIEW[outline].map((side) => side && t(`record.${side}`))
  return markup`<figure class="${isWide ? "wide" : ""}" style="width:${frame.width * PRINT_SCALE}px">
<figcaption><span>${left}</span><b>${t(`outline.${outline}`)}</b><span>${right}</span></figcaption>
<svg viewBox="0 0 ${frame.width} ${frame.height}" role="img" aria-label="${t(`outline.${outline}`)}">
<use href="#${outline}" transform="translate(${round(placement.left)} ${round(placement.top)}) scale(${placement.width / OUTLINE_BOX.width})"/>
${dots}${tags}</svg></figure>`
}
