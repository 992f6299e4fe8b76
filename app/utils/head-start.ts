/** Begins the work now. The first call joins it, and any later call begins it afresh. */
export function headStart<T>(work: () => Promise<T>): () => Promise<T> {
  let begun: Promise<T> | undefined = work()
  // The first caller is told of a failure.
  begun.catch(() => undefined)
  return () => {
    const result = begun ?? work()
    begun = undefined
    return result
  }
}
