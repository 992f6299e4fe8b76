import { fromByteArray } from "base64-js"
import { listProducts } from "app/db/products"
import { listSessionPage } from "app/db/session-list"
import { readSessions } from "app/db/sessions"
import { listTreatments } from "app/db/treatments"
import { printPage } from "app/platform/printer"
import { openShareSheet } from "app/platform/share-sheet"
import { byId } from "app/rules/collections"
import { dayOf } from "app/rules/days"
import { checkRecordSize } from "app/rules/full-record"
import { LIMITS } from "app/rules/limits"
import { shrinkTo } from "app/rules/photos"
import { refuseIf } from "app/rules/problem"
import type { Photo, SessionFilter } from "app/rules/records"
import type { Diary } from "app/services/diary"
import { type Job, paced } from "app/services/job"
import { decodeStoredPhoto } from "app/services/photo-import"
import { freshName } from "app/services/sharing"
import { asWholeDiaryJob } from "app/services/turns"
import { type RecordOptions, recordPage } from "./record-page"

/** Sharp on paper at a third of the page's width. */
const PRINTED_SIDE = 900

async function pictureOf({ fileName }: Photo): Promise<string | null> {
  const image = await decodeStoredPhoto(fileName)
  if (!image) return null
  const jpeg = await image.toJpeg(shrinkTo(image, PRINTED_SIDE)).finally(image.release)
  return `data:image/jpeg;base64,${fromByteArray(jpeg)}`
}

/** Makes a full record of the sessions that a filter lists, and offers it. */
export async function shareRecord(
  { db }: Diary,
  filter: SessionFilter,
  options: Pick<RecordOptions, "withNotes" | "withPhotos">,
  job: Job,
): Promise<void> {
  const content = await db.read(async (sql) => {
    const found = await listSessionPage(sql, filter, LIMITS.sessionsInRecord + 1)
    refuseIf(found.length ? checkRecordSize(found, options.withPhotos) : { code: "recordGone" })
    return {
      sessions: (
        await readSessions(
          sql,
          found.map(({ id }) => id),
        )
      ).reverse(),
      touchUpIds: new Set(found.filter(({ isTouchUp }) => isTouchUp).map(({ id }) => id)),
      treatments: byId(await listTreatments(sql)),
      products: byId(await listProducts(sql)),
    }
  })

  const photos = options.withPhotos ? content.sessions.flatMap((session) => session.photos) : []
  const pictures = new Map<string, string>()
  const step = paced(job, photos.length)
  const file = await asWholeDiaryJob(async () => {
    for (const [index, photo] of photos.entries()) {
      await step(index)
      const picture = await pictureOf(photo)
      if (picture) pictures.set(photo.id, picture)
    }
    const { place, search, year } = filter
    const today = dayOf(Date.now())
    const page = recordPage({ ...content, ...options, place, search, year, pictures, today })
    return printPage(page, freshName("record"))
  })
  await step(photos.length)
  await openShareSheet(file, "pdf")
}
