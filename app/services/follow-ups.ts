import { deleteDraft } from "app/db/drafts"
import { draftKey, type FollowUpDraft } from "app/rules/editor/drafts"
import { withFollowUp } from "app/rules/editor/follow-ups"
import type { Diary } from "./diary"
import { releasePhotos } from "./photo-sweep"
import { changeSession, fileNamesOf } from "./session-store"
import { dropSharedFiles } from "./sharing"

/** One transaction: the follow-up, its photos and its draft's end. */
export async function saveFollowUp(diary: Diary, draft: FollowUpDraft): Promise<void> {
  await diary.db.write(async (sql) => {
    await changeSession(sql, draft.sessionId, (stored, now) => withFollowUp(stored, draft, now))
    await deleteDraft(sql, draftKey(draft))
  })
  await releasePhotos(diary, fileNamesOf(draft))
}

/** Photos that came with it stay in the session. */
export async function deleteFollowUp({ db }: Diary, sessionId: string, id: string): Promise<void> {
  await db.write(async (sql) => {
    await changeSession(sql, sessionId, ({ followUps }) => ({
      followUps: followUps.filter((followUp) => followUp.id !== id),
    }))
    await deleteDraft(sql, draftKey({ kind: "followUp", sessionId, id }))
  })
  await dropSharedFiles()
}
