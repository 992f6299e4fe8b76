import { putDraft, readDraft } from "app/db/drafts"
import { putFact } from "app/db/facts"
import { dayOf } from "app/rules/days"
import { draftKey, type DraftPhoto, type SessionDraft } from "app/rules/drafts"
import {
  changedPhoto,
  checkPhotoCount,
  checkPhotoDay,
  datedPhoto,
  type PhotoChange,
} from "app/rules/photos"
import { refuseIf } from "app/rules/problem"
import type { DiaryPhoto } from "app/rules/records"
import type { Diary } from "./diary"
import { releasePhotos } from "./photo-sweep"
import { changeSession } from "./session-store"
import { dropSharedFiles } from "./sharing"

/** Without a capture time it is dated today, or with its session if it is tagged Before. */
export async function addLatePhoto(diary: Diary, id: string, photo: DraftPhoto): Promise<void> {
  try {
    await diary.db.write((sql) =>
      changeSession(sql, id, ({ photos, performedAt, localDate }, now) => {
        refuseIf(checkPhotoCount(photos.length + 1))
        const dated =
          photo.tag === "before"
            ? datedPhoto(photo, performedAt, localDate)
            : datedPhoto(photo, now)
        return { photos: [...photos, dated] }
      }),
    )
  } finally {
    await releasePhotos(diary, [photo.fileName])
  }
}

/** With null, removes the photo. An unsaved edit of its session follows, or saving would undo it. */
export async function changeSavedPhoto(
  diary: Diary,
  { id, sessionId }: Pick<DiaryPhoto, "id" | "sessionId">,
  change: PhotoChange | null,
): Promise<void> {
  refuseIf(change?.localDate ? checkPhotoDay(change.localDate, dayOf(Date.now())) : undefined)
  const changed = <Picture extends DraftPhoto>(photos: Picture[]) =>
    photos.flatMap((photo) => (photo.id !== id ? photo : change ? changedPhoto(photo, change) : []))
  await diary.db.write(async (sql) => {
    await changeSession(sql, sessionId, ({ photos }) => ({ photos: changed(photos) }))
    const draft = await readDraft<SessionDraft>(sql, draftKey({ kind: "session", id: sessionId }))
    if (draft) await putDraft(sql, { ...draft, photos: changed(draft.photos) }, draft)
  })
  if (!change) await Promise.all([releasePhotos(diary), dropSharedFiles()])
}

export function keepComparedPair({ db }: Diary, ids: string[]): Promise<void> {
  return db.write((sql) => putFact(sql, "comparedPair", ids))
}
