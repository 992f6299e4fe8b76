export type Side = "left" | "right"

interface OutlineFacts {
  name: string
  /** The person's side that lies on the viewer's left, and on the viewer's right. */
  sides: [Side | null, Side | null]
  /** Where Mirror puts a twin, for a view that shows one side. */
  opposite?: string
  /** No part of the figure is this far from an anchor. This and the rest are in the box's units. */
  farthestNamed: number
  /** What a saved map shows if it can: left, top, right, bottom. */
  whole: [number, number, number, number]
  /** A crop holds it. A cheek or a thigh alone is a blank field with a line in it. */
  landmark: [number, number]
}

/** Each outline's drawing, anchors and areas are under the same key in assets/outlines. */
const FACTS = {
  "face-front": {
    name: "Face front",
    sides: ["right", "left"],
    farthestNamed: 70,
    whole: [80, 24, 520, 640],
    landmark: [300, 424],
  },
  "face-left": {
    name: "Face left",
    sides: [null, "left"],
    opposite: "face-right",
    farthestNamed: 105,
    whole: [34, 24, 566, 640],
    landmark: [108, 424],
  },
  "face-right": {
    name: "Face right",
    sides: ["right", null],
    opposite: "face-left",
    farthestNamed: 105,
    whole: [34, 24, 566, 640],
    landmark: [492, 424],
  },
  "head-top": {
    name: "Top of head",
    sides: ["left", "right"],
    farthestNamed: 105,
    whole: [24, 34, 576, 774],
    landmark: [300, 574],
  },
  "body-front": {
    name: "Body front",
    sides: ["right", "left"],
    farthestNamed: 45,
    whole: [100, 12, 500, 788],
    landmark: [300, 376],
  },
  "body-back": {
    name: "Body back",
    sides: ["left", "right"],
    farthestNamed: 45,
    whole: [100, 12, 500, 788],
    landmark: [300, 376],
  },
} satisfies Record<string, OutlineFacts>

export type Outline = keyof typeof FACTS
export const OUTLINES = Object.keys(FACTS) as [Outline, ...Outline[]]

export const factsOf = (outline: Outline): OutlineFacts => FACTS[outline]
export const outlineName = (outline: Outline): string => FACTS[outline].name

/** A view of both sides is its own. */
export const oppositeOf = (outline: Outline): Outline =>
  (factsOf(outline).opposite as Outline | undefined) ?? outline
