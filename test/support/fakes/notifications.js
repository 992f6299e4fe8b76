import { randomUUID } from "node:crypto"
import { phone } from "test/support/phone"

export const AndroidImportance = { DEFAULT: 5 }
export const SchedulableTriggerInputTypes = { DATE: "date" }
export const tapListeners = new Set()

export const setNotificationChannelAsync = jest.fn(async () => {})
export const setNotificationHandler = jest.fn()
export const getPresentedNotificationsAsync = async () =>
  [...phone.tray.values()].map((request) => ({ request }))
export const dismissNotificationAsync = async (id) => void phone.tray.delete(id)
export const getPermissionsAsync = async () => ({
  granted: phone.notificationStatus === "granted",
  canAskAgain: phone.notificationStatus === "undetermined",
})
export const requestPermissionsAsync = jest.fn(async () => ({
  status: (phone.notificationStatus = phone.notificationAnswer),
}))

export const getAllScheduledNotificationsAsync = async () => [...phone.notifications.values()]
export const cancelScheduledNotificationAsync = async (id) => void phone.notifications.delete(id)

export const scheduleNotificationAsync = jest.fn(async (request) => {
  if (request.trigger.date < Date.now() + 1000)
    throw new Error("iOS refuses a date that has passed")
  const identifier = randomUUID()
  phone.notifications.set(identifier, { identifier, ...request })
  return identifier
})

export const getLastNotificationResponse = () => phone.lastTap
export const clearLastNotificationResponse = () => (phone.lastTap = null)
export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener)
  return { remove: () => tapListeners.delete(listener) }
}
