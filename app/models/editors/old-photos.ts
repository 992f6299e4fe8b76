import { action, makeAutoObservable, runInAction } from "mobx"
import { choosable } from "app/models/queries/catalogue"
import { readPhotoHomes } from "app/models/queries/photos"
import { newId } from "app/platform/ids"
import { discardImage, pickImages } from "app/platform/photo-picker"
import { checkTreatmentChoice } from "app/rules/calendar/treatment-form"
import { groupBy } from "app/rules/collections"
import { clockTimeOf, dayOf, instantOf, shiftDay } from "app/rules/days"
import type { TreatmentChoice } from "app/rules/editor/drafts"
import { LIMITS } from "app/rules/limits"
import {
  type DayChoice,
  latestUpTo,
  type OldPhotoWishes,
  planDays,
  type PlannedDay,
  type PlanSession,
} from "app/rules/photos/old-photos"
import { checkPhotoDay, type PickedImage } from "app/rules/photos/photos"
import { type Problem, Refusal, refuseIf } from "app/rules/problem"
import type { Day, Treatment } from "app/rules/records"
import { readCaptureTime } from "app/services/capture-time"
import type { Diary } from "app/services/diary"
import { paced } from "app/services/job"
import { arrivalsOf } from "app/services/photo-arrivals"
import { diaryIntake } from "./photo-intake"

/** "Add old photos", until it is confirmed. Nothing enters the diary before that. */
export class OldPhotos {
  images: PickedImage[] = []
  treatment: TreatmentChoice
  /** For those that have no date of their own. Null skips them. */
  givenDay: Day | null = null
  /** How far reading a choice's dates has come. */
  reading: { done: number; total: number } | null = null
  /** Of the last choice, past the limit. */
  leftOut = 0
  private choices: OldPhotoWishes["choices"] = {}
  private staying: OldPhotoWishes["staying"] = {}
  private isClosed = false

  private constructor(
    private readonly diary: Diary,
    readonly treatments: Map<string, Treatment>,
    private readonly saved: PlanSession[],
    treatmentId: string | null | undefined,
  ) {
    this.treatment = {
      treatmentId: treatmentId ?? choosable(treatments)[0]?.id ?? null,
      treatmentName: "",
    }
    makeAutoObservable<OldPhotos, "diary" | "saved">(
      this,
      { diary: false, treatments: false, saved: false },
      { deep: false },
    )
  }

  static async open(diary: Diary, treatmentId?: string | null): Promise<OldPhotos> {
    const { sessions, treatments } = await diary.db.read(readPhotoHomes)
    return new OldPhotos(diary, treatments, sessions, treatmentId)
  }

  get undated(): PickedImage[] {
    return this.images.filter(({ taken }) => !taken)
  }

  get givenDayProblem(): Problem | undefined {
    return this.givenDay === null ? undefined : checkPhotoDay(this.givenDay, dayOf(Date.now()))
  }

  get days(): PlannedDay[] {
    const {
      givenDay,
      choices,
      staying,
      treatment: { treatmentId },
    } = this
    const given = givenDay &&
      !this.givenDayProblem && { localDate: givenDay, takenAt: instantOf(givenDay) }
    const dated = this.images.flatMap((image) =>
      image.taken ? image : given ? { ...image, taken: given } : [],
    )
    const frequencyDays = this.treatments.get(treatmentId ?? "")?.frequencyDays ?? null
    return planDays(dated, this.saved, { treatmentId, frequencyDays, choices, staying })
  }

  /** The sessions of that day, and each treatment's last before it. */
  sessionsFor(day: Day): PlanSession[] {
    const planned = this.days.flatMap(({ session }) =>
      session?.isNew && session.localDate < day ? session : [],
    )
    const earlier = groupBy([...this.saved, ...planned], ({ treatmentId }) => `${treatmentId}`)
    return [
      ...this.saved.filter(({ localDate }) => localDate === day),
      ...[...earlier.values()].flatMap((own) => latestUpTo(shiftDay(day, -1), own) ?? []),
    ]
  }

  change(change: Partial<Pick<OldPhotos, "treatment" | "givenDay">>): void {
    Object.assign(this, change)
  }

  choose(day: Day, choice: DayChoice): void {
    this.choices = { ...this.choices, [day]: choice }
  }

  toggleStaying({ day, kept, room }: PlannedDay, uri: string): void {
    const uris = kept.map((image) => image.uri)
    const next = uris.includes(uri) ? uris.filter((other) => other !== uri) : [...uris, uri]
    if (next.length <= room) this.staying = { ...this.staying, [day]: next }
  }

  /** Reads only their dates, so the days are listed long before any photo is encoded. */
  async pick(): Promise<void> {
    const room = LIMITS.oldPhotos - this.images.length
    const picked = await pickImages("library", room)
    if (picked === "denied") throw new Refusal({ code: "libraryDenied" })
    const likeness = ({ name, bytes, taken }: PickedImage) => `${name} ${bytes} ${taken?.takenAt}`
    const known = new Set(this.images.map(likeness))
    const fresh: PickedImage[] = []
    const report = action((done: number, total: number) => (this.reading = { done, total }))
    const step = paced({ signal: new AbortController().signal, report }, picked.length)
    for (const [index, image] of picked.entries()) {
      await step(index)
      const dated = !this.isClosed &&
        index < room && { ...image, taken: await readCaptureTime(image) }
      if (dated && !known.has(likeness(dated))) fresh.push(dated)
      else discardImage(image)
    }
    runInAction(() =>
      Object.assign(this, {
        images: [...this.images, ...fresh],
        reading: null,
        leftOut: Math.max(0, picked.length - room),
      }),
    )
    if (this.isClosed) this.close()
  }

  /** Hands the plan to the diary's intake, which carries it out behind the screens. */
  async confirm(): Promise<void> {
    const days = this.days.filter(({ kept }) => kept.length)
    const needsName = days.some(({ session }) => !session!.treatmentId)
    refuseIf(this.givenDayProblem ?? (needsName ? checkTreatmentChoice(this.treatment) : undefined))
    const arrivals = [...groupBy(days, ({ session }) => session!.id).values()].flatMap((own) => {
      const [{ session, day, kept }] = own
      const { id, isNew, treatmentId, localDate: date } = session!
      const time = day === date ? clockTimeOf(kept[0].taken!.takenAt) : "12:00"
      const target = isNew
        ? { sessionId: newId(), makes: { ...this.treatment, treatmentId, date, time } }
        : { sessionId: id }
      return arrivalsOf(
        own.flatMap((one) => one.kept),
        { ...target, tag: "other", tagIsGuess: true, view: null, skipsDouble: true },
      )
    })
    const handedOver = new Set(arrivals.map(({ image }) => image.uri))
    this.images = this.images.filter(({ uri }) => !handedOver.has(uri))
    this.close()
    await diaryIntake(this.diary).add(arrivals)
  }

  /** Removes the picker's copies of whatever was not added. */
  close(): void {
    this.images.forEach(discardImage)
    Object.assign(this, { images: [], isClosed: true })
  }
}
