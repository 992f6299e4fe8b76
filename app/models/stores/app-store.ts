import { action, makeObservable, observable } from "mobx"
import { createContext, useContext } from "react"
import { AppState } from "react-native"
import { adoptDiskCheck } from "app/i18n/describe"
import { adoptLocale } from "app/i18n/format"
import { type CalendarPage, readCalendarPage } from "app/models/queries/calendar-page"
import { diskIsFull } from "app/platform/diary-home"
import { readLocale } from "app/platform/locale"
import { readPreference, writePreference } from "app/platform/preferences"
import { openShop } from "app/platform/shop"
import { readTrueZone } from "app/platform/time-zone"
import { adoptZone, dayOf, instantOf, monthOf, shiftDay } from "app/rules/days"
import type { Day } from "app/rules/records"
import { type Diary, openDiary } from "app/services/diary"
import { once } from "app/utils/once"
import { PurchaseStore } from "./purchase-store"

/** How far the upgrade of an older diary has come, while one runs. */
export const upgradeProgress = observable.box<{ done: number; total: number } | null>(null)
const showUpgrade = action((done: number, total: number) =>
  upgradeProgress.set(done < total ? { done, total } : null),
)

/** Takes on the phone's locale and time zone as they are now. */
export function followDevice(): void {
  adoptLocale(readLocale)
  adoptDiskCheck(diskIsFull)
  adoptZone(readTrueZone())
}

/** What every screen shares. SQLite is the truth: this holds no records. */
export class AppStore {
  /** Rises with each write, and tells the screens to reload. */
  revision = 0
  today: Day = dayOf(Date.now())
  /** Until the Sessions tab has made sure that its filter does not hide it. */
  private justSavedId: string | null = null
  private midnight?: ReturnType<typeof setTimeout>

  /** Finishes the last run's work. Gives the day of each photo that it could not keep. */
  readonly tidied = once(async () => (await import("./last-run")).finishLastRun(this.diary))
  readonly purchases = once(async () => new PurchaseStore(await openShop()))

  private constructor(
    readonly diary: Diary,
    public noticeSeen: boolean,
    /** Read with the database, so that the first thing drawn is the Calendar with its dots. */
    readonly firstPage: CalendarPage,
  ) {
    makeObservable<AppStore, "readClock">(this, {
      revision: observable,
      today: observable,
      noticeSeen: observable,
      reload: action,
      acceptNotice: action,
      readClock: action,
    })
  }

  static async open(): Promise<AppStore> {
    const opening = Promise.all([readPreference("noticeSeen"), openDiary(showUpgrade)])
    followDevice()
    const [noticeSeen, diary] = await opening
    const today = dayOf(Date.now())
    const firstPage = await diary.db.read((sql) => readCalendarPage(sql, monthOf(today), today))
    return new AppStore(diary, !!noticeSeen, firstPage)
  }

  /** Follows the database and the clock, until the result is called. */
  watch(): () => void {
    const stopReloading = this.diary.db.onWrite(() => this.reload())
    const onReturn = AppState.addEventListener("change", (state) => {
      if (state === "active") this.readClock()
    })
    this.awaitMidnight()
    return () => {
      stopReloading()
      onReturn.remove()
      clearTimeout(this.midnight)
    }
  }

  noteSaved(sessionId: string): void {
    this.justSavedId = sessionId
  }

  takeJustSaved(): string | null {
    const id = this.justSavedId
    this.justSavedId = null
    return id
  }

  reload(): void {
    this.revision += 1
  }

  acceptNotice(): void {
    this.noticeSeen = true
    // If this is not stored, the notice only shows once more.
    writePreference("noticeSeen", true).catch(() => undefined)
  }

  private readClock(): void {
    followDevice()
    this.today = dayOf(Date.now())
    this.awaitMidnight()
  }

  private awaitMidnight(): void {
    const wait = instantOf(shiftDay(this.today, 1), "00:00") - Date.now()
    clearTimeout(this.midnight)
    this.midnight = setTimeout(() => this.readClock(), wait)
  }
}

export const AppStoreContext = createContext<AppStore | null>(null)

export function useAppStore(): AppStore {
  return useContext(AppStoreContext)!
}
