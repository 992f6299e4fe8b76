import { makeAutoObservable, observableRef, runInAction } from "mobx"
import { describeError } from "app/i18n/describe"
import { hapticTick } from "app/platform/haptics"
import type { Shutter } from "app/platform/live-camera"
import { askForCamera, discardImage } from "app/platform/photo-picker"
import { type CameraSetup, readPreference, writePreference } from "app/platform/preferences"
import { dayOf } from "app/rules/days"
import type { PhotoDestination } from "app/rules/editor/drafts"
import type { PickedImage } from "app/rules/photos/photos"
import { arrivalsOf } from "app/services/photo-arrivals"
import { PhotoIntake } from "./photo-intake"

const TIMER_SECONDS = 5

export type Obstacle = "denied" | "missing"

/** The camera of "Match this photo", from asking for it to a shot that is kept or dropped. */
export class CameraShoot {
  facing: CameraSetup["facing"] = "front"
  usesTimer = false
  /** Whether the camera may open. Undefined until that is known. */
  obstacle: Obstacle | null | undefined = undefined
  isReady = false
  secondsLeft: number | null = null
  shot: PickedImage | null = null
  error: string | undefined = undefined
  isShooting = false
  private isClosed = false
  private timer?: ReturnType<typeof setTimeout>

  constructor() {
    makeAutoObservable<CameraShoot, "timer">(
      this,
      { timer: false, shot: observableRef },
      { autoBind: true },
    )
  }

  /** Each obstacle is explained before a shot is taken. */
  async check(): Promise<void> {
    const setup = await readPreference("camera").catch(() => null)
    runInAction(() => Object.assign(this, setup))
    this.block((await askForCamera().catch(() => false)) ? null : "denied")
  }

  block(obstacle: Obstacle | null): void {
    this.obstacle = obstacle
  }

  markReady(): void {
    this.isReady = true
  }

  /** Call when the live picture goes. */
  pause(): void {
    this.stopTimer()
    this.isReady = false
  }

  stopTimer(): void {
    clearTimeout(this.timer)
    this.secondsLeft = null
  }

  flip(): void {
    this.pause()
    this.facing = this.facing === "front" ? "back" : "front"
    this.keepSetup()
  }

  toggleTimer(): void {
    this.usesTimer = !this.usesTimer
    this.keepSetup()
  }

  /** A second press stops the timer. */
  press(shutter: Shutter, aspect: number): void {
    if (this.secondsLeft !== null) this.stopTimer()
    else this.countDown(this.usesTimer ? TIMER_SECONDS : 0, shutter, aspect)
  }

  drop(): void {
    if (this.shot) discardImage(this.shot)
    this.shot = null
  }

  close(): void {
    this.isClosed = true
    this.drop()
  }

  /** Hands the shot over. From then on the intake holds it until it is stored. */
  keep(intake: PhotoIntake, destination: PhotoDestination): void {
    if (this.shot) void intake.add(arrivalsOf([this.shot], destination))
    this.shot = null
  }

  private keepSetup(): void {
    // If this is not stored, the camera only opens as it did before.
    writePreference("camera", { facing: this.facing, usesTimer: this.usesTimer }).catch(
      () => undefined,
    )
  }

  private countDown(seconds: number, shutter: Shutter, aspect: number): void {
    this.secondsLeft = seconds || null
    // The screen may be out of sight, above or behind the head.
    hapticTick()
    if (seconds) this.timer = setTimeout(() => this.countDown(seconds - 1, shutter, aspect), 1000)
    else void this.shoot(shutter, aspect)
  }

  private async shoot(shutter: Shutter, aspect: number): Promise<void> {
    if (this.isShooting || this.shot) return
    Object.assign(this, { isShooting: true, error: undefined })
    try {
      const { uri, turn } = await shutter.shoot()
      const taken = { takenAt: Date.now(), localDate: dayOf(Date.now()) }
      runInAction(() => (this.shot = { uri, name: null, bytes: 0, taken, shot: { aspect, turn } }))
      if (this.isClosed) this.drop()
    } catch (error) {
      runInAction(() => (this.error = describeError(error)))
    } finally {
      runInAction(() => (this.isShooting = false))
    }
  }
}
