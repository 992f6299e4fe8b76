import { computed, makeObservable, when } from "mobx"
import type { Sql } from "app/db/database"
import { readDraft } from "app/db/drafts"
import { readSession } from "app/db/sessions"
import { readSketch } from "app/db/sketches"
import { listTreatments } from "app/db/treatments"
import { deviceLocale } from "app/i18n/format"
import { newId } from "app/platform/ids"
import { draftTotals } from "app/rules/draft-maps"
import { draftKey, type DraftLine, type DraftPhoto, type SessionDraft } from "app/rules/drafts"
import { type MapTotal } from "app/rules/map-totals"
import { Refusal } from "app/rules/problem"
import type { Day, Product, ProductUnit, Session } from "app/rules/records"
import {
  blankSessionDraft,
  conversionOfSketch,
  draftOfSession,
  repeatOfSession,
  withLatePhotos,
  withPhoto,
} from "app/rules/session-drafts"
import { blankLine, editLine, overdrawnProducts, sameKey, shownLines } from "app/rules/usage-lines"
import type { Diary } from "app/services/diary"
import { draftTools } from "app/services/draft-tools"
import { releasePhotos } from "app/services/photo-sweep"
import { deleteSession, saveSession } from "app/services/sessions"
import { DraftKeeper } from "./draft-keeper"
import { PhotoIntake } from "./photo-intake"

/** A session to edit, or what a new one starts from. A stored draft comes before any of it. */
export interface SessionStart {
  id?: string
  date?: Day
  treatmentId?: string
  repeatOf?: string
  sketchId?: string
}

async function firstDraft(sql: Sql, start: SessionStart): Promise<SessionDraft> {
  const [now, tools] = [Date.now(), draftTools()]
  const repeated = start.repeatOf && (await readSession(sql, start.repeatOf))
  if (repeated) return repeatOfSession(repeated, now, tools)
  const sketch = start.sketchId && (await readSketch(sql, start.sketchId))
  const draft = sketch
    ? conversionOfSketch(sketch, now, tools)
    : blankSessionDraft(newId(), now, start)
  const active = (await listTreatments(sql)).filter((treatment) => !treatment.archived)
  if (active.length === 1) draft.fields.treatmentId ??= active[0].id
  return draft
}

export class SessionEditor extends DraftKeeper<SessionDraft> {
  readonly intake: PhotoIntake

  private constructor(
    diary: Diary,
    draft: SessionDraft,
    resumed: boolean,
    readonly stored: Session | null,
  ) {
    super(diary, draft, resumed)
    makeObservable(this, { totals: computed, lines: computed })
    this.intake = new PhotoIntake(
      diary,
      {
        destination: { draftKey: draftKey(draft) },
        count: async () => this.draft.photos.length,
        receive: async (photo) => this.update(withPhoto(this.draft, photo, Date.now())),
        aroundPicker: (pick) => this.whilePinned(pick),
      },
      draft.isNew ? "before" : "after",
    )
  }

  static open(diary: Diary, start: SessionStart): Promise<SessionEditor> {
    return diary.db.read(async (sql) => {
      const stored = start.id ? await readSession(sql, start.id) : null
      if (start.id && !stored) throw new Refusal({ code: "recordGone" })
      const kept = await readDraft<SessionDraft>(sql, draftKey({ kind: "session", id: start.id }))
      const draft =
        kept ?? (stored ? draftOfSession(stored, draftTools()) : await firstDraft(sql, start))
      return new SessionEditor(diary, withLatePhotos(draft, stored), !!kept, stored)
    })
  }

  get totals(): MapTotal[] {
    return draftTotals(this.draft.maps, deviceLocale().decimalMark)
  }

  get lines(): DraftLine[] {
    return shownLines(this.draft, this.totals, deviceLocale().decimalMark)
  }

  override get busy(): boolean {
    return this.intake.busy
  }

  overdrawn(products: Map<string, Product>): Product[] {
    return overdrawnProducts(
      this.lines,
      this.stored?.usages ?? [],
      products,
      deviceLocale().decimalMark,
    )
  }

  addLine(): void {
    this.update({ lines: [...this.lines, blankLine(newId())] })
  }

  /** With null, removes the line. */
  changeLine(id: string, change: Partial<DraftLine> | null): void {
    this.update(editLine(this.draft, this.totals, id, change, draftTools()))
  }

  bringBackLine(total: ProductUnit): void {
    this.update({
      removedLines: this.draft.removedLines.filter((removed) => !sameKey(total)(removed)),
    })
  }

  changePhoto(id: string, change: Partial<DraftPhoto>): void {
    const changed = (photo: DraftPhoto) => (photo.id === id ? { ...photo, ...change } : photo)
    this.update({ photos: this.draft.photos.map(changed) })
  }

  async removePhoto({ id, fileName }: DraftPhoto): Promise<void> {
    this.update({ photos: this.draft.photos.filter((photo) => photo.id !== id) })
    await this.keep()
    await releasePhotos(this.diary, [fileName])
  }

  /** Waits for photos. If one of them then fails, the form stays, so that the user hears of it. */
  save(): Promise<Session> {
    const known = this.intake.messages.length
    return this.end(async () => {
      if (this.intake.messages.length > known) throw new Refusal({ code: "photoNotAdded" })
      return saveSession(this.diary, this.draft)
    })
  }

  delete(): Promise<void> {
    return this.end(() => deleteSession(this.diary, this.draft.id))
  }

  override async settle(): Promise<void> {
    await when(() => !this.busy)
    await super.settle()
  }

  override async close(): Promise<void> {
    await super.close()
    await releasePhotos(
      this.diary,
      this.draft.photos.map((photo) => photo.fileName),
    )
  }

  private async whilePinned<T>(pick: () => Promise<T>): Promise<T> {
    this.pinned = true
    await this.keep()
    return pick().finally(() => {
      this.pinned = false
      void this.keep()
    })
  }
}
