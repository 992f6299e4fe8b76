import { fromByteArray } from "base64-js"
import { printPage } from "app/platform/printer"
import { discardScratchFile, type ScratchFile } from "app/platform/scratch"
import { openShareSheet } from "app/platform/share-sheet"
import { dayOf } from "app/rules/days"
import { MEGABYTE } from "app/rules/limits"
import { shrinkTo } from "app/rules/photos/photos"
import { Refusal } from "app/rules/problem"
import type { Photo, SessionFilter } from "app/rules/records"
import type { RecordOptions } from "app/rules/share/full-record"
import type { Diary } from "app/services/diary"
import { type Job, paced, unlessCancelled } from "app/services/job"
import { decodeStoredPhoto } from "app/services/photo-import"
import { freshName } from "app/services/sharing"
import { asWholeDiaryJob } from "app/services/turns"
import { withDeadline } from "app/utils/deadline"
import { readRecordContent } from "./record-content"
import { recordPage } from "./record-page"

/** Sharp on paper at a third of the page's width. */
const PRINTED_SIDE = 900
/** Android's web view drops a page of about 15 MB, and base64 adds a third to each photo. */
const PAGE_BYTES = 14 * MEGABYTE
const PICTURES_BYTES = 8 * MEGABYTE
/** Android can collect its printer's web view, which then never answers. Each try waits longer. */
const PRINT_WAITS_MS = [15_000, 45_000, 90_000]

async function pictureOf({ fileName }: Photo, bytes: number): Promise<string | null> {
  const image = await decodeStoredPhoto(fileName)
  if (!image) return null
  try {
    for (let side = PRINTED_SIDE; ; side *= 0.8) {
      const jpeg = await image.toJpeg(shrinkTo(image, side))
      if (jpeg.length <= bytes) return `data:image/jpeg;base64,${fromByteArray(jpeg)}`
    }
  } finally {
    image.release()
  }
}

async function print(page: string, job: Job): Promise<ScratchFile> {
  if (new TextEncoder().encode(page).length > PAGE_BYTES)
    throw new Refusal({ code: "recordNotPrinted" })
  const silence = new Refusal({ code: "printerSilent" })
  const tries: Promise<ScratchFile>[] = []
  let file: ScratchFile | undefined
  try {
    for (const wait of PRINT_WAITS_MS) {
      tries.push(printPage(page, freshName("record")))
      const answer = withDeadline(Promise.race(tries), wait, silence)
      file = await unlessCancelled(job, answer).catch((error) =>
        error === silence ? undefined : Promise.reject(error),
      )
      if (file) return file
    }
    throw silence
  } finally {
    for (const printing of tries) {
      printing
        .then((late) => (late === file ? undefined : discardScratchFile(late)))
        .catch(() => undefined)
    }
  }
}

/** Makes a full record of the sessions that a filter lists, and offers it. */
export async function shareRecord(
  { db }: Diary,
  filter: SessionFilter,
  options: RecordOptions,
  job: Job,
): Promise<void> {
  const content = await db.read((sql) => readRecordContent(sql, filter, options))
  const photos = options.withPhotos ? content.sessions.flatMap((session) => session.photos) : []
  const step = paced(job, photos.length)
  const file = await asWholeDiaryJob(async () => {
    for (const [index, photo] of photos.entries()) {
      await step(index)
      const picture = await pictureOf(photo, PICTURES_BYTES / photos.length)
      if (picture) content.pictures.set(photo.id, picture)
    }
    const page = recordPage(content, dayOf(Date.now()))
    await step(photos.length)
    return print(page, job)
  })
  await openShareSheet(file, "pdf")
}
