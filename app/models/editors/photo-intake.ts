import { makeAutoObservable, runInAction } from "mobx"
import type { Arrival } from "app/db/arrivals"
import { describeError, describeProblem } from "app/i18n/describe"
import type { PhotoSource } from "app/platform/photo-picker"
import type { DraftPhoto, PhotoDestination, PhotoPlace } from "app/rules/drafts"
import { LIMITS } from "app/rules/limits"
import { checkPhotoCount, type PickedImage } from "app/rules/photos"
import { refuseIf } from "app/rules/problem"
import type { PhotoTag } from "app/rules/records"
import type { Diary } from "app/services/diary"
import {
  deliverPhoto,
  dropArrival,
  expectImages,
  pickPhotos,
  readDestination,
  takeIn,
} from "app/services/photo-arrivals"

interface Receiver {
  place: PhotoPlace
  count(): Promise<number>
  receive(photo: DraftPhoto): Promise<void>
  /** Runs before photos can arrive, and when none is on its way any more. */
  sync?(): Promise<void>
}

const limit = LIMITS.photosInSession

/** Picks photos and imports them in the background, for the editors and the saved session. */
export class PhotoIntake {
  done = 0
  total = 0
  denied: PhotoSource | null = null
  messages: string[] = []
  /** iOS closes its picker well before it hands the photos over. */
  picking = false

  constructor(
    private readonly diary: Diary,
    private readonly receiver: Receiver,
    public tag: PhotoTag,
  ) {
    makeAutoObservable<PhotoIntake, "diary" | "receiver">(this, { diary: false, receiver: false })
  }

  get waiting(): number {
    return this.total - this.done
  }

  get busy(): boolean {
    return this.picking || this.waiting > 0
  }

  setTag(tag: PhotoTag): void {
    this.tag = tag
  }

  /** Drops what was said about the last choice. */
  forget(): void {
    Object.assign(this, { denied: null, messages: [] })
  }

  async room(): Promise<number> {
    return Math.max(0, limit - (await this.receiver.count()) - this.waiting)
  }

  add(source: PhotoSource): Promise<void> {
    if (this.picking) return Promise.resolve()
    this.forget()
    return this.admit(null, async (destination, room) => {
      const picked = await pickPhotos(this.diary, source, room, destination)
      if (picked === "denied") runInAction(() => (this.denied = source))
      return picked === "denied" ? [] : picked
    })
  }

  addShot(image: PickedImage, view: string | null): Promise<void> {
    return this.admit(view, (destination) => expectImages(this.diary, [image], destination))
  }

  private async admit(
    view: string | null,
    collect: (destination: PhotoDestination, room: number) => Promise<Arrival[]>,
  ): Promise<void> {
    const { tag, receiver } = this
    this.picking = true
    try {
      const room = await this.room()
      refuseIf(checkPhotoCount(limit - room + 1))
      await receiver.sync?.()
      const arrivals = await collect({ ...receiver.place, tag, view }, room)
      void this.importAll(arrivals, await this.room())
    } catch (error) {
      this.say(describeError(error))
    } finally {
      runInAction(() => (this.picking = false))
      void receiver.sync?.()
    }
  }

  /** A file that is refused leaves its place to the next one. */
  private async importAll(arrivals: Arrival[], room: number): Promise<void> {
    const spare = arrivals.splice(room)
    this.total += arrivals.length
    for (const arrival of arrivals) {
      try {
        await takeIn(this.diary, arrival, this.receiver.receive)
      } catch (error) {
        this.say(describeError(error))
        const next = spare.splice(0, 1)
        arrivals.push(...next)
        runInAction(() => (this.total += next.length))
      }
      if (arrival === arrivals.at(-1)) await this.leaveOut(spare.splice(0))
      runInAction(() => {
        this.done += 1
        if (!this.waiting) this.done = this.total = 0
      })
    }
    await this.leaveOut(spare)
    void this.receiver.sync?.()
  }

  private async leaveOut(arrivals: Arrival[]): Promise<void> {
    if (!arrivals.length) return
    this.say(describeProblem({ code: "photosLeftOut", values: { count: arrivals.length, limit } }))
    for (const arrival of arrivals) await dropArrival(this.diary, arrival)
  }

  private say(message: string): void {
    if (!this.messages.includes(message)) this.messages.push(message)
  }
}

/** Adds photos straight to a saved session or a stored draft, each in a transaction of its own. */
export function storedIntake(
  diary: Diary,
  place: PhotoPlace,
  tag: PhotoTag = "after",
): PhotoIntake {
  const receiver: Receiver = {
    place,
    count: async () => (await readDestination(diary, place))?.photos.length ?? 0,
    receive: (photo) => deliverPhoto(diary, place, photo),
  }
  return new PhotoIntake(diary, receiver, tag)
}
