import { type Arrival, deleteArrivals, insertArrivals, listArrivals } from "app/db/arrivals"
import { readDraft } from "app/db/drafts"
import { readSession } from "app/db/sessions"
import { newId } from "app/platform/ids"
import {
  discardImage,
  type PhotoSource,
  pickImages,
  preserveImage,
  reviveImage,
  takeStrandedImages,
} from "app/platform/photo-picker"
import { readPreference, writePreference } from "app/platform/preferences"
import { groupBy } from "app/rules/collections"
import {
  type PhotoDestination,
  type PhotoDraft,
  type PhotoTarget,
  targetKey,
} from "app/rules/editor/drafts"
import type { PickedImage } from "app/rules/photos/photos"
import type { Day, Photo } from "app/rules/records"
import type { Diary } from "./diary"

const ignore = () => undefined

export function arrivalsOf(images: PickedImage[], destination: PhotoDestination): Arrival[] {
  return images.map((image) => ({ id: newId(), image, destination }))
}

/** Notes where each image belongs. Without the note, only a rescue is lost. */
export async function noteArrivals({ db }: Diary, arrivals: Arrival[]): Promise<void> {
  if (arrivals.length) await db.writeQuietly((sql) => insertArrivals(sql, arrivals)).catch(ignore)
  for (const { image } of arrivals) preserveImage(image)
}

export async function pickPhotos(
  diary: Diary,
  source: PhotoSource,
  room: number,
  destination: PhotoDestination,
): Promise<Arrival[] | "denied"> {
  await writePreference("photoDestination", destination).catch(ignore)
  try {
    const picked = await pickImages(source, room)
    if (picked === "denied") return picked
    const arrivals = arrivalsOf(picked, destination)
    await noteArrivals(diary, arrivals)
    return arrivals
  } finally {
    await writePreference("photoDestination", null).catch(ignore)
  }
}

/** The picker's copy goes only once the photo is safe, or the user has been told why not. */
export async function dropArrivals({ db }: Diary, arrivals: Arrival[]): Promise<void> {
  if (!arrivals.length) return
  await db
    .writeQuietly((sql) => deleteArrivals(sql, arrivals))
    .then(() => arrivals.forEach(({ image }) => discardImage(image)))
    // The next start finishes this.
    .catch(ignore)
}

/** What a target holds now. Null once it is gone. */
export function readTarget(
  { db }: Diary,
  target: PhotoTarget,
): Promise<{ day: Day; photos: Photo[] } | null> {
  return db.read(async (sql) => {
    if ("sessionId" in target) {
      const session = await readSession(sql, target.sessionId)
      const day = session?.localDate ?? target.makes?.date
      return day ? { day, photos: session?.photos ?? [] } : null
    }
    const draft = await readDraft<PhotoDraft>(sql, target.draftKey)
    return draft && { day: draft.fields.date, photos: draft.photos }
  })
}

/** The images of a picker that was open when the app ended, as Android ends it behind a camera. */
export async function noteStrandedImages(diary: Diary): Promise<void> {
  const destination = await readPreference("photoDestination")
  if (!destination) return
  const known = (await diary.db.read(listArrivals)).map(({ image }) => image.uri)
  const stranded = (await takeStrandedImages()).filter(({ uri }) => !known.includes(uri))
  await noteArrivals(diary, arrivalsOf(stranded, destination))
  await writePreference("photoDestination", null)
}

/** The imports that were cut short, of all or of one draft, and the record's day of each lost one. */
export async function takeOwedArrivals(
  diary: Diary,
  draftKey?: string,
): Promise<{ owed: Arrival[]; lost: Day[] }> {
  const [owed, ended, lost]: [Arrival[], Arrival[], Day[]] = [[], [], []]
  const noted = await diary.db.read((sql) => listArrivals(sql, draftKey))
  for (const arrivals of groupBy(noted, ({ destination }) => targetKey(destination)).values()) {
    const record = await readTarget(diary, arrivals[0].destination)
    for (const arrival of arrivals) {
      const isOwed = record && !record.photos.some(({ id }) => id === arrival.id)
      const image = isOwed && (await reviveImage(arrival.image))
      if (image) owed.push({ ...arrival, image })
      else ended.push(arrival)
      if (isOwed && !image) lost.push(record.day)
    }
  }
  await dropArrivals(diary, ended)
  return { owed, lost }
}
