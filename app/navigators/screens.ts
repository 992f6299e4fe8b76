import { onDemand } from "app/components/on-demand"
import { CalendarTab } from "app/screens/calendar/calendar-tab"

// Start-up runs the Calendar alone. Every other screen loads when it is wanted.

export const TAB_SCREENS = {
  Calendar: CalendarTab,
  Sessions: onDemand(async () => (await import("app/screens/sessions/sessions-tab")).SessionsTab),
  Sketches: onDemand(async () => (await import("app/screens/sketches/sketches-tab")).SketchesTab),
  Shelf: onDemand(async () => (await import("app/screens/shelf/shelf-tab")).ShelfTab),
  Insights: onDemand(async () => (await import("app/screens/insights/insights-tab")).InsightsTab),
}

export const STACK_SCREENS = {
  SessionEditor: onDemand(
    async () => (await import("app/screens/editor/session-form")).SessionEditorPage,
  ),
  SessionDetail: onDemand(
    async () => (await import("app/screens/sessions/session-detail")).SessionDetail,
  ),
  PhotoViewer: onDemand(
    async () => (await import("app/screens/sessions/photo-viewer")).PhotoViewer,
  ),
  Share: onDemand(async () => (await import("app/screens/share/share-page")).SharePage),
  SketchEditor: onDemand(
    async () => (await import("app/screens/editor/sketch-form")).SketchEditorPage,
  ),
  ConvertedSketch: onDemand(
    async () => (await import("app/screens/sketches/converted-sketch")).ConvertedSketch,
  ),
  Regimen: onDemand(async () => (await import("app/screens/regimen/regimen-page")).RegimenPage),
  TreatmentEditor: onDemand(
    async () => (await import("app/screens/regimen/treatment-editor")).TreatmentEditor,
  ),
  ProductEditor: onDemand(
    async () => (await import("app/screens/shelf/product-editor")).ProductEditor,
  ),
  AdjustStock: onDemand(async () => (await import("app/screens/shelf/adjust-stock")).AdjustStock),
  Settings: onDemand(async () => (await import("app/screens/settings/settings-page")).SettingsPage),
  Export: onDemand(async () => (await import("app/screens/settings/export-page")).ExportPage),
  Restore: onDemand(async () => (await import("app/screens/settings/restore-page")).RestorePage),
}

export const WelcomePage = onDemand(
  async () => (await import("app/screens/start/welcome-page")).WelcomePage,
)

/** In the order that someone who has just opened the app is likely to want them. */
export const WARMED_SCREENS = [
  TAB_SCREENS.Sessions,
  STACK_SCREENS.SessionEditor,
  STACK_SCREENS.SessionDetail,
]
