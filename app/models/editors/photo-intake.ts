import { makeAutoObservable, observableRef, runInAction, when } from "mobx"
import type { Arrival } from "app/db/arrivals"
import { describeError, describeProblem } from "app/i18n/describe"
import { whileAwake } from "app/platform/awake"
import type { PhotoSource } from "app/platform/photo-picker"
import { unique } from "app/rules/collections"
import {
  type DraftPhoto,
  type PhotoDestination,
  type PhotoTarget,
  type SessionTarget,
  targetKey,
} from "app/rules/editor/drafts"
import { LIMITS } from "app/rules/limits"
import { SESSION_IS_FULL } from "app/rules/photos/photos"
import { Refusal } from "app/rules/problem"
import type { Diary } from "app/services/diary"
import { dropArrivals, noteArrivals, pickPhotos, readTarget } from "app/services/photo-arrivals"
import { importPhoto } from "app/services/photo-import"
import { releasePhotos } from "app/services/photo-sweep"
import { addPhotos, isDouble } from "app/services/session-photos"
import { fileNamesOf } from "app/services/session-store"
import { inTurn } from "app/services/turns"

export interface PhotoReceiver {
  /** How many photos the target holds. */
  count(target: PhotoTarget): Promise<number>
  /** False where they are not on disk yet, and their images must stay for a rescue. */
  receive(photos: DraftPhoto[], target: PhotoTarget): Promise<boolean | void>
  /** Runs before photos can arrive, and when none is on its way any more. */
  sync?(): Promise<void>
}

const limit = LIMITS.photosInSession

/** Every photo comes in through one of these: an editor's own, or the one for saved sessions. */
export class PhotoIntake {
  /** Waiting, or being imported. */
  queue: Arrival[] = []
  /** What became of the others, since the last choice. */
  tally = { done: 0, added: 0, doubles: 0, leftOut: 0 }
  /** Why each refused file was refused. */
  refusals: string[] = []
  /** Why the queue has stopped. Its images stay until the user tries again or leaves them out. */
  failure: string | null = null
  denied: PhotoSource | null = null
  /** iOS closes its picker well before it hands the photos over. */
  private collecting = 0
  private running = false

  constructor(
    private readonly diary: Diary,
    private readonly receiver: PhotoReceiver,
  ) {
    makeAutoObservable<PhotoIntake, "diary" | "receiver">(this, {
      diary: false,
      receiver: false,
      queue: observableRef,
    })
  }

  get busy(): boolean {
    return this.collecting > 0 || this.running
  }

  get messages(): string[] {
    const { leftOut: count } = this.tally
    return unique([
      ...this.refusals,
      ...(count ? [describeProblem({ code: "photosLeftOut", values: { count, limit } })] : []),
    ])
  }

  /** Drops what was said about the last choice. */
  forget(): void {
    if (this.busy || this.failure) return
    Object.assign(this, {
      denied: null,
      refusals: [],
      tally: { done: 0, added: 0, doubles: 0, leftOut: 0 },
    })
  }

  async room(target: PhotoTarget): Promise<number> {
    const count = await this.receiver.count(target)
    return Math.max(0, limit - count - this.queuedFor(target).length)
  }

  pick(source: PhotoSource, destination: PhotoDestination): Promise<void> {
    if (this.collecting) return Promise.resolve()
    return this.collect(async () => {
      const room = await this.room(destination)
      if (!room) throw new Refusal(SESSION_IS_FULL)
      const picked = await pickPhotos(this.diary, source, room, destination)
      if (picked === "denied") runInAction(() => (this.denied = source))
      return picked === "denied" ? [] : picked
    })
  }

  /** Images that the app holds already: a shot, or old photos. */
  add(arrivals: Arrival[]): Promise<void> {
    return this.collect(() => noteArrivals(this.diary, arrivals).then(() => arrivals))
  }

  /** Takes on arrivals that are noted, and tries again after a failure. */
  resume(arrivals: Arrival[] = []): void {
    Object.assign(this, { queue: [...this.queue, ...arrivals], failure: null })
    if (this.running || !this.queue.length) return
    this.running = true
    void whileAwake(() => this.drain())
  }

  /** What has been added stays. */
  async cancel(): Promise<void> {
    const { queue } = this
    Object.assign(this, { queue: [], failure: null })
    await when(() => !this.running)
    await dropArrivals(this.diary, queue)
    await this.receiver.sync?.()
  }

  private queuedFor(target: PhotoTarget): Arrival[] {
    return this.queue.filter(({ destination }) => targetKey(destination) === targetKey(target))
  }

  private async collect(gather: () => Promise<Arrival[]>): Promise<void> {
    this.forget()
    this.collecting += 1
    try {
      await this.receiver.sync?.()
      this.resume(await gather())
    } catch (error) {
      this.refuse(error)
    }
    runInAction(() => (this.collecting -= 1))
    void this.receiver.sync?.()
  }

  private async drain(): Promise<void> {
    try {
      while (this.queue.length) await this.takeIn(this.nextBatch())
    } catch (error) {
      runInAction(() => (this.failure = this.queue.length ? describeError(error) : null))
    }
    runInAction(() => (this.running = false))
    void this.receiver.sync?.()
  }

  /** A day of old photos is stored whole. Any other goes ahead of them, and by itself. */
  private nextBatch(): Arrival[] {
    const urgent = this.queue.find(({ destination }) => !destination.skipsDouble)
    if (urgent) return [urgent]
    const [{ image: first, destination }] = this.queue
    return this.queuedFor(destination).filter(
      ({ image }) => image.taken?.localDate === first.taken?.localDate,
    )
  }

  private async takeIn(batch: Arrival[]): Promise<void> {
    const { destination } = batch[0]
    const room = limit - (await this.receiver.count(destination))
    if (room <= 0) {
      const rest = this.queuedFor(destination)
      await dropArrivals(this.diary, rest)
      return this.finish(rest, { leftOut: rest.length })
    }
    const arrivals = batch.slice(0, room)
    const [photos, doubles]: DraftPhoto[][] = [[], []]
    try {
      for (const arrival of arrivals) {
        const photo = await inTurn(() => importPhoto(this.diary, arrival)).catch((error) =>
          this.unlessFailure(error),
        )
        if (photo)
          (destination.skipsDouble && (await isDouble(this.diary, photo, photos))
            ? doubles
            : photos
          ).push(photo)
        if (!this.queue.includes(arrival)) return
      }
      const outcome = photos.length
        ? await this.receiver
            .receive(photos, destination)
            .catch((error) => this.unlessFailure(error))
        : null
      if (outcome !== false) await dropArrivals(this.diary, arrivals)
      this.finish(arrivals, {
        added: outcome === null ? 0 : photos.length,
        doubles: doubles.length,
      })
      // The editor lets go of what it could not write.
      if (outcome === false) photos.length = 0
    } finally {
      await releasePhotos(this.diary, fileNamesOf({ photos: [...photos, ...doubles] }))
    }
  }

  /** A refusal costs one file. Any other error, such as a full disk, stops the queue. */
  private unlessFailure(error: unknown): null {
    if (!(error instanceof Refusal)) throw error
    this.refuse(error)
    return null
  }

  private refuse(error: unknown): void {
    this.refusals.push(describeError(error))
  }

  private finish(arrivals: Arrival[], { added = 0, doubles = 0, leftOut = 0 }): void {
    const { tally } = this
    this.queue = this.queue.filter((arrival) => !arrivals.includes(arrival))
    this.tally = {
      done: tally.done + arrivals.length,
      added: tally.added + added,
      doubles: tally.doubles + doubles,
      leftOut: tally.leftOut + leftOut,
    }
  }
}

const diaryIntakes = new WeakMap<Diary, PhotoIntake>()

/** The one for saved sessions. It outlasts every screen. */
export function diaryIntake(diary: Diary): PhotoIntake {
  const intake =
    diaryIntakes.get(diary) ??
    new PhotoIntake(diary, {
      count: async (target) => (await readTarget(diary, target))?.photos.length ?? 0,
      receive: (photos, target) => addPhotos(diary, target as SessionTarget, photos),
    })
  diaryIntakes.set(diary, intake)
  return intake
}
