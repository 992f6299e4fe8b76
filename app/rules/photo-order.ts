import { compareText, unique } from "./collections"
import type { DraftPhoto } from "./drafts"
import { type Day, type Photo, VIEWS } from "./records"

/** By date, then as they were added. A draft's undated photos take its date. */
export function inPhotoOrder<Picture extends DraftPhoto>(
  photos: Picture[],
  draftDate: Day = "",
): Picture[] {
  return [...photos].sort((a, b) => compareText(a.localDate ?? draftDate, b.localDate ?? draftDate))
}

/** The earliest Before and the latest After of one view, or the nearest thing to that. */
export function defaultPair<Picture extends Photo>(photos: Picture[]): Picture[] | null {
  const ordered = inPhotoOrder(photos)
  const latestFirst = [...ordered].reverse()
  type Test = (first: Picture, second: Picture) => boolean
  const tagged: Test = (first, second) => first.tag === "before" && second.tag === "after"
  const alike: Test = (first, second) => first.view === second.view
  const wishes: Test[] = [
    (first, second) => tagged(first, second) && alike(first, second),
    (first, second) => first.view !== null && alike(first, second),
    tagged,
    () => true,
  ]
  for (const wish of wishes) {
    for (const first of ordered) {
      const second = latestFirst.find(
        (other) => other !== first && other.localDate >= first.localDate && wish(first, other),
      )
      if (second) return [first, second]
    }
  }
  return null
}

/** Puts a photo in one place of a pair. One that would run it backwards takes the other. */
export function withChoice<Picture extends Photo>(
  pair: Picture[],
  slot: number,
  photo: Picture,
): Picture[] {
  const other = pair[1 - slot]
  if (other.id === photo.id) return inPhotoOrder([pair[1], pair[0]])
  const fits = slot ? photo.localDate >= other.localDate : photo.localDate <= other.localDate
  return pair.map((kept, index) => ((index === slot) === fits ? photo : kept))
}

/** The app's own views first, then the user's. */
export function inViewOrder(views: string[]): string[] {
  return unique([...VIEWS.filter((view) => views.includes(view)), ...[...views].sort()])
}

/** The first photo of each view. Where none has a view, those of the first day and tag. */
export function photosToMatch<Picture extends Photo>(photos: Picture[]): Picture[] {
  const ordered = inPhotoOrder(photos)
  const viewed = ordered.filter(
    (photo) => photo.view && ordered.find(({ view }) => view === photo.view) === photo,
  )
  if (viewed.length) return viewed
  return ordered.filter(
    ({ tag, localDate }) => tag === ordered[0].tag && localDate === ordered[0].localDate,
  )
}
