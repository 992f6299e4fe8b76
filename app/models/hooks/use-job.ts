import { useEffect, useState } from "react"
import { Cancelled, type Job } from "app/services/job"
import { type Task, useTask } from "./use-task"

export interface LongTask extends Omit<Task, "run"> {
  /** Null while no job runs. */
  progress: { done: number; total: number; secondsLeft?: number } | null
  start(work: (job: Job) => Promise<unknown>): Promise<void>
  cancel(): void
}

/** Any sooner, and the pace would be a guess. */
const TIMED_FOR_MS = 2000

/** It times the steps from the first that is done, since what comes before them has another pace. */
export function timeLeftEstimator(): (done: number, total: number) => number | undefined {
  let first: { at: number; done: number } | undefined
  return (done, total) => {
    if (!done) return undefined
    first ??= { at: Date.now(), done }
    const [spent, steps] = [Date.now() - first.at, done - first.done]
    return steps && spent >= TIMED_FOR_MS ? ((total - done) * spent) / steps / 1000 : undefined
  }
}

/** A task with progress. Leaving its screen cancels it. */
export function useJob(): LongTask {
  const { run, ...task } = useTask()
  const [progress, setProgress] = useState<LongTask["progress"]>(null)
  const [controller, setController] = useState<AbortController>()
  useEffect(() => () => controller?.abort(), [controller])

  return {
    ...task,
    progress,
    cancel: () => controller?.abort(),
    start: (work) =>
      run(async () => {
        const fresh = new AbortController()
        const estimate = timeLeftEstimator()
        setController(fresh)
        setProgress({ done: 0, total: 0 })
        try {
          await work({
            signal: fresh.signal,
            report: (done, total) =>
              setProgress({ done, total, secondsLeft: estimate(done, total) }),
          })
        } catch (error) {
          if (!(error instanceof Cancelled)) throw error
        } finally {
          setProgress(null)
        }
      }),
  }
}
