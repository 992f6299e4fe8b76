import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { newId } from "./ids"

/** Android stops JavaScript's timers when the screen sleeps, and a long job with them. */
export async function whileAwake<T>(work: () => Promise<T>): Promise<T> {
  const tag = newId()
  // A system that refuses costs only the light.
  const awake = activateKeepAwakeAsync(tag).catch(() => undefined)
  try {
    return await work()
  } finally {
    void awake.then(() => deactivateKeepAwake(tag)).catch(() => undefined)
  }
}
