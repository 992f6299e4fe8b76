import { deleteArrivals } from "app/db/arrivals"
import type { Sql } from "app/db/database"
import { putFact } from "app/db/facts"
import { listPhotosOn, readPhotos } from "app/db/photos"
import { readSession, readSessions } from "app/db/sessions"
import { listTreatments } from "app/db/treatments"
import { photoFileSize, readPhotoFile } from "app/platform/photo-files"
import { groupBy, unique } from "app/rules/collections"
import { dayOf } from "app/rules/days"
import type { DraftPhoto, SessionTarget } from "app/rules/editor/drafts"
import { blankSessionDraft, sessionPhotos, toSession } from "app/rules/editor/session-drafts"
import { settledPhoto } from "app/rules/photos/photo-dates"
import {
  changedPhoto,
  checkPhotoCount,
  checkPhotoDay,
  type PhotoChange,
} from "app/rules/photos/photos"
import { Refusal, refuseIf } from "app/rules/problem"
import type { Photo, Session } from "app/rules/records"
import type { Diary } from "./diary"
import { draftTools } from "./draft-tools"
import { releasePhotos } from "./photo-sweep"
import { changeSession, storeSession } from "./session-store"
import { dropSharedFiles } from "./sharing"
import { ensureTreatment } from "./treatments"

/** One transaction, which also makes the session where the target says so. */
export function addPhotos(
  { db }: Diary,
  { sessionId, makes }: SessionTarget,
  photos: DraftPhoto[],
): Promise<void> {
  return db.write(async (sql) => {
    const [stored, now] = [await readSession(sql, sessionId), Date.now()]
    if (stored) {
      const all = sessionPhotos({ photos, photoEdits: {} }, stored, stored)
      refuseIf(checkPhotoCount(all.length))
      await storeSession(sql, { ...stored, photos: all, updatedAt: now }, stored)
    } else {
      const treatmentId = makes && (await ensureTreatment(sql, makes))
      if (!(await listTreatments(sql)).some(({ id }) => id === treatmentId))
        throw new Refusal({ code: "recordGone" })
      const blank = blankSessionDraft(sessionId, now)
      const draft = {
        ...blank,
        photos,
        fields: { ...blank.fields, ...makes, treatmentId: treatmentId! },
      }
      await storeSession(sql, toSession(draft, { stored, products: [], now }, draftTools()), null)
    }
    await deleteArrivals(sql, photos)
  })
}

/** Whether its file equals that of a saved photo of its date, or of one of these. */
export async function isDouble({ db }: Diary, photo: Photo, unsaved: Photo[]): Promise<boolean> {
  const size = await photoFileSize(photo.fileName)
  for (const { fileName } of [
    ...(await db.read((sql) => listPhotosOn(sql, photo.localDate))),
    ...unsaved,
  ]) {
    if ((await photoFileSize(fileName)) !== size) continue
    const [own, other] = [await readPhotoFile(photo.fileName), await readPhotoFile(fileName)]
    if (own?.every((byte, index) => byte === other?.[index])) return true
  }
  return false
}

/** A saved photo, and where it stands. */
interface Slot {
  sessionId: string
  index: number
  photo: Photo
}

async function readSlots(sql: Sql, ids: string[]): Promise<(Slot & { session: Session })[]> {
  const sessionIds = unique((await readPhotos(sql, ids)).map(({ sessionId }) => sessionId))
  return (await readSessions(sql, sessionIds)).flatMap((session) =>
    session.photos.flatMap((photo, index) =>
      ids.includes(photo.id) ? { session, sessionId: session.id, index, photo } : [],
    ),
  )
}

async function replaceSlots(sql: Sql, old: Slot[], fresh: Slot[]): Promise<void> {
  for (const [id, own] of groupBy(old, (slot) => slot.sessionId)) {
    await changeSession(sql, id, ({ photos }) => ({
      photos: photos.filter((_, index) => !own.some((slot) => slot.index === index)),
    }))
  }
  for (const [id, own] of groupBy(fresh, (slot) => slot.sessionId)) {
    await changeSession(sql, id, (session) => {
      const photos = [...session.photos]
      for (const { index, photo } of own) photos.splice(index, 0, photo)
      refuseIf(checkPhotoCount(photos.length))
      return { photos }
    })
  }
}

export type SavedPhotoChange = (PhotoChange & { moveTo?: string }) | null

export interface PhotoUndo {
  undo(): Promise<void>
  /** Call when Undo is no longer on offer. Removed photos' files go then. */
  end(): Promise<void>
}

/** Changes saved photos, moves them to the session `moveTo`, or with null removes them. */
export async function changeSavedPhotos(
  diary: Diary,
  ids: string[],
  change: SavedPhotoChange,
): Promise<PhotoUndo> {
  const { moveTo, ...details } = change ?? {}
  refuseIf(details.localDate ? checkPhotoDay(details.localDate, dayOf(Date.now())) : undefined)
  const before = await diary.db.write(async (sql) => {
    const slots = await readSlots(sql, ids)
    const target = moveTo ? await readSession(sql, moveTo) : null
    if (moveTo && !target) throw new Refusal({ code: "recordGone" })
    const changed = slots.map(({ session, index, photo }): Slot => {
      const home = target ?? session
      const moves = home.id !== session.id
      const wanted = { ...changedPhoto(photo, details), tagIsGuess: moves }
      return {
        sessionId: home.id,
        index: moves ? Infinity : index,
        photo: settledPhoto(wanted, { ...home, formerDate: session.localDate }),
      }
    })
    await replaceSlots(sql, slots, change ? changed : [])
    if (!change) for (const { photo } of slots) diary.heldPhotos.add(photo.fileName)
    return slots
  })
  return {
    undo: () => diary.db.write(async (sql) => replaceSlots(sql, await readSlots(sql, ids), before)),
    async end() {
      if (!change)
        await Promise.all([
          releasePhotos(
            diary,
            before.map(({ photo }) => photo.fileName),
          ),
          dropSharedFiles(),
        ])
    },
  }
}

export function keepComparedPair({ db }: Diary, ids: string[]): Promise<void> {
  return db.write((sql) => putFact(sql, "comparedPair", ids))
}
