import type * as Phone from "./device-lock"

export const confirmOwner: typeof Phone.confirmOwner = async () => "needsPhone"
export const hideFromAppSwitcher: typeof Phone.hideFromAppSwitcher = async () => {}
export const closeShareSheet: typeof Phone.closeShareSheet = async () => {}
