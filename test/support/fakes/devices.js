import { mkdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import sharp from "sharp"
import { phone } from "test/support/phone"

async function takeAssets() {
  await phone.whilePrompting?.()
  const assets = phone.pickerAssets.splice(0)
  return assets.length ? { canceled: false, assets } : { canceled: true, assets: null }
}

export const imagePicker = {
  launchImageLibraryAsync: jest.fn(takeAssets),
  launchCameraAsync: jest.fn(takeAssets),
  getCameraPermissionsAsync: async () => ({ granted: phone.cameraHeld }),
  requestCameraPermissionsAsync: async () => {
    await phone.whileAskingForCamera?.()
    return { granted: (phone.cameraHeld = phone.cameraGranted) }
  },
  getPendingResultAsync: async () =>
    phone.strandedAssets.length
      ? { canceled: false, assets: phone.strandedAssets.splice(0) }
      : null,
}

export const documentPicker = {
  getDocumentAsync: jest.fn(async () => ({
    canceled: !phone.pickedDocument,
    assets: phone.pickedDocument && [phone.pickedDocument],
  })),
}

export const sharing = {
  async shareAsync(uri, options) {
    phone.shared.push({ uri, ...options, bytes: readFileSync(uri.replace("file://", "")) })
  },
}

export const localization = {
  getLocales: () => [phone.locale],
  getCalendars: () => [
    { firstWeekday: phone.firstWeekday, uses24hourClock: true, timeZone: phone.timeZone },
  ],
}

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: phone.online }),
  addNetworkStateListener(listener) {
    const { connectionListeners } = phone
    connectionListeners.add(listener)
    return { remove: () => connectionListeners.delete(listener) }
  },
}

export const localAuthentication = {
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: async () => Number(phone.passcode),
  authenticateAsync: jest.fn(async () => {
    await phone.whilePrompting?.()
    return phone.authenticates ? { success: true } : { success: false, error: "user_cancel" }
  }),
}

export const screenCapture = {
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}

export const keepAwake = {
  activateKeepAwakeAsync: async (tag) => void phone.awakeFor.add(tag),
  deactivateKeepAwake: async (tag) => void phone.awakeFor.delete(tag),
}

/** Its "PDF" is the page that it was given. */
export const print = {
  printToFileAsync: jest.fn(async ({ html }) => {
    mkdirSync(join(phone.root, "cache/Print"), { recursive: true })
    const path = join(phone.root, "cache/Print/page.pdf")
    writeFileSync(path, html)
    return { uri: `file://${path}` }
  }),
}

export const closeShareSheet = jest.fn(async () => {})

async function replaceWithJpeg(uri, quality) {
  const path = uri.replace("file://", "")
  writeFileSync(
    path,
    await sharp(readFileSync(path)).flatten({ background: "#fff" }).jpeg({ quality }).toBuffer(),
  )
}

export function localModule(name, platform) {
  if (name === "WhiteGround") return platform === "android" ? { replaceWithJpeg } : null
  if (name === "StoreBilling") return phone.billing
  const excludeFromBackup = async (uri) => void phone.excludedFromBackup.push(uri)
  return name === "DiaryPrivacy" && platform === "ios"
    ? {
        excludeFromBackup,
        closeShareSheet,
        availableCapacity: async () => phone.freeSpace + phone.purgeableSpace,
      }
    : null
}
