import type * as Phone from "./notifications"

const needsPhone = async () => "needsPhone" as const
const refuse = () => Promise.reject(new Error("Reminders need a phone"))

export const readNotificationPermission: typeof Phone.readNotificationPermission = needsPhone
export const askNotificationPermission: typeof Phone.askNotificationPermission = needsPhone
export const listNotificationIds: typeof Phone.listNotificationIds = async () => []
export const scheduleNotification: typeof Phone.scheduleNotification = refuse
export const cancelNotification: typeof Phone.cancelNotification = refuse
export const dismissShownNotifications: typeof Phone.dismissShownNotifications = async () => {}
export const onNotificationTap: typeof Phone.onNotificationTap = () => () => {}
