import {
  computed,
  computedStruct,
  makeObservable,
  observableRef,
  reaction,
  runInAction,
} from "mobx"
import type { Sql } from "app/db/database"
import { readDraft } from "app/db/drafts"
import type { Standing } from "app/db/session-neighbours"
import { readSession } from "app/db/sessions"
import { readSketch } from "app/db/sketches"
import { listTreatments } from "app/db/treatments"
import {
  readSessionContext,
  type SessionContext,
  standingOf,
} from "app/models/queries/editor-context"
import { newId } from "app/platform/ids"
import { checkClockTime, checkDay, dayOf } from "app/rules/days"
import {
  draftKey,
  type SessionDraft,
  type SessionFields,
  type TreatmentChoice,
} from "app/rules/editor/drafts"
import {
  blankSessionDraft,
  conversionOfSketch,
  type DateOffer,
  dateOnOffer,
  draftOfSession,
  repeatOfSession,
  sessionFieldProblems,
  sessionPhotos,
} from "app/rules/editor/session-drafts"
import { canTouchUp } from "app/rules/editor/touch-ups"
import { type FieldProblems, Refusal } from "app/rules/problem"
import type { Day, Photo, Session, SessionSummary, SessionTime } from "app/rules/records"
import { toSessionTime } from "app/rules/sessions/session-time"
import type { CountAnswers } from "app/rules/shelf/counts"
import type { Diary } from "app/services/diary"
import { draftTools } from "app/services/draft-tools"
import { deleteSession, saveSession } from "app/services/sessions"
import { coalesce } from "app/utils/coalesce"
import { reuse } from "app/utils/reuse"
import { MapEditor } from "./map-editor"
import { PhotoDraftKeeper } from "./photo-draft-keeper"
import { UsageEditor } from "./usage-editor"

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
  readonly map = new MapEditor(this.draft, (state) => this.update(state))
  readonly usage = new UsageEditor(this)

  private constructor(
    diary: Diary,
    draft: SessionDraft,
    resumed: boolean,
    public context: SessionContext,
  ) {
    super(diary, draft, resumed)
    makeObservable(this, {
      context: observableRef,
      time: computedStruct,
      standing: computedStruct,
      isTouchUp: computed,
      endsLink: computed,
      freedTouchUps: computedStruct,
      dateOnOffer: computedStruct,
    })
    reaction(() => this.standing, this.refresh)
  }

  static open(diary: Diary, start: SessionStart): Promise<SessionEditor> {
    return diary.db
      .read(async (sql) => {
        const stored = start.id ? await readSession(sql, start.id) : null
        if (start.id && !stored) throw new Refusal({ code: "recordGone" })
        const kept = await readDraft<SessionDraft>(sql, draftKey({ kind: "session", id: start.id }))
        const draft =
          kept ?? (stored ? draftOfSession(stored, draftTools()) : await firstDraft(sql, start))
        // Read with the draft, so that nothing appears under a thumb just after the form has.
        return new SessionEditor(diary, draft, !!kept, await readSessionContext(sql, draft))
      })
      .then((editor) => editor.withOwedPhotos())
  }

  protected settlePhotos(): Photo[] {
    const { stored } = this.context
    return sessionPhotos(
      this.rest,
      stored,
      this.time ?? stored ?? toSessionTime(dayOf(Date.now()), "12:00"),
    )
  }

  protected sessionFacts() {
    return { localDate: this.fields.date, otherPhotos: 0 }
  }

  /** Reads the context again. If that fails the last one stays, and Save checks everything afresh. */
  readonly refresh = coalesce(async () => {
    const fresh = await this.diary.db
      .read((sql) => readSessionContext(sql, this.draft))
      .catch(() => this.context)
    runInAction(() => (this.context = reuse(this.context, fresh)))
  })

  /** Null while the date or time is half typed. */
  get time(): SessionTime | null {
    const { date, time } = this.fields
    return checkDay(date) || checkClockTime(time)
      ? null
      : toSessionTime(date, time, this.context.stored ?? undefined)
  }

  get standing(): Standing | null {
    return standingOf(this.draft, this.context.stored)
  }

  get isTouchUp(): boolean {
    return this.fields.touchUpOf === this.context.lastTime?.session.id
  }

  /** Whether a change of treatment or date has made a touch-up a full session. */
  get endsLink(): boolean {
    return !!this.fields.touchUpOf && !!this.time && !this.isTouchUp
  }

  /** Its own touch-ups that saving would make full sessions. */
  get freedTouchUps(): SessionSummary[] {
    const { treatmentId, date: localDate, touchUpOf } = this.fields
    const self = {
      id: this.id,
      treatmentId,
      localDate,
      touchUpOf: this.isTouchUp ? touchUpOf : null,
    }
    return this.context.touchUps.filter((touchUp) => !canTouchUp(self, touchUp))
  }

  get dateOnOffer(): DateOffer | null {
    return dateOnOffer(this.draft, this.context.plannedDate, dayOf(Date.now()))
  }

  async repeat(sessionId: string): Promise<void> {
    const session = await this.diary.db.read((sql) => readSession(sql, sessionId))
    if (!session) return
    this.setFields({ treatmentId: session.treatmentId, treatmentName: "" })
    this.usage.startFrom(session)
  }

  /** A copy that was just made goes with the treatment that it came from. */
  chooseTreatment(choice: TreatmentChoice): void {
    if (choice.treatmentId !== this.fields.treatmentId && this.usage.undoStep?.kind === "copied")
      this.usage.undo()
    this.setFields(choice)
  }

  setTouchUp(on: boolean): void {
    this.setFields({ touchUpOf: (on && this.context.lastTime?.session.id) || null })
  }

  problemsOf(fields: SessionFields): FieldProblems<SessionFields> {
    return sessionFieldProblems(fields, dayOf(Date.now()), this.context.stored)
  }

  save(): Promise<Session> {
    return this.endWithPhotos(() => saveSession(this.diary, this.draft))
  }

  delete(answers?: CountAnswers): Promise<void> {
    return this.end(() => deleteSession(this.diary, this.id, answers))
  }
}
