import { computed, computedStruct, makeObservable } from "mobx"
import type { Sql } from "app/db/database"
import { readDraft } from "app/db/drafts"
import type { Standing } from "app/db/session-neighbours"
import { readSession } from "app/db/sessions"
import { readSketch } from "app/db/sketches"
import { listTreatments } from "app/db/treatments"
import { deviceLocale } from "app/i18n/format"
import {
  type EarlierSessions,
  type EditorCatalogue,
  readEarlierSessions,
  standingOf,
} from "app/models/queries/editor-context"
import { newId } from "app/platform/ids"
import { countIncludes } from "app/rules/counts"
import { dayOf } from "app/rules/days"
import { draftTotals } from "app/rules/draft-maps"
import {
  draftKey,
  type DraftLine,
  type DraftMap,
  type SessionDraft,
  type SessionFields,
} from "app/rules/drafts"
import type { MapTotal } from "app/rules/map-totals"
import { type FieldProblems, Refusal } from "app/rules/problem"
import type { Day, Product, ProductUnit, Session } from "app/rules/records"
import {
  blankSessionDraft,
  conversionOfSketch,
  dateOnOffer,
  draftOfSession,
  repeatOfSession,
  sessionFieldProblems,
  withLatePhotos,
} from "app/rules/session-drafts"
import {
  blankLine,
  editLine,
  isUntouched,
  lineProblems,
  overdrawnProducts,
  releaseCopies,
  sameKey,
  shownLines,
} from "app/rules/usage-lines"
import type { Diary } from "app/services/diary"
import { draftTools } from "app/services/draft-tools"
import { deleteSession, saveSession } from "app/services/sessions"
import { MapEditor } from "./map-editor"
import { PhotoDraftKeeper } from "./photo-draft-keeper"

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

export class SessionEditor extends PhotoDraftKeeper<SessionDraft> {
  readonly map: MapEditor

  private constructor(
    diary: Diary,
    draft: SessionDraft,
    resumed: boolean,
    readonly stored: Session | null,
    /** Read with the draft, so that nothing appears under a thumb just after the form has. */
    readonly earlierAtFirst: EarlierSessions,
  ) {
    super(diary, draft, resumed, draft.isNew ? "before" : "after")
    this.map = new MapEditor(draft.maps, (maps) => this.update({ maps }))
    // Each stays the same while only the notes change, so that typing redraws none of them.
    makeObservable<SessionEditor, "maps">(this, {
      maps: computed,
      totals: computed,
      lines: computedStruct,
      standing: computedStruct,
      dateOnOffer: computed,
    })
  }

  static open(diary: Diary, start: SessionStart): Promise<SessionEditor> {
    return diary.db.read(async (sql) => {
      const stored = start.id ? await readSession(sql, start.id) : null
      if (start.id && !stored) throw new Refusal({ code: "recordGone" })
      const kept = await readDraft<SessionDraft>(sql, draftKey({ kind: "session", id: start.id }))
      const draft =
        kept ?? (stored ? draftOfSession(stored, draftTools()) : await firstDraft(sql, start))
      const earlier = await readEarlierSessions(sql, standingOf(draft, stored))
      return new SessionEditor(diary, withLatePhotos(draft, stored), !!kept, stored, earlier)
    })
  }

  private get maps(): DraftMap[] {
    return this.draft.maps
  }

  get totals(): MapTotal[] {
    return draftTotals(this.maps, deviceLocale().decimalMark)
  }

  get lines(): DraftLine[] {
    return shownLines(this.draft, this.totals, deviceLocale().decimalMark)
  }

  get standing(): Standing | null {
    return standingOf(this.draft, this.stored)
  }

  get dateOnOffer(): Day | null {
    return dateOnOffer(this.draft)
  }

  /** What saving would surely take below zero. Until it is answered, a count may spare a product. */
  overdrawn({ products, counts }: EditorCatalogue, alreadyCounted = true): Product[] {
    const { createdAt = Infinity, countAnswers = [], usages = [] } = this.stored ?? {}
    const session = { localDate: this.date, createdAt, countAnswers }
    return overdrawnProducts(this.lines, usages, products, deviceLocale().decimalMark).filter(
      ({ id }) =>
        !(
          countIncludes(
            counts.find(({ productId }) => productId === id),
            session,
          ) ?? alreadyCounted
        ),
    )
  }

  problemsOf(fields: SessionFields): FieldProblems<SessionFields> {
    return sessionFieldProblems(fields, dayOf(Date.now()), this.stored)
  }

  linesAreValid(products: Map<string, Product>): boolean {
    return this.lines.every((line) => {
      const problems = lineProblems(
        line,
        products.get(line.productId ?? ""),
        deviceLocale().decimalMark,
      )
      return isUntouched(line) || !Object.values(problems).some(Boolean)
    })
  }

  addLine(): void {
    const released = releaseCopies(this.draft, this.totals)
    this.update({ ...released, lines: [...this.lines, blankLine(newId())] })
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

  save(alreadyCounted?: boolean): Promise<Session> {
    return this.endWithPhotos(() => saveSession(this.diary, this.draft, alreadyCounted))
  }

  delete(alreadyCounted?: boolean): Promise<void> {
    return this.end(() => deleteSession(this.diary, this.draft.id, alreadyCounted))
  }
}
