import { action, computed, computedStruct, makeObservable, observableRef, when } from "mobx"
import {
  draftKey,
  type DraftPhoto,
  type PhotoDraft,
  type SessionDraft,
} from "app/rules/editor/drafts"
import { inPhotoOrder } from "app/rules/photos/photo-order"
import { changedPhoto, checkPhotoCount, type PhotoChange } from "app/rules/photos/photos"
import { Refusal } from "app/rules/problem"
import type { Day, Photo } from "app/rules/records"
import type { Diary } from "app/services/diary"
import { takeOwedArrivals } from "app/services/photo-arrivals"
import { releasePhotos } from "app/services/photo-sweep"
import { fileNamesOf } from "app/services/session-store"
import { DraftKeeper } from "./draft-keeper"
import { PhotoIntake } from "./photo-intake"

/** An open editor whose draft holds photos. Nothing else writes to that draft. */
export abstract class PhotoDraftKeeper<Content extends PhotoDraft> extends DraftKeeper<Content> {
  readonly intake: PhotoIntake
  readonly photoTarget: { draftKey: string }
  /** They can come back for as long as the editor is open. */
  removedPhotos: { photo: DraftPhoto; index: number }[] = []

  constructor(diary: Diary, draft: Content, resumed: boolean) {
    super(diary, draft, resumed)
    makeObservable(this, {
      removedPhotos: observableRef,
      photos: computedStruct,
      photoCount: computed,
      sessionDate: computed,
      removePhoto: action,
      bringBackPhoto: action,
    })
    this.photoTarget = { draftKey: draftKey(draft) }
    this.intake = new PhotoIntake(diary, {
      count: async () => this.photoCount,
      receive: async (photos) => {
        this.setAdded([...this.draft.photos, ...photos])
        await this.keep()
        return !this.keepError
      },
      sync: this.keep,
    })
  }

  /** As Save would store them. */
  protected abstract settlePhotos(): Photo[]
  /** The session's day, and how many photos it has that this form does not show. */
  protected abstract sessionFacts(): { localDate: Day; otherPhotos: number }

  get photos(): Photo[] {
    return inPhotoOrder(this.settlePhotos())
  }

  get photoCount(): number {
    return this.photos.length + this.sessionFacts().otherPhotos
  }

  get sessionDate(): Day {
    return this.sessionFacts().localDate
  }

  override get busy(): boolean {
    return this.intake.busy
  }

  protected override get isAwaited(): boolean {
    return this.busy || this.intake.queue.length > 0
  }

  changePhoto(id: string, change: PhotoChange): void {
    const { photos } = this.draft
    if (photos.some((photo) => photo.id === id))
      this.setAdded(photos.map((one) => (one.id === id ? changedPhoto(one, change) : one)))
    else this.editSaved(id, (earlier) => ({ ...earlier, ...change }))
  }

  removePhoto(shown: Photo): void {
    const { photos } = this.draft
    const index = photos.findIndex(({ id }) => id === shown.id)
    this.diary.heldPhotos.add(shown.fileName)
    this.removedPhotos = [...this.removedPhotos, { photo: photos[index] ?? shown, index }]
    if (index < 0) this.editSaved(shown.id, () => null)
    else this.setAdded(photos.filter(({ id }) => id !== shown.id))
  }

  bringBackPhoto(): void {
    const last = this.removedPhotos.at(-1)
    if (!last || checkPhotoCount(this.photoCount + 1)) return
    this.removedPhotos = this.removedPhotos.slice(0, -1)
    const [{ photos }, { photo, index }] = [this.draft, last]
    const { id, tag, view, localDate, ownDate } = photo
    if (index < 0) this.editSaved(id, () => ({ tag, view, ...(ownDate && { localDate }) }))
    else this.setAdded([...photos.slice(0, index), photo, ...photos.slice(index)])
  }

  override async settle(): Promise<void> {
    await when(() => !this.busy)
    await super.settle()
  }

  override async discard(): Promise<void> {
    await this.intake.cancel()
    await super.discard()
  }

  override async close(): Promise<void> {
    await super.close()
    const photos = [...this.draft.photos, ...this.removedPhotos.map(({ photo }) => photo)]
    await releasePhotos(this.diary, fileNamesOf({ photos }))
  }

  /** Goes on with the imports that a kill or a full disk cut short. */
  protected async withOwedPhotos(): Promise<this> {
    if (this.resumed)
      this.intake.resume((await takeOwedArrivals(this.diary, this.photoTarget.draftKey)).owed)
    return this
  }

  /** Waits for photos. If one is refused meanwhile, or cannot be stored, the form stays. */
  protected endWithPhotos<Result>(save: () => Promise<Result>): Promise<Result> {
    const { intake } = this
    const missed = () => intake.refusals.length + intake.tally.leftOut
    const known = missed()
    intake.resume()
    return this.end(async () => {
      if (missed() > known || intake.failure) throw new Refusal({ code: "photoNotAdded" })
      return save()
    })
  }

  private setAdded(photos: DraftPhoto[]): void {
    this.update({ photos } as Partial<Content>)
  }

  /** Only a session's editor shows saved photos. */
  private editSaved(id: string, edit: (earlier?: PhotoChange | null) => PhotoChange | null): void {
    const { photoEdits } = this.draft as SessionDraft
    this.update({
      photoEdits: { ...photoEdits, [id]: edit(photoEdits[id]) },
    } as Partial<PhotoDraft> as Partial<Content>)
  }
}
