import type { Session } from "app/rules/records"

type Linkable = Pick<Session, "id" | "localDate" | "touchUpOf"> & { treatmentId: string | null }

/** While this holds, the link stays. Once it does not, the touch-up is a full session. */
export function canTouchUp(full: Linkable, touchUp: Omit<Linkable, "touchUpOf">): boolean {
  return (
    full.id !== touchUp.id &&
    !full.touchUpOf &&
    full.treatmentId === touchUp.treatmentId &&
    full.localDate <= touchUp.localDate
  )
}
