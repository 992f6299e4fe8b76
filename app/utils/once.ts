/** Begins the work on the first call, and shares it from then on. A failure is tried again. */
export function once<T>(work: () => Promise<T>): () => Promise<T> {
  let begun: Promise<T> | undefined
  return () =>
    (begun ??= work().catch((error) => {
      begun = undefined
      throw error
    }))
}
