import { deleteDraft } from "app/db/drafts"
import { deleteSketchRow, insertSketches, readSketch, updateSketch } from "app/db/sketches"
import { draftKey, type SketchDraft } from "app/rules/editor/drafts"
import { toSketch } from "app/rules/editor/sketch-drafts"
import type { Diary } from "./diary"
import { draftTools } from "./draft-tools"

export function saveSketch({ db }: Diary, draft: SketchDraft): Promise<void> {
  return db.write(async (sql) => {
    const stored = await readSketch(sql, draft.id)
    const sketch = toSketch(draft, { stored, now: Date.now() }, draftTools())
    await (stored ? updateSketch(sql, sketch) : insertSketches(sql, [sketch]))
    await deleteDraft(sql, draftKey(draft))
  })
}

export function deleteSketch({ db }: Diary, id: string): Promise<void> {
  return db.write(async (sql) => {
    await deleteDraft(sql, draftKey({ kind: "sketch", id }))
    await deleteSketchRow(sql, id)
  })
}
