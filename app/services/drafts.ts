import { deleteDraft, putDraft } from "app/db/drafts"
import { type Draft, draftKey } from "app/rules/editor/drafts"
import type { Diary } from "./diary"
import { releasePhotos } from "./photo-sweep"

export function keepDraft({ db }: Diary, draft: Draft, last?: Draft): Promise<void> {
  return db.writeQuietly((sql) => putDraft(sql, draft, last))
}

/** Leaves the record that was being edited as it was. */
export async function discardDraft(diary: Diary, draft: Draft): Promise<void> {
  await diary.db.write((sql) => deleteDraft(sql, draftKey(draft)))
  await releasePhotos(diary)
}
