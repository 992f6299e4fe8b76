import { compareText, unique } from "app/rules/collections"
import { type DiaryPhoto, type Photo, type PhotoTag, VIEWS } from "app/rules/records"

export const TAG_ORDER: PhotoTag[] = ["before", "other", "after"]

/** By date, then tag, then capture time, then as they were added. */
export function inPhotoOrder<Picture extends Photo>(photos: Picture[]): Picture[] {
  return [...photos].sort(
    (a, b) =>
      compareText(a.localDate, b.localDate) ||
      TAG_ORDER.indexOf(a.tag) - TAG_ORDER.indexOf(b.tag) ||
      a.takenAt - b.takenAt,
  )
}

/** A slot can be empty. */
export type Pair = [DiaryPhoto | null, DiaryPhoto | null]

/** A session's earliest Before, or else Other, and its latest After, of one view where they can be. */
export function sessionPair(photos: DiaryPhoto[], view: string | null | undefined): Pair | null {
  const ordered = inPhotoOrder(photos).filter((photo) => !view || photo.view === view)
  const [befores, others, afters] = TAG_ORDER.map((tag) =>
    ordered.filter((photo) => photo.tag === tag),
  )
  const pairs = [...befores, ...others].flatMap((first) =>
    afters.map((second): Pair => [first, second]).reverse(),
  )
  return pairs.find(([first, second]) => first!.view === second!.view) ?? pairs[0] ?? null
}

/** The app's own views first, then the user's. */
export function inViewOrder(views: string[]): string[] {
  return unique([...VIEWS.filter((view) => views.includes(view)), ...[...views].sort()])
}
