import { type Arrival, deleteArrival, insertArrivals, listArrivals } from "app/db/arrivals"
import { putDraft, readDraft } from "app/db/drafts"
import { readSession } from "app/db/sessions"
import { newId } from "app/platform/ids"
import {
  discardImage,
  imageSurvives,
  type PhotoSource,
  pickImages,
  takeStrandedImages,
} from "app/platform/photo-picker"
import { readPreference, writePreference } from "app/platform/preferences"
import type { DraftPhoto, PhotoDestination, PhotoDraft, PhotoPlace } from "app/rules/drafts"
import { checkPhotoCount, type PickedImage, withPhoto } from "app/rules/photos"
import { Refusal, refuseIf } from "app/rules/problem"
import type { Day } from "app/rules/records"
import type { Diary } from "./diary"
import { importPhoto } from "./photo-import"
import { releasePhotos } from "./photo-sweep"
import { addLatePhoto } from "./session-photos"
import { inTurn } from "./turns"

const ignore = () => undefined

/** Notes where each image belongs. Without the note, only a rescue is lost. */
export async function expectImages(
  { db }: Diary,
  images: PickedImage[],
  destination: PhotoDestination,
): Promise<Arrival[]> {
  const arrivals = images.map((image) => ({ id: newId(), image, destination }))
  if (arrivals.length) await db.writeQuietly((sql) => insertArrivals(sql, arrivals)).catch(ignore)
  return arrivals
}

export async function pickPhotos(
  diary: Diary,
  source: PhotoSource,
  room: number,
  destination: PhotoDestination,
): Promise<Arrival[] | "denied"> {
  await writePreference("photoDestination", destination)
  try {
    const picked = await pickImages(source, room)
    return picked === "denied" ? picked : await expectImages(diary, picked, destination)
  } finally {
    await writePreference("photoDestination", null).catch(ignore)
  }
}

export async function dropArrival({ db }: Diary, { id, image }: Arrival): Promise<void> {
  await db
    .writeQuietly((sql) => deleteArrival(sql, id))
    .then(() => discardImage(image))
    // The next start finishes this.
    .catch(ignore)
}

/** The picker's copy goes only once the photo is safe, or the user has been told why not. */
export function takeIn(
  diary: Diary,
  arrival: Arrival,
  receive: (photo: DraftPhoto) => Promise<void>,
): Promise<void> {
  return inTurn(() =>
    importPhoto(diary, arrival)
      .then(receive)
      .finally(() => dropArrival(diary, arrival)),
  )
}

/** What a destination holds now. Null once it is gone. */
export function readDestination(
  { db }: Diary,
  destination: PhotoPlace,
): Promise<{ day: Day; photos: DraftPhoto[] } | null> {
  return db.read(async (sql) => {
    if ("sessionId" in destination) {
      const session = await readSession(sql, destination.sessionId)
      return session && { day: session.localDate, photos: session.photos }
    }
    const draft = await readDraft<PhotoDraft>(sql, destination.draftKey)
    return draft && { day: draft.fields.date, photos: draft.photos }
  })
}

/** Into a saved session, or a draft that no editor has open. */
export async function deliverPhoto(
  diary: Diary,
  destination: PhotoPlace,
  photo: DraftPhoto,
): Promise<void> {
  if ("sessionId" in destination) return addLatePhoto(diary, destination.sessionId, photo)
  try {
    await diary.db.write(async (sql) => {
      const draft = await readDraft<PhotoDraft>(sql, destination.draftKey)
      if (!draft) throw new Refusal({ code: "recordGone" })
      refuseIf(checkPhotoCount(draft.photos.length + 1))
      await putDraft(sql, withPhoto(draft, photo, Date.now()), draft)
    })
  } finally {
    await releasePhotos(diary, [photo.fileName])
  }
}

/** The images of a picker that was open when the app ended, as Android ends it behind a camera. */
async function expectStrandedImages(diary: Diary): Promise<void> {
  const destination = await readPreference("photoDestination")
  if (!destination) return
  const known = (await diary.db.read(listArrivals)).map(({ image }) => image.uri)
  const stranded = (await takeStrandedImages()).filter(({ uri }) => !known.includes(uri))
  await expectImages(diary, stranded, { ...destination, view: destination.view ?? null })
  await writePreference("photoDestination", null)
}

/** Finishes the last run's imports. Gives, for each photo that was lost, its record's day. */
export async function rescuePhotos(diary: Diary): Promise<Day[]> {
  await expectStrandedImages(diary)
  const lost: Day[] = []
  for (const arrival of await diary.db.read(listArrivals)) {
    const { id, image, destination } = arrival
    const record = await readDestination(diary, destination)
    const isOwed = record && !record.photos.some((photo) => photo.id === id)
    if (isOwed && imageSurvives(image)) {
      const deliver = (photo: DraftPhoto) => deliverPhoto(diary, destination, photo)
      await takeIn(diary, arrival, deliver).catch(() => lost.push(record.day))
      continue
    }
    if (isOwed) lost.push(record.day)
    await dropArrival(diary, arrival)
  }
  return lost
}
