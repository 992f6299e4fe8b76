import { sweepScratch, sweepScratchBefore } from "app/platform/scratch"
import { promptIsPending } from "app/platform/system-prompts"
import type { Day } from "app/rules/records"
import type { Diary } from "./diary"
import { rescuePhotos } from "./photo-arrivals"
import { releasePhotos } from "./photo-sweep"
import { inTurn } from "./turns"

/** Time enough for the app that a file was shared with to read it. */
const SHARED_FILE_MS = 60 * 60 * 1000

/** Finishes what the last run left undone. Gives the day of each photo that could not be kept. */
export async function tidyAfterStart(diary: Diary): Promise<Day[]> {
  // If the rescue fails, its images stay in the cache for the next start.
  const lost = await rescuePhotos(diary)
  await inTurn(sweepScratch).catch(() => undefined)
  void releasePhotos(diary)
  return lost
}

/** Never fails: what is left goes on the next return. */
export function tidyOnReturn(): Promise<void> {
  return inTurn(async () => {
    // An export may be waiting behind the lock for its share sheet.
    if (!promptIsPending()) await sweepScratchBefore(Date.now() - SHARED_FILE_MS)
  }).catch(() => undefined)
}
