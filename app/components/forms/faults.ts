import {
  createContext,
  type RefObject,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from "react"
import { View } from "react-native"
import type { PageHandle } from "app/components/layout/page"
import { t } from "app/i18n/i18n"
import { unique } from "app/rules/collections"

interface Fault {
  name: string
  view: RefObject<View | null>
}

/** A field that shows an error signs in here, so that its form can name it and scroll to it. */
export const FaultContext = createContext<(fault: Fault) => () => void>(() => () => {})

/** Gives the ref for the view to scroll to. */
export function useFault(name: string, hasError: boolean): Fault["view"] {
  const signIn = useContext(FaultContext)
  const view = useRef<View>(null)
  useLayoutEffect(() => (hasError ? signIn({ name, view }) : undefined), [signIn, name, hasError])
  return view
}

interface FaultFinder {
  signIn: (fault: Fault) => () => void
  page: RefObject<PageHandle | null>
  /** Names the fields, from a refused save until they are put right. */
  summary: string | undefined
  show(): void
}

const MOST_NAMED = 3

export function useFaultFinder(): FaultFinder {
  const page = useRef<PageHandle>(null)
  const [faults, setFaults] = useState<Fault[]>([])
  const [refusals, setRefusals] = useState(0)
  const revealed = useRef(0)
  const signIn = useCallback((fault: Fault) => {
    setFaults((others) => [...others, fault])
    return () => setFaults((all) => all.filter((other) => other !== fault))
  }, [])

  useEffect(() => {
    if (!faults.length || revealed.current === refusals) return
    revealed.current = refusals
    void page.current?.reveal(faults.flatMap(({ view }) => view.current ?? []))
  }, [faults, refusals])

  const names = unique(faults.map(({ name }) => name))
  const fields = [...names.slice(0, MOST_NAMED), ...(names.length > MOST_NAMED ? ["…"] : [])].join(
    ", ",
  )
  return {
    signIn,
    page,
    summary: refusals && fields ? t("error.fixFields", { fields }) : undefined,
    show: () => setRefusals((count) => count + 1),
  }
}
