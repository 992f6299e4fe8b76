import { observable, runInAction, when } from "mobx"

const HANDOVER_MS = 1500

const diaryInSight = observable.box(true)
const waiting = new Set<object>()
const open = new Set<object>()

let lastEndedAt = -Infinity

async function during<T>(prompts: Set<object>, work: () => Promise<T>): Promise<T> {
  const token = {}
  prompts.add(token)
  try {
    return await work()
  } finally {
    prompts.delete(token)
    if (prompts === open) lastEndedAt = Date.now()
  }
}

/** The lock says here whether the app is in front and unlocked. */
export function setDiaryInSight(inSight: boolean): void {
  runInAction(() => diaryInSight.set(inSight))
}

/**
 * Every picker, share sheet and system dialog opens through this. They draw above the lock's
 * cover, so each waits until the app is in front and unlocked.
 */
export async function showSystemPrompt<T>(prompt: () => Promise<T>): Promise<T> {
  while (!diaryInSight.get()) await during(waiting, () => when(() => diaryInSight.get()))
  return during(open, prompt)
}

/** The one prompt that belongs above the cover. */
export function showUnlockPrompt<T>(prompt: () => Promise<T>): Promise<T> {
  return during(open, prompt)
}

/** Android reports an open one as leaving the app. */
export function promptIsOpen(): boolean {
  return open.size > 0
}

/** Android hands over a prompt's answer a moment before the app is in front again. */
export function isBackFromPrompt(): boolean {
  return promptIsOpen() || Date.now() - lastEndedAt < HANDOVER_MS
}

export function promptIsPending(): boolean {
  return open.size + waiting.size > 0
}

/** A prompt never answers once Android has rebuilt the app's screen behind it. */
export function forgetPrompts(): void {
  open.clear()
}
