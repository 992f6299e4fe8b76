import type { ComponentType } from "react"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, { makeMutable } from "react-native-reanimated"
import { Sheet } from "app/components/dialogs/sheet"
import { CalendarTab } from "app/screens/calendar/calendar-tab"
import { FollowUpEditorPage } from "app/screens/editor/follow-up-form"
import { SessionEditorPage } from "app/screens/editor/session-form"
import { SketchEditorPage } from "app/screens/editor/sketch-form"
import { ChoosePairPage } from "app/screens/insights/compare-view"
import { InsightsTab } from "app/screens/insights/insights-tab"
import { MapViewer } from "app/screens/map/map-viewer"
import { PlaceHistory } from "app/screens/map/place-history"
import { MatchPhotoPage } from "app/screens/photos/match-photo-page"
import { OldPhotosPage } from "app/screens/photos/old-photos-page"
import { PhotoViewer } from "app/screens/photos/photo-viewer"
import { RegimenPage } from "app/screens/regimen/regimen-page"
import { TreatmentEditor } from "app/screens/regimen/treatment-editor"
import { SessionDetail } from "app/screens/sessions/session-detail"
import { SessionsTab } from "app/screens/sessions/sessions-tab"
import { ExportPage } from "app/screens/settings/export-page"
import { RestorePage } from "app/screens/settings/restore-page"
import { SettingsPage } from "app/screens/settings/settings-page"
import { ShareRecordPage } from "app/screens/share/record-share"
import { SharePage } from "app/screens/share/share-page"
import { AdjustStock } from "app/screens/shelf/adjust-stock"
import { ProductEditor } from "app/screens/shelf/product-editor"
import { ShelfTab } from "app/screens/shelf/shelf-tab"
import { ConvertedSketch } from "app/screens/sketches/converted-sketch"
import { SketchesTab } from "app/screens/sketches/sketches-tab"
import type { StackRoutes, TabRoutes } from "./routes"

// Metro runs a module when its name is first used, so a screen costs nothing until it opens.

const tabs: ScreenList<TabRoutes> = {
  Calendar: () => CalendarTab,
  Sessions: () => SessionsTab,
  Sketches: () => SketchesTab,
  Shelf: () => ShelfTab,
  Insights: () => InsightsTab,
}

const stack: ScreenList<Omit<StackRoutes, "Welcome" | "Tabs">> = {
  SessionEditor: () => SessionEditorPage,
  FollowUpEditor: () => FollowUpEditorPage,
  SessionDetail: () => SessionDetail,
  MapViewer: () => MapViewer,
  PlaceHistory: () => PlaceHistory,
  PhotoViewer: () => PhotoViewer,
  MatchPhoto: () => MatchPhotoPage,
  OldPhotos: () => OldPhotosPage,
  Share: () => SharePage,
  ShareRecord: () => ShareRecordPage,
  ChoosePair: () => ChoosePairPage,
  SketchEditor: () => SketchEditorPage,
  ConvertedSketch: () => ConvertedSketch,
  Regimen: () => RegimenPage,
  TreatmentEditor: () => TreatmentEditor,
  ProductEditor: () => ProductEditor,
  AdjustStock: () => AdjustStock,
  Settings: () => SettingsPage,
  Export: () => ExportPage,
  Restore: () => RestorePage,
}

const ahead = [
  stack.SessionDetail,
  stack.SessionEditor,
  // A first use of these libraries would double the time that a map takes to open.
  () => [Animated, makeMutable(0)],
  () => [GestureDetector, Gesture.Manual()],
]

export const SCREENS: Screens = { tabs, stack, ahead, sheet: () => Sheet }

type ScreenList<Routes> = Record<keyof Routes, () => ComponentType<never>>

export interface Screens {
  tabs: Partial<typeof tabs>
  stack: Partial<typeof stack>
  /** The code that the likeliest taps need. */
  ahead: (() => unknown)[]
  sheet?: () => typeof Sheet
}
