import { readDraft } from "app/db/drafts"
import { type PickedImage, takeStrandedImages } from "app/platform/photo-picker"
import { type PhotoDestination, readPreference, writePreference } from "app/platform/preferences"
import { sweepScratch } from "app/platform/scratch"
import type { SessionDraft } from "app/rules/drafts"
import { withPhoto } from "app/rules/session-drafts"
import type { Diary } from "./diary"
import { keepDraft } from "./drafts"
import { importPhoto } from "./photo-import"
import { releasePhotos } from "./photo-sweep"
import { addLatePhoto } from "./sessions"

async function rescue(
  diary: Diary,
  image: PickedImage,
  destination: PhotoDestination,
): Promise<void> {
  const photo = await importPhoto(diary, image, destination.tag)
  if ("sessionId" in destination) return addLatePhoto(diary, destination.sessionId, photo)
  const draft = await diary.db.read((sql) => readDraft<SessionDraft>(sql, destination.draftKey))
  if (draft) await keepDraft(diary, withPhoto(draft, photo, Date.now()))
  return releasePhotos(diary, [photo.fileName])
}

/** Takes in the photos that the app was closed on, as Android does behind its camera. */
async function rescueStrandedPhotos(diary: Diary): Promise<void> {
  const destination = await readPreference("photoDestination")
  if (!destination) return
  const failures: unknown[] = []
  for (const image of await takeStrandedImages()) {
    await rescue(diary, image, destination).catch((error) => failures.push(error))
  }
  await writePreference("photoDestination", null)
  if (failures.length) throw failures[0]
}

/** Finishes what the last run left undone. Rejects only if a stranded photo could not be kept. */
export async function tidyAfterStart(diary: Diary): Promise<void> {
  try {
    await rescueStrandedPhotos(diary)
  } finally {
    // A cache that cannot be swept now is swept at the next start.
    await sweepScratch().catch(() => undefined)
    void releasePhotos(diary)
  }
}
