import { listDrafts } from "app/db/drafts"
import { FollowUpEditor } from "app/models/editors/follow-up-editor"
import { diaryIntake } from "app/models/editors/photo-intake"
import { SessionEditor } from "app/models/editors/session-editor"
import { draftKey, targetKey } from "app/rules/editor/drafts"
import type { Day } from "app/rules/records"
import type { Diary } from "app/services/diary"
import { tidyAfterStart } from "app/services/housekeeping"

/**
 * Goes on with the imports that the last run left. It waits for those of drafts, so that no second
 * editor opens one meanwhile. Gives the record's day of each photo that was lost.
 */
export async function finishLastRun(diary: Diary): Promise<Day[]> {
  const { owed, lost } = await tidyAfterStart(diary)
  const keys = owed.map(({ destination }) => targetKey(destination))
  for (const draft of owed.length ? await diary.db.read(listDrafts) : []) {
    if (!keys.includes(draftKey(draft))) continue
    const id = draft.isNew ? undefined : draft.id
    const editor = await (draft.kind === "followUp"
      ? FollowUpEditor.open(diary, { id, sessionId: draft.sessionId })
      : SessionEditor.open(diary, { id }))
    await editor.close()
  }
  diaryIntake(diary).resume(owed.filter(({ destination }) => "sessionId" in destination))
  return lost
}
