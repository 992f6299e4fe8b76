import { makeAutoObservable, observableRef, runInAction } from "mobx"
import { describeError } from "app/i18n/describe"
import { hapticTick } from "app/platform/haptics"
import type { Shutter } from "app/platform/live-camera"
import { askForCamera, discardImage } from "app/platform/photo-picker"
import type { PickedImage } from "app/rules/photos"
import { PhotoIntake } from "./photo-intake"

const TIMER_SECONDS = 5

export type Obstacle = "denied" | "missing" | "full"

/** Views are matched one after another, so the camera opens as it was left. */
let lastSetup = { facing: "front" as "front" | "back", usesTimer: false }

/** The camera of "Match this photo", from asking for it to a shot that is kept or dropped. */
export class CameraShoot {
  facing = lastSetup.facing
  usesTimer = lastSetup.usesTimer
  /** Whether the camera may open. Undefined until that is known. */
  obstacle: Obstacle | null | undefined = undefined
  isReady = false
  secondsLeft: number | null = null
  shot: PickedImage | null = null
  error: string | undefined = undefined
  private isShooting = false
  private isClosed = false
  private timer?: ReturnType<typeof setTimeout>

  constructor(private readonly intake: PhotoIntake) {
    makeAutoObservable<CameraShoot, "intake" | "timer">(
      this,
      { intake: false, timer: false, shot: observableRef },
      { autoBind: true },
    )
  }

  /** Each obstacle is explained before a shot is taken. */
  async check(): Promise<void> {
    const isFull = (await this.intake.room()) === 0
    const allowed = isFull || (await askForCamera().catch(() => false))
    this.block(isFull ? "full" : allowed ? null : "denied")
  }

  block(obstacle: Obstacle | null): void {
    this.obstacle = obstacle
  }

  markReady(): void {
    this.isReady = true
  }

  /** Call when the live picture goes. */
  pause(): void {
    clearTimeout(this.timer)
    Object.assign(this, { isReady: false, secondsLeft: null })
  }

  flip(): void {
    this.pause()
    this.facing = this.facing === "front" ? "back" : "front"
  }

  toggleTimer(): void {
    this.usesTimer = !this.usesTimer
  }

  /** A second press stops the timer. */
  press(shutter: Shutter, aspect: number): void {
    clearTimeout(this.timer)
    if (this.secondsLeft !== null) this.secondsLeft = null
    else this.countDown(this.usesTimer ? TIMER_SECONDS : 0, shutter, aspect)
  }

  drop(): void {
    if (this.shot) discardImage(this.shot)
    this.shot = null
  }

  close(): void {
    lastSetup = { facing: this.facing, usesTimer: this.usesTimer }
    this.isClosed = true
    this.drop()
  }

  async keep(view: string | null): Promise<void> {
    const { shot } = this
    if (!shot) return
    this.shot = null
    await this.intake.addShot(shot, view)
    if ((await this.intake.room()) === 0) this.block("full")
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
      const shot = { at: Date.now(), aspect, turn }
      runInAction(() => (this.shot = { uri, name: null, bytes: 0, shot }))
      if (this.isClosed) this.drop()
    } catch (error) {
      runInAction(() => (this.error = describeError(error)))
    } finally {
      runInAction(() => (this.isShooting = false))
    }
  }
}
