/** How a long task reports to its screen, and hears of a cancel. */
export interface Job {
  signal: AbortSignal
  report(done: number, total: number): void
}

export class Cancelled extends Error {}

const BREATH_EVERY_MS = 100

/** Call the result after each step. It lets the screen draw, and throws after a cancel. */
export function paced(job: Job, total: number): (done: number) => Promise<void> {
  let lastBreath = 0
  return async (done) => {
    if (performance.now() - lastBreath > BREATH_EVERY_MS) {
      job.report(done, total)
      await new Promise((wake) => setTimeout(wake))
      lastBreath = performance.now()
    }
    if (job.signal.aborted) throw new Cancelled()
  }
}

/** Stops waiting on a cancel, for work that cannot be stopped itself. */
export function unlessCancelled<T>({ signal }: Job, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    signal.addEventListener("abort", () => reject(new Cancelled()))
    work.then(resolve, reject)
  })
}
