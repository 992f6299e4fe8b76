import { sweepScratch, sweepScratchBefore } from "app/platform/scratch"
import { promptIsPending } from "app/platform/system-prompts"
import type { Diary } from "./diary"
import { noteStrandedImages, takeOwedArrivals } from "./photo-arrivals"
import { releasePhotos } from "./photo-sweep"
import { inTurn } from "./turns"

/** Time enough for the app that a file was shared with to read it. */
const SHARED_FILE_MS = 60 * 60 * 1000

/** Clears what the last run left, but for the images that are still to be imported. */
export async function tidyAfterStart(diary: Diary): ReturnType<typeof takeOwedArrivals> {
  // If either fails, the images stay in the cache for the next start.
  await noteStrandedImages(diary)
  const arrivals = await takeOwedArrivals(diary)
  await inTurn(() => sweepScratch(arrivals.owed.map(({ image }) => image.uri))).catch(
    () => undefined,
  )
  void releasePhotos(diary)
  return arrivals
}

/** Never fails: what is left goes on the next return. */
export function tidyOnReturn(): Promise<void> {
  return inTurn(async () => {
    // An export may be waiting behind the lock for its share sheet.
    if (!promptIsPending()) await sweepScratchBefore(Date.now() - SHARED_FILE_MS)
  }).catch(() => undefined)
}
