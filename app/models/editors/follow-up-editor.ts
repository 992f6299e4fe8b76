import { readDraft } from "app/db/drafts"
import { readSession } from "app/db/sessions"
import { newId } from "app/platform/ids"
import { dayOf } from "app/rules/days"
import { draftKey, type FollowUpDraft, type FollowUpFields } from "app/rules/editor/drafts"
import {
  checkFollowUpCount,
  draftOfFollowUp,
  followUpPhotos,
  followUpProblems,
  newFollowUpDraft,
} from "app/rules/editor/follow-ups"
import { type FieldProblems, Refusal, refuseIf } from "app/rules/problem"
import type { Day, Photo, Session, Spot } from "app/rules/records"
import type { Diary } from "app/services/diary"
import { deleteFollowUp, saveFollowUp } from "app/services/follow-ups"
import { PhotoDraftKeeper } from "./photo-draft-keeper"

/** A follow-up to edit, or what a new one starts from. A stored draft comes first. */
export interface FollowUpStart {
  sessionId: string
  id?: string
  date?: Day
  spot?: Spot
}

export class FollowUpEditor extends PhotoDraftKeeper<FollowUpDraft> {
  private constructor(
    diary: Diary,
    draft: FollowUpDraft,
    resumed: boolean,
    readonly session: Session,
  ) {
    super(diary, draft, resumed)
  }

  static open(diary: Diary, start: FollowUpStart): Promise<FollowUpEditor> {
    const { sessionId, id, date = dayOf(Date.now()), spot = null } = start
    return diary.db
      .read(async (sql) => {
        const session = await readSession(sql, sessionId)
        const stored = session?.followUps.find((followUp) => followUp.id === id)
        if (!session || (id && !stored)) throw new Refusal({ code: "recordGone" })
        const kept = await readDraft<FollowUpDraft>(
          sql,
          draftKey({ kind: "followUp", sessionId, id }),
        )
        if (!kept && !stored) refuseIf(checkFollowUpCount(session.followUps.length + 1))
        const draft =
          kept ??
          (stored
            ? draftOfFollowUp(stored, sessionId)
            : newFollowUpDraft(newId(), session, { date, spot }))
        return new FollowUpEditor(diary, draft, !!kept, session)
      })
      .then((editor) => editor.withOwedPhotos())
  }

  protected settlePhotos(): Photo[] {
    return followUpPhotos(this.draft, this.session)
  }

  protected sessionFacts() {
    return { localDate: this.session.localDate, otherPhotos: this.session.photos.length }
  }

  problemsOf(fields: FollowUpFields): FieldProblems<FollowUpFields> {
    return followUpProblems({ ...this.draft, fields }, this.session, dayOf(Date.now()))
  }

  save(): Promise<void> {
    return this.endWithPhotos(() => saveFollowUp(this.diary, this.draft))
  }

  delete(): Promise<void> {
    return this.end(() => deleteFollowUp(this.diary, this.draft.sessionId, this.draft.id))
  }
}
