import { checkDay } from "app/rules/days"
import { LIMITS } from "app/rules/limits"
import { type FieldProblems, refuseIf } from "app/rules/problem"
import type { Instant, Session, Sketch } from "app/rules/records"
import { checkLength } from "app/rules/text"
import { copyMaps, type DraftTools, toDraftMaps, toStoredMaps } from "./draft-maps"
import type { SketchDraft, SketchFields } from "./drafts"

/** A base gives its treatment, positions, products and amounts, never its notes. */
export function newSketchDraft(
  base: Session | Sketch | null,
  fields: Partial<SketchFields>,
  tools: DraftTools,
): SketchDraft {
  return {
    kind: "sketch",
    mirror: false,
    id: tools.newId(),
    isNew: true,
    fields: { treatmentId: base?.treatmentId ?? null, plannedDate: null, notes: "", ...fields },
    maps: copyMaps(base?.maps ?? [], tools),
  }
}

export function draftOfSketch(sketch: Sketch, tools: DraftTools): SketchDraft {
  const { id, treatmentId, plannedDate, notes } = sketch
  return {
    kind: "sketch",
    mirror: false,
    id,
    isNew: false,
    fields: { treatmentId, plannedDate, notes },
    maps: toDraftMaps(sketch.maps, tools.decimalMark),
  }
}

export function sketchFieldProblems(fields: SketchFields): FieldProblems<SketchFields> {
  return {
    plannedDate: fields.plannedDate === null ? undefined : checkDay(fields.plannedDate),
    notes: checkLength(fields.notes, LIMITS.notes),
  }
}

export function toSketch(
  draft: SketchDraft,
  { stored, now }: { stored: Sketch | null; now: Instant },
  tools: DraftTools,
): Sketch {
  refuseIf(stored?.status === "converted" ? { code: "sketchConverted" } : undefined)
  Object.values(sketchFieldProblems(draft.fields)).forEach(refuseIf)
  return {
    id: draft.id,
    ...draft.fields,
    status: "proposed",
    convertedSessionId: null,
    createdAt: stored?.createdAt ?? now,
    maps: toStoredMaps(draft.maps, tools),
  }
}
