import { action, computed, makeObservable, observableRef, when } from "mobx"
import { draftKey, type DraftPhoto, type PhotoDraft } from "app/rules/drafts"
import { changedPhoto, checkPhotoCount, type PhotoChange, withPhoto } from "app/rules/photos"
import { Refusal } from "app/rules/problem"
import type { Day, PhotoTag } from "app/rules/records"
import type { Diary } from "app/services/diary"
import { releasePhotos } from "app/services/photo-sweep"
import { fileNamesOf } from "app/services/session-store"
import { DraftKeeper } from "./draft-keeper"
import { PhotoIntake } from "./photo-intake"

/** An open editor whose draft holds photos. */
export abstract class PhotoDraftKeeper<Content extends PhotoDraft> extends DraftKeeper<Content> {
  readonly intake: PhotoIntake
  /** They can come back for as long as the editor is open. */
  removedPhotos: { photo: DraftPhoto; index: number }[] = []

  /** `otherPhotos` counts the session's photos that are not in the draft. */
  constructor(
    diary: Diary,
    draft: Content,
    resumed: boolean,
    tag: PhotoTag,
    private readonly otherPhotos = 0,
  ) {
    super(diary, draft, resumed)
    makeObservable(this, {
      removedPhotos: observableRef,
      photos: computed,
      photoCount: computed,
      date: computed,
      removePhoto: action,
      bringBackPhoto: action,
    })
    const receive = (photo: DraftPhoto) => {
      this.setPhotos(withPhoto(this.draft, photo, Date.now()).photos)
      return this.keep()
    }
    const place = { draftKey: draftKey(draft) }
    const count = async () => this.photoCount
    this.intake = new PhotoIntake(diary, { place, count, receive, sync: this.keep }, tag)
  }

  get photos(): DraftPhoto[] {
    return this.draft.photos
  }

  get photoCount(): number {
    return this.photos.length + this.otherPhotos
  }

  get date(): Day {
    return this.draft.fields.date
  }

  /** What "Day 3" is counted from. */
  get sessionDate(): Day {
    return this.date
  }

  override get busy(): boolean {
    return this.intake.busy
  }

  changePhoto(id: string, change: PhotoChange): void {
    this.setPhotos(this.photos.map((one) => (one.id === id ? changedPhoto(one, change) : one)))
  }

  removePhoto(photo: DraftPhoto): void {
    const index = this.photos.findIndex(({ id }) => id === photo.id)
    if (index < 0) return
    this.diary.heldPhotos.add(photo.fileName)
    this.removedPhotos = [...this.removedPhotos, { photo: this.photos[index], index }]
    this.setPhotos(this.photos.filter(({ id }) => id !== photo.id))
  }

  bringBackPhoto(): void {
    const last = this.removedPhotos.at(-1)
    if (!last || checkPhotoCount(this.photoCount + 1)) return
    this.removedPhotos = this.removedPhotos.slice(0, -1)
    this.setPhotos([
      ...this.photos.slice(0, last.index),
      last.photo,
      ...this.photos.slice(last.index),
    ])
  }

  override async settle(): Promise<void> {
    await when(() => !this.busy)
    await super.settle()
  }

  override async close(): Promise<void> {
    await super.close()
    const photos = [...this.photos, ...this.removedPhotos.map(({ photo }) => photo)]
    await releasePhotos(this.diary, fileNamesOf({ photos }))
  }

  /** Waits for photos. If one of them then fails, the form stays, so that the user hears of it. */
  protected endWithPhotos<Result>(save: () => Promise<Result>): Promise<Result> {
    const known = this.intake.messages.length
    return this.end(async () => {
      if (this.intake.messages.length > known) throw new Refusal({ code: "photoNotAdded" })
      return save()
    })
  }

  private setPhotos(photos: DraftPhoto[]): void {
    this.update({ photos } as Partial<Content>)
  }
}
