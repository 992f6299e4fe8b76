import type * as Phone from "./system-settings"

export const openSystemSettings: typeof Phone.openSystemSettings = async () => false
