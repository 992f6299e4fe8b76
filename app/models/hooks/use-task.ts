import { useCallback, useRef, useState } from "react"
import { describeError } from "app/i18n/describe"

export interface Task {
  busy: boolean
  error: string | undefined
  /** Ignores a second call while one runs, so a double tap acts once. Never rejects. */
  run(work: () => Promise<unknown>): Promise<void>
  /** Call when the cause of its error may have gone. */
  forget(): void
}

export function useTask(): Task {
  const running = useRef(false)
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false })
  const forget = useCallback(() => setState((now) => (now.error ? { busy: now.busy } : now)), [])
  return {
    forget,
    busy: state.busy,
    error: state.error,
    async run(work) {
      if (running.current) return
      running.current = true
      setState({ busy: true })
      try {
        await work()
        setState({ busy: false })
      } catch (error) {
        setState({ busy: false, error: describeError(error) })
      } finally {
        running.current = false
      }
    },
  }
}
