import AsyncStorage from "@react-native-async-storage/async-storage"
import type { PhotoDestination } from "app/rules/editor/drafts"
import type { Entitlement } from "app/rules/insights/purchases"
import type { Instant } from "app/rules/records"

export interface CameraSetup {
  facing: "front" | "back"
  usesTimer: boolean
}

/** Everything kept outside the database. None of it is exported. */
interface Preferences {
  noticeSeen: boolean
  lockEnabled: boolean
  camera: CameraSetup
  /** Written by format 1 alone. Its upgrade moves this into the database. */
  lastExportAt: Instant
  /** Where an open picker's photos belong, should Android close the app behind it. */
  photoDestination: PhotoDestination
  /** Set while all data is being deleted, should the app end meanwhile. */
  deletingAll: true
  entitlement: Entitlement
}

export async function readPreference<Key extends keyof Preferences>(
  key: Key,
): Promise<Preferences[Key] | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? "null")
}

export function writePreference<Key extends keyof Preferences>(
  key: Key,
  value: Preferences[Key] | null,
): Promise<void> {
  return value === null
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, JSON.stringify(value))
}
