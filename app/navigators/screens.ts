import type { ComponentProps, ComponentType } from "react"
import { onDemand } from "app/components/on-demand"
import { CalendarTab } from "app/screens/calendar/calendar-tab"
import type * as Later from "./later"

function later<Name extends keyof typeof Later>(name: Name) {
  type Props = ComponentProps<(typeof Later)[Name]> & object
  return onDemand(async () => (await import("./later"))[name] as ComponentType<Props>)
}

/** Start-up runs the Calendar alone. */
export const TAB_SCREENS = {
  Calendar: CalendarTab,
  Sessions: later("Sessions"),
  Sketches: later("Sketches"),
  Shelf: later("Shelf"),
  Insights: later("Insights"),
}

export const STACK_SCREENS = {
  SessionEditor: later("SessionEditor"),
  SessionDetail: later("SessionDetail"),
  PhotoViewer: later("PhotoViewer"),
  Share: later("Share"),
  SketchEditor: later("SketchEditor"),
  ConvertedSketch: later("ConvertedSketch"),
  Regimen: later("Regimen"),
  TreatmentEditor: later("TreatmentEditor"),
  ProductEditor: later("ProductEditor"),
  AdjustStock: later("AdjustStock"),
  Settings: later("Settings"),
  Export: later("Export"),
  Restore: later("Restore"),
}

export const Sheet = later("Sheet")
