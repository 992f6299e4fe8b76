import { makeAutoObservable, reaction, runInAction } from "mobx"
import { createContext, useContext } from "react"
import { AppState, type AppStateStatus, Platform } from "react-native"
import { t } from "app/i18n/i18n"
import {
  closeShareSheet,
  confirmOwner,
  hideFromAppSwitcher,
  type OwnerCheck,
} from "app/platform/device-lock"
import { readPreference, writePreference } from "app/platform/preferences"
import {
  forgetPrompts,
  isBackFromPrompt,
  promptIsOpen,
  setDiaryInSight,
} from "app/platform/system-prompts"

// Past this, whoever returns from our picker or share sheet may be someone else.
const OWN_PROMPT_GRACE_MS = 5 * 60 * 1000

export class AppLock {
  locked: boolean
  /** True while the app switcher could be looking. */
  covered = false
  private leftForPromptAt: number | null = null
  private asking = false
  private inBackground = false
  /** Whether the person left the app after the owner was last asked for. */
  private hasLeft = false
  /** Android's passcode screen answered while it was still in front. */
  private opensOnReturn = false

  private constructor(public enabled: boolean) {
    this.locked = enabled
    makeAutoObservable(this)
  }

  static async open(): Promise<AppLock> {
    forgetPrompts()
    return new AppLock(!!(await readPreference("lockEnabled")))
  }

  /** Whether the app is in front and unlocked. */
  get inSight(): boolean {
    return !this.locked && !this.covered
  }

  watch(): () => void {
    const stopTelling = reaction(() => this.inSight, setDiaryInSight, { fireImmediately: true })
    // The opaque cover does not depend on this.
    hideFromAppSwitcher().catch(() => undefined)
    const subscription = AppState.addEventListener("change", (state) => this.follow(state))
    if (this.locked) void this.unlock()
    return () => {
      stopTelling()
      subscription.remove()
    }
  }

  /** A phone whose passcode was removed opens, or its owner would be locked out for good. */
  async unlock(): Promise<void> {
    if (this.asking) return
    Object.assign(this, { asking: true, hasLeft: false })
    const confirmed = (await confirmOwner(t("lock.prompt")).catch(() => "refused")) !== "refused"
    runInAction(() => {
      this.asking = false
      if (!confirmed || this.hasLeft) return
      this.opensOnReturn = this.locked = this.inBackground
    })
    // That answer was for whoever left, and someone has since returned.
    if (confirmed && this.hasLeft && !this.inBackground) await this.unlock()
  }

  /** Either way, only the owner can change it. */
  async setEnabled(enabled: boolean): Promise<OwnerCheck> {
    const check = await confirmOwner(t("lock.prompt"))
    if (check !== "confirmed" && (enabled || check === "refused")) return check
    await writePreference("lockEnabled", enabled)
    runInAction(() => (this.enabled = enabled))
    return "confirmed"
  }

  private follow(state: AppStateStatus): void {
    const wasInBackground = this.inBackground
    this.covered = state !== "active" && Platform.OS !== "web"
    if (state === "background") {
      this.inBackground = true
      // On iOS our prompts never background the app, so there the person really left.
      const forPrompt = Platform.OS === "android" && promptIsOpen()
      if (forPrompt) this.leftForPromptAt ??= Date.now()
      else Object.assign(this, { locked: this.enabled, hasLeft: true })
      if (this.locked) void closeShareSheet()
    }
    if (state !== "active" || !wasInBackground) return

    const neverLeft =
      this.leftForPromptAt !== null &&
      Date.now() - this.leftForPromptAt <= OWN_PROMPT_GRACE_MS &&
      isBackFromPrompt()
    if (!neverLeft) Object.assign(this, { locked: this.enabled, hasLeft: true })
    else if (this.opensOnReturn) this.locked = false
    Object.assign(this, { inBackground: false, leftForPromptAt: null, opensOnReturn: false })
    // Returning from a refused passcode screen must not open it again.
    if (this.locked && !neverLeft) void this.unlock()
  }
}

export const AppLockContext = createContext<AppLock | null>(null)

export function useAppLock(): AppLock {
  return useContext(AppLockContext)!
}
