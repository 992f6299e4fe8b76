import type { ReactElement } from "react"
import type { GlyphName } from "app/components/basics/glyph"
import { Badge } from "app/components/layout/surfaces"
import type { Category, Treatment } from "app/rules/records"

const ICONS: Record<Category, GlyphName> = {
  microneedling: "grain",
  injectable: "vaccines",
  skin: "spa",
  other: "auto-awesome",
}

export function TreatmentBadge({ treatment }: { treatment: Treatment | undefined }): ReactElement {
  return <Badge icon={ICONS[treatment?.category ?? "other"]} colour={treatment?.colour} />
}
