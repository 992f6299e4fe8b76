export type Enqueue = <T>(task: () => Promise<T>) => Promise<T>

/** Runs tasks one at a time, in order. A failure reaches only its own caller. */
export function createQueue(): Enqueue {
  let last: Promise<unknown> = Promise.resolve()
  return (task) => {
    const result = last.then(task)
    last = result.catch(() => undefined)
    return result
  }
}
