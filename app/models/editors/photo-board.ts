import { makeAutoObservable, observableRef } from "mobx"
import { daysBetween } from "app/rules/days"
import { OUTLINE_BOX } from "app/rules/map/map-geometry"
import type { Size } from "app/rules/photos/photos"
import type { Framing, Photo } from "app/rules/records"
import {
  type Bar,
  changedBar,
  firstBar,
  framedPhoto,
  framingOf,
  sharedFrame,
  UNFRAMED,
} from "app/rules/share/share-layout"

export const NUDGES = ["left", "right", "up", "down", "larger", "smaller"] as const
export type Nudge = (typeof NUDGES)[number]

const STEP = 0.03
const GROWTH = 1.1

/** One photo or a pair, with their framing and covers, as they will be shared. */
export class PhotoBoard {
  isCovered = false
  private framings: Record<string, Framing> = {}
  private bars: Record<string, Bar> = {}

  constructor(
    /** A pair's slot can be empty. */
    public slots: (Photo | null)[],
    /** A photo's framing is kept, so that Share and Compare agree. */
    private readonly keepFraming: (id: string, framing: Framing) => void,
  ) {
    makeAutoObservable<PhotoBoard, "framings" | "bars" | "keepFraming">(this, {
      slots: observableRef,
      framings: observableRef,
      bars: observableRef,
      keepFraming: false,
    })
  }

  get isPair(): boolean {
    return this.slots.length > 1
  }

  /** In the shared image's pixels. */
  get frame(): Size {
    const photos = this.slots.flatMap((photo) => photo ?? [])
    return sharedFrame(photos.length ? photos : [OUTLINE_BOX])
  }

  get arranged(): ({ photo: Photo; framing: Framing; bar?: Bar } | null)[] {
    return this.slots.map((photo) => {
      if (!photo) return null
      const framing = (this.isPair && (this.framings[photo.id] ?? photo.framing)) || UNFRAMED
      const bar =
        this.bars[photo.id] ?? firstBar(framedPhoto(photo, framing, this.frame), this.frame)
      return { photo, framing, bar: this.isCovered ? bar : undefined }
    })
  }

  /** Negative for a pair that runs backwards. */
  get daysBetween(): number | undefined {
    const [first, second] = this.slots
    return first && second ? daysBetween(first.localDate, second.localDate) : undefined
  }

  show(slots: PhotoBoard["slots"]): void {
    this.slots = slots
  }

  /** Takes in photos whose import has ended meanwhile. What is shown stays. */
  fillGaps(offered: PhotoBoard["slots"]): void {
    offered.forEach((photo, slot) => {
      if (photo && !this.slots[slot] && !this.slots.some((shown) => shown?.id === photo.id))
        this.put(slot, photo)
    })
  }

  /** The other never moves. */
  put(slot: number, photo: Photo): void {
    this.slots = this.slots.map((kept, index) => (index === slot ? photo : kept))
  }

  cover(isCovered: boolean): void {
    this.isCovered = isCovered
  }

  setBar(slot: number, bar: Bar): void {
    this.bars = { ...this.bars, [this.slots[slot]!.id]: bar }
  }

  setFraming(slot: number, wanted: Framing): void {
    const { photo, bar } = this.arranged[slot]!
    const framing = framingOf(framedPhoto(photo, wanted, this.frame), this.frame)
    // A bar stays on what it covers.
    if (bar) this.setBar(slot, bar)
    this.framings = { ...this.framings, [photo.id]: framing }
    this.keepFraming(photo.id, framing)
  }

  /** What fingers do, one step at a time. */
  nudge(slot: number, part: "photo" | "bar", nudge: Nudge): void {
    const { framing, bar } = this.arranged[slot]!
    const sign = (less: Nudge, more: Nudge) => Number(nudge === more) - Number(nudge === less)
    const [x, y] = [sign("left", "right"), sign("up", "down")].map(
      (way) => (way * STEP) / framing.zoom,
    )
    const factor = GROWTH ** sign("smaller", "larger")
    if (part === "bar" && bar)
      this.setBar(
        slot,
        changedBar({ ...bar, width: bar.width * factor, height: bar.height * factor }, { x, y }),
      )
    else this.setFraming(slot, { zoom: framing.zoom * factor, x: framing.x - x, y: framing.y - y })
  }
}
