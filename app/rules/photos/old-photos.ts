import { compareText, groupBy } from "app/rules/collections"
import { daysBetween } from "app/rules/days"
import { LIMITS } from "app/rules/limits"
import type { Day } from "app/rules/records"
import type { PickedImage } from "./photos"

const MOST_LATER_DAYS = 21
const LATER_DAYS_WITHOUT_FREQUENCY = 7

export function latestUpTo<Dated extends { localDate: Day }>(
  day: Day,
  sessions: Dated[],
): Dated | undefined {
  let latest: Dated | undefined
  for (const session of sessions) {
    if (session.localDate <= day && (!latest || session.localDate > latest.localDate))
      latest = session
  }
  return latest
}

/** The one of a treatment's sessions that a day's photos most likely belong to. */
export function sessionForDay<Dated extends { localDate: Day }>(
  day: Day,
  sessions: Dated[],
  frequencyDays: number | null,
): Dated | undefined {
  const reach = frequencyDays
    ? Math.min(MOST_LATER_DAYS, frequencyDays / 2)
    : LATER_DAYS_WITHOUT_FREQUENCY
  const latest = latestUpTo(day, sessions)
  return latest && daysBetween(latest.localDate, day) <= reach ? latest : undefined
}

/** A saved session, or one that a day of the plan makes. A null treatment is the one being named. */
export interface PlanSession {
  id: string
  treatmentId: string | null
  localDate: Day
  photoCount: number
  isNew?: boolean
}

export type DayChoice = "skip" | { sessionId: string } | { newOf: string | null }

export interface PlannedDay {
  day: Day
  images: PickedImage[]
  /** Null where the day is skipped. */
  session: PlanSession | null
  /** How many more photos that session holds, and the ones that go into it. */
  room: number
  kept: PickedImage[]
}

export interface OldPhotoWishes {
  treatmentId: string | null
  frequencyDays: number | null
  choices: Record<Day, DayChoice>
  /** For a day with too many, the addresses of those that stay. */
  staying: Record<Day, string[]>
}

/** Where each day of these dated images goes, oldest first. */
export function planDays(
  images: PickedImage[],
  saved: PlanSession[],
  wishes: OldPhotoWishes,
): PlannedDay[] {
  const sessions = [...saved]
  const added = new Map<string, number>()
  const inOrder = [...images].sort(
    (a, b) =>
      compareText(a.taken!.localDate, b.taken!.localDate) || a.taken!.takenAt - b.taken!.takenAt,
  )

  function sessionOf(day: Day, choice?: DayChoice): PlanSession | null {
    if (choice === "skip") return null
    const { treatmentId, frequencyDays } = wishes
    const makes = choice && "newOf" in choice
    const found =
      !makes &&
      (sessions.find(({ id }) => id === choice?.sessionId) ??
        sessionForDay(
          day,
          sessions.filter((session) => session.treatmentId === treatmentId),
          frequencyDays,
        ))
    if (found) return found
    sessions.push({
      id: day,
      treatmentId: makes ? (choice.newOf ?? treatmentId) : treatmentId,
      localDate: day,
      photoCount: 0,
      isNew: true,
    })
    return sessions.at(-1)!
  }

  return [...groupBy(inOrder, ({ taken }) => taken!.localDate)].map(([day, own]) => {
    const session = sessionOf(day, wishes.choices[day])
    if (!session) return { day, images: own, session, room: 0, kept: [] }
    const before = added.get(session.id) ?? 0
    const room = LIMITS.photosInSession - session.photoCount - before
    const staying = own.length > room ? wishes.staying[day] : undefined
    const kept = own.filter(({ uri }) => staying?.includes(uri) ?? true).slice(0, room)
    added.set(session.id, before + kept.length)
    return { day, images: own, session, room, kept }
  })
}
