/**
 * Runs a task at once. Calls that arrive meanwhile share one further run, so the last run
 * always sees the latest state. The task must not reject.
 */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | undefined
  let wanted = false
  async function drain() {
    while (wanted) {
      wanted = false
      await task()
    }
    running = undefined
  }
  return () => {
    wanted = true
    return (running ??= drain())
  }
}
