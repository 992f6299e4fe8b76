import paths from "assets/outlines/paths.json"
import { t } from "app/i18n/i18n"
import { readableView, rectanglePath, visiblePart } from "app/rules/map/map-framing"
import { inBoxUnits, OUTLINE_BOX } from "app/rules/map/map-geometry"
import { keyOf, type MapKey } from "app/rules/map/map-key"
import { layOutMap, type Shade } from "app/rules/map/map-layout"
import { factsOf, type Outline, outlineName } from "app/rules/map/outlines"
import type { Spot, TreatmentMap } from "app/rules/records"
import { Markup, markup } from "./markup"
import { own } from "./record-table"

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

const GREYS = [0.14, 0.36, 0.25, 0.47, 0.58]
/** Areas of one technique share a grey. */
const greyOf = (tone: number) => (tone < 0 ? 0.07 : GREYS[tone % GREYS.length])

function greyKey(shades: Shade[], { techniques }: MapKey): Markup[] {
  return techniques.flatMap((technique, index) =>
    shades.some(({ tone }) => tone === index)
      ? markup`<p class="key"><svg viewBox="0 0 1 1"><rect width="1" height="1" opacity="${greyOf(index)}"/></svg>${own(technique)}</p>`
      : [],
  )
}

const sideWords = (outline: Outline) =>
  factsOf(outline).sides.map((side) => side && t(`record.${side}`))

/** A place's name is rough, so a follow-up's spot is drawn. */
export function spotMap({ outline, ...at }: Spot): Markup {
  const { x, y } = inBoxUnits(at)
  const [left, right] = sideWords(outline)
  return markup`<figure class="map spot"><figcaption><span>${left}</span><span>${right}</span></figcaption>
<svg viewBox="0 0 600 800" role="img" aria-label="${outlineName(outline)}"><use href="#${outline}"/><circle cx="${x}" cy="${y}" r="14" stroke="#fff" stroke-width="5"/></svg></figure>`
}

/** A map in black and white, with its marks numbered. */
export function numberedMap({ baseOutline: outline, points }: TreatmentMap): Markup {
  const isWide = points.length > MANY_POINTS
  const room = isWide
    ? { width: WIDE, height: 900 }
    : { width: USUAL_WIDTH, height: (USUAL_WIDTH * 4) / 3 }
  const view = readableView({ outline, points }, room)
  const { frame, placement } = view
  const mapKey = keyOf(points)
  const { markers, shades } = layOutMap(
    { outline, points, mapKey, numbered: true },
    view,
    ".",
    Infinity,
  )
  const round = (value: number) => value.toFixed(1)

  const dots = markers.map(({ x, y, label }) => {
    return markup`${label && markup`<path d="M${round(x)} ${round(y)}L${round(label.x)} ${round(label.y)}" stroke="#000"/>`}<circle cx="${round(x)}" cy="${round(y)}" r="3"/>`
  })
  const tags = markers.map(({ label, point }, index) => {
    if (!label) return null
    const { x, y, width, height, onPoint } = label
    const [ground, ink] = onPoint && !point.area ? ["#000", "#fff"] : ["#fff", "#000"]
    return markup`<rect x="${round(x - width / 2)}" y="${round(y - height / 2)}" width="${width}" height="${height}" rx="${point.area ? 2 : height / 2}" fill="${ground}" stroke="${ink}"/><text x="${round(x)}" y="${round(y + 4.5)}" fill="${ink}">${index + 1}</text>`
  })

  const [left, right] = sideWords(outline)
  const areas = shades.map(
    ({ path, tone }) => markup`<path d="${path}" opacity="${greyOf(tone)}"/>`,
  )
  const locator =
    view.isCropped &&
    markup`<svg class="locator" viewBox="0 0 600 800"><use href="#${outline}"/><path d="${rectanglePath(visiblePart(placement, frame))}" fill="none" stroke="#000" stroke-width="12"/></svg>`
  return markup`<figure class="${isWide ? "wide" : ""}" style="width:${frame.width * PRINT_SCALE}px">
<figcaption><span>${left}</span><b>${outlineName(outline)}</b>${locator}<span>${right}</span></figcaption>
<svg viewBox="0 0 ${frame.width} ${frame.height}" role="img" aria-label="${outlineName(outline)}">
<g transform="translate(${round(placement.left)} ${round(placement.top)}) scale(${placement.width / OUTLINE_BOX.width})"><use href="#${outline}"/>${areas}</g>
${dots}${tags}</svg>${greyKey(shades, mapKey)}</figure>`
}
