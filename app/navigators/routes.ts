import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import {
  type CompositeScreenProps,
  type NavigatorScreenParams,
  useNavigation,
} from "@react-navigation/native"
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack"
import type { SessionStart } from "app/models/editors/session-editor"
import type { SketchStart } from "app/models/editors/sketch-editor"
import type { DraftPhoto } from "app/rules/drafts"
import type { Day } from "app/rules/records"

export type TabRoutes = {
  Calendar: { day: Day } | undefined
  Sessions: undefined
  Sketches: undefined
  Shelf: undefined
  Insights: undefined
}

export type StackRoutes = {
  Welcome: undefined
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  SessionEditor: SessionStart
  SessionDetail: { id: string }
  PhotoViewer: { photos: DraftPhoto[]; index: number; sessionDate: Day }
  Share: { id: string }
  SketchEditor: SketchStart
  ConvertedSketch: { id: string }
  Regimen: undefined
  /** An id that nothing has yet makes a new record. */
  TreatmentEditor: { id: string }
  ProductEditor: { id: string }
  AdjustStock: { id: string }
  Settings: undefined
  Export: undefined
  Restore: undefined
}

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>
export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<"Tabs">
>

export function useStack(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation()
}
