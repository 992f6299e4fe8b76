/** Limits a wait. The work itself goes on. */
export function withDeadline<T>(work: Promise<T>, ms: number, lateness: Error): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(lateness), ms)
    work.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}
