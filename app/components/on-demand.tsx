import { type ComponentType, type ReactElement, useEffect, useState } from "react"
import { describeError } from "app/i18n/describe"
import { Pending } from "app/components/layout/feedback"

export type OnDemand<Props> = ((props: Props) => ReactElement | null) & { load(): Promise<void> }

/** Loads a component when first shown. React.lazy would hold it back 300 ms behind a fallback. */
export function onDemand<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
): OnDemand<Props> {
  let Loaded: ComponentType<Props> | undefined

  async function load() {
    Loaded ??= await importComponent()
  }

  function Loader(props: Props) {
    const [attempt, setAttempt] = useState<{ error?: string }>()
    const [readyAtOnce] = useState(!!Loaded)
    useEffect(() => {
      if (attempt || readyAtOnce) return
      load().then(
        () => setAttempt({}),
        (error) => setAttempt({ error: describeError(error) }),
      )
    }, [attempt, readyAtOnce])
    if (Loaded) return <Loaded {...props} />
    return attempt ? <Pending error={attempt.error} retry={() => setAttempt(undefined)} /> : null
  }

  return Object.assign(Loader, { load })
}
