import { action, makeObservable, observable } from "mobx"
import { createContext, useContext } from "react"
import { AppState } from "react-native"
import { forgetLocale } from "app/i18n/format"
import { readPreference, writePreference } from "app/platform/preferences"
import { dayOf, localMoment, monthOf, shiftDay } from "app/rules/days"
import type { Day } from "app/rules/records"
import { type Diary, openDiary } from "app/services/diary"
import { type CalendarPage, readCalendarPage } from "app/models/queries/calendar-page"
import type { Chores } from "./chores"

/** What every screen shares. SQLite is the truth: this holds no records. */
export class AppStore {
  /** Rises with each write, and tells the screens to reload. */
  revision = 0
  today: Day = dayOf(Date.now())
  private midnight?: ReturnType<typeof setTimeout>
  private startedChores?: Promise<Chores>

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
    const [noticeSeen, diary] = await Promise.all([readPreference("noticeSeen"), openDiary()])
    const today = dayOf(Date.now())
    const firstPage = await diary.db.read((sql) => readCalendarPage(sql, monthOf(today), today))
    return new AppStore(diary, !!noticeSeen, firstPage)
  }

  /** Follows the database and the clock, until the result is called. */
  watch(): () => void {
    const stopReloading = this.diary.db.onWrite(() => this.reload())
    const onReturn = AppState.addEventListener("change", (state) => {
      if (state !== "active") return
      forgetLocale()
      this.readClock()
    })
    this.readClock()
    return () => {
      stopReloading()
      onReturn.remove()
      clearTimeout(this.midnight)
      void this.startedChores?.then((chores) => chores.stop())
      this.startedChores = undefined
    }
  }

  /** What runs beside the screens. It starts on first use, which is after the first screen shows. */
  chores(): Promise<Chores> {
    return (this.startedChores ??= import("./chores")
      .then(({ startChores }) => startChores(this))
      .catch((error) => {
        this.startedChores = undefined
        throw error
      }))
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
    this.today = dayOf(Date.now())
    const wait = localMoment(shiftDay(this.today, 1), "00:00").getTime() - Date.now()
    clearTimeout(this.midnight)
    this.midnight = setTimeout(() => this.readClock(), wait)
  }
}

export const AppStoreContext = createContext<AppStore | null>(null)

export function useAppStore(): AppStore {
  return useContext(AppStoreContext)!
}
