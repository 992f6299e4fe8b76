const BREATH_MS = 50

/**
 * Runs the steps once the screen has been drawn, with a breath before each, so that they delay
 * neither that frame nor a tap. The result cancels those that are left.
 */
export function afterPaint(...steps: (() => unknown)[]): () => void {
  let timers: ReturnType<typeof setTimeout>[] = []
  // A frame's callback runs before its paint, so the count starts from the task after it.
  const frame = requestAnimationFrame(() => {
    timers = [
      setTimeout(
        () => (timers = steps.map((step, index) => setTimeout(step, (index + 1) * BREATH_MS))),
      ),
    ]
  })
  return () => {
    cancelAnimationFrame(frame)
    timers.forEach(clearTimeout)
  }
}
