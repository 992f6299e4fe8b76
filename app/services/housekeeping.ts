import { readDraft } from "app/db/drafts"
import { takeStrandedImages } from "app/platform/photo-picker"
import { readPreference, writePreference } from "app/platform/preferences"
import { sweepScratch } from "app/platform/scratch"
import type { SessionDraft } from "app/rules/drafts"
import { withPhoto } from "app/rules/session-drafts"
import type { Diary } from "./diary"
import { keepDraft } from "./drafts"
import { importPhoto } from "./photo-import"
import { releasePhotos } from "./photo-sweep"
import { addLatePhoto } from "./sessions"

/** Takes in the photos that arrived after Android had closed the app behind its camera. */
async function rescueStrandedPhotos(diary: Diary): Promise<void> {
  const destination = await readPreference("photoDestination")
  if (!destination) return
  for (const image of await takeStrandedImages()) {
    const photo = await importPhoto(diary, image, destination.tag)
    if ("sessionId" in destination) {
      await addLatePhoto(diary, destination.sessionId, photo)
      continue
    }
    const draft = await diary.db.read((sql) => readDraft<SessionDraft>(sql, destination.draftKey))
    if (draft) await keepDraft(diary, withPhoto(draft, photo, Date.now()))
    await releasePhotos(diary, [photo.fileName])
  }
  await writePreference("photoDestination", null)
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
