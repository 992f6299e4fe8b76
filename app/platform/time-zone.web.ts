import type * as Phone from "./time-zone"

export const readTrueZone: typeof Phone.readTrueZone = () => null
