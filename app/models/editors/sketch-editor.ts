import { readDraft } from "app/db/drafts"
import type { Standing } from "app/db/session-neighbours"
import { readSession } from "app/db/sessions"
import { readSketch } from "app/db/sketches"
import { standingOf } from "app/models/queries/editor-context"
import { draftKey, type SketchDraft, type SketchFields } from "app/rules/editor/drafts"
import { draftOfSketch, newSketchDraft, sketchFieldProblems } from "app/rules/editor/sketch-drafts"
import type { FieldProblems } from "app/rules/problem"
import type { Day } from "app/rules/records"
import type { Diary } from "app/services/diary"
import { draftTools } from "app/services/draft-tools"
import { deleteSketch, saveSketch } from "app/services/sketches"
import { DraftKeeper } from "./draft-keeper"
import { MapEditor } from "./map-editor"

/** A sketch to edit, or what a new one starts from. A stored draft comes before any of it. */
export interface SketchStart {
  id?: string
  plannedDate?: Day
  treatmentId?: string
  /** A session or a sketch. */
  baseId?: string
}

export class SketchEditor extends DraftKeeper<SketchDraft> {
  readonly map = new MapEditor(this.draft, (state) => this.update(state))

  get standing(): Standing | null {
    return standingOf(this.draft, null)
  }

  static open(diary: Diary, { id, baseId, ...fields }: SketchStart): Promise<SketchEditor> {
    return diary.db.read(async (sql) => {
      const kept = await readDraft<SketchDraft>(sql, draftKey({ kind: "sketch", id }))
      if (kept) return new SketchEditor(diary, kept, true)
      const stored = id && (await readSketch(sql, id))
      const base = baseId
        ? ((await readSession(sql, baseId)) ?? (await readSketch(sql, baseId)))
        : null
      const draft = stored
        ? draftOfSketch(stored, draftTools())
        : newSketchDraft(base, fields, draftTools())
      return new SketchEditor(diary, draft, false)
    })
  }

  problemsOf(fields: SketchFields): FieldProblems<SketchFields> {
    return sketchFieldProblems(fields)
  }

  save(): Promise<void> {
    return this.end(() => saveSketch(this.diary, this.draft))
  }

  delete(): Promise<void> {
    return this.end(() => deleteSketch(this.diary, this.draft.id))
  }
}
