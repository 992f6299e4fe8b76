import { useEffect, useState } from "react"
import { Cancelled, type Job } from "app/services/job"
import { type Task, useTask } from "./use-task"

export interface LongTask extends Omit<Task, "run"> {
  /** Null while no job runs. */
  progress: { done: number; total: number } | null
  start(work: (job: Job) => Promise<unknown>): Promise<void>
  cancel(): void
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
        setController(fresh)
        setProgress({ done: 0, total: 0 })
        try {
          await work({
            signal: fresh.signal,
            report: (done, total) => setProgress({ done, total }),
          })
        } catch (error) {
          if (!(error instanceof Cancelled)) throw error
        } finally {
          setProgress(null)
        }
      }),
  }
}
