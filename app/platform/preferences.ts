import AsyncStorage from "@react-native-async-storage/async-storage"
import type { Entitlement } from "app/rules/purchases"
import type { Instant, PhotoTag } from "app/rules/records"

/** Where a picker's photos belong, should Android close the app behind it. */
export type PhotoDestination = { tag: PhotoTag } & ({ draftKey: string } | { sessionId: string })

/** Everything kept outside the database. None of it is exported. */
interface Preferences {
  noticeSeen: boolean
  lockEnabled: boolean
  lastExportAt: Instant
  photoDestination: PhotoDestination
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
