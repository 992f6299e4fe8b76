import { makeAutoObservable, runInAction } from "mobx"
import { readSession } from "app/db/sessions"
import { describeError, describeProblem } from "app/i18n/describe"
import type { PhotoSource, PickedImage } from "app/platform/photo-picker"
import type { DraftPhoto } from "app/rules/drafts"
import { LIMITS } from "app/rules/limits"
import { refuseIf } from "app/rules/problem"
import type { PhotoTag } from "app/rules/records"
import { checkPhotoCount } from "app/rules/session-drafts"
import type { Diary } from "app/services/diary"
import { importPhoto, pickPhotos } from "app/services/photo-import"
import { addLatePhoto } from "app/services/sessions"

interface Receiver {
  destination: { draftKey: string } | { sessionId: string }
  count(): Promise<number>
  receive(photo: DraftPhoto): Promise<void>
  /** Runs around the system's picker. */
  aroundPicker?<T>(pick: () => Promise<T>): Promise<T>
}

const limit = LIMITS.photosInSession

/** Picks photos and imports them in the background, for the editor and the detail screen. */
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

  async add(source: PhotoSource): Promise<void> {
    if (this.picking) return
    Object.assign(this, { picking: true, denied: null, messages: [] })
    const { tag, receiver } = this
    try {
      const room = await this.room()
      refuseIf(checkPhotoCount(limit - room + 1))
      const pick = () => pickPhotos(source, room, { ...receiver.destination, tag })
      const picked = await (receiver.aroundPicker?.(pick) ?? pick())
      if (picked === "denied") runInAction(() => (this.denied = source))
      else void this.importAll(picked, await this.room(), tag)
    } catch (error) {
      this.say(describeError(error))
    } finally {
      runInAction(() => (this.picking = false))
    }
  }

  private async room(): Promise<number> {
    return Math.max(0, limit - (await this.receiver.count()) - this.waiting)
  }

  /** A file that is refused leaves its place to the next one. */
  private async importAll(images: PickedImage[], room: number, tag: PhotoTag): Promise<void> {
    const spare = images.splice(room)
    this.total += images.length
    for (const image of images) {
      try {
        await this.receiver.receive(await importPhoto(this.diary, image, tag))
      } catch (error) {
        this.say(describeError(error))
        const next = spare.splice(0, 1)
        images.push(...next)
        runInAction(() => (this.total += next.length))
      }
      runInAction(() => {
        this.done += 1
        if (!this.waiting) this.done = this.total = 0
      })
    }
    for (const image of spare) image.discard()
    const values = { count: spare.length, limit }
    if (spare.length) this.say(describeProblem({ code: "photosLeftOut", values }))
  }

  private say(message: string): void {
    if (!this.messages.includes(message)) this.messages.push(message)
  }
}

/** Adds photos straight to a saved session, each in a transaction of its own. */
export function lateIntake(diary: Diary, sessionId: string): PhotoIntake {
  const receiver: Receiver = {
    destination: { sessionId },
    count: async () =>
      (await diary.db.read((sql) => readSession(sql, sessionId)))?.photos.length ?? 0,
    receive: (photo) => addLatePhoto(diary, sessionId, photo),
  }
  return new PhotoIntake(diary, receiver, "after")
}
