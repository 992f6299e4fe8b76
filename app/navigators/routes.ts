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
import type { FollowUpStart } from "app/models/editors/follow-up-editor"
import type { SessionStart } from "app/models/editors/session-editor"
import type { SketchStart } from "app/models/editors/sketch-editor"
import type { PairOrigin } from "app/models/queries/photos"
import type { Outline } from "app/rules/map/outlines"
import type { Day, PhotoFilter, PhotoTag, SessionFilter } from "app/rules/records"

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
  FollowUpEditor: FollowUpStart
  /** A session's or a sketch's. */
  MapViewer: { id: string; outline: Outline; pointId?: string }
  PlaceHistory: { place: string }
  /** It swipes through what the filter selects. */
  PhotoViewer: { id: string; filter: PhotoFilter }
  /** The earlier photos, and where the shots go if that is known. */
  MatchPhoto: { ids: string[]; sessionId?: string; tag?: PhotoTag }
  /** With no session it shares Compare's pair. */
  Share: PairOrigin
  ShareRecord: { filter: SessionFilter }
  ChoosePair: undefined
  OldPhotos: { treatmentId?: string | null }
  SketchEditor: SketchStart
  ConvertedSketch: { id: string }
  Regimen: undefined
  /** An id that nothing has yet makes a new record. */
  TreatmentEditor: { id: string; track?: true }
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
