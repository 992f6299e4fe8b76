import { execFileSync } from "node:child_process"
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs"
import { tmpdir } from "node:os"
import { join, resolve } from "node:path"
import { Platform } from "react-native"
import { fonts } from "app/theme/tokens"

// Generates this preset's native project as a release would, outside the checkout.
// That writes text files from Expo's template, and needs no SDK.
const PLATFORM = Platform.OS
const ANDROID = PLATFORM === "android"
const roots = []
afterAll(() => roots.forEach((root) => rmSync(root, { recursive: true })))

function prebuild(productId = "") {
  const root = mkdtempSync(join(tmpdir(), "diary-native-"))
  roots.push(root)
  for (const name of ["app.config.ts", "package.json", "assets", "plugins", "modules"])
    cpSync(name, join(root, name), { recursive: true })
  symlinkSync(resolve("node_modules"), join(root, "node_modules"), "junction")
  const env = {
    ...process.env,
    NODE_ENV: "production",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_INSIGHTS_PRODUCT_ID: productId,
  }
  const run = (bin, args) =>
    execFileSync(process.execPath, [resolve("node_modules/expo/bin", bin), ...args], {
      cwd: root,
      env,
      encoding: "utf8",
      stdio: "pipe",
    })
  run("cli", [
    "prebuild",
    "--no-install",
    "--platform",
    PLATFORM,
    "--template",
    resolve("node_modules/expo/template.tgz"),
  ])

  const read = (path) => readFileSync(join(root, PLATFORM, path), "utf8")
  const extraPath = /'(\.\.\/modules\/optional)'/.exec(
    read(ANDROID ? "settings.gradle" : "Podfile"),
  )?.[1]
  const searchPaths = extraPath ? [join(root, PLATFORM, extraPath)] : []
  const linked = JSON.parse(
    run("autolinking", [
      "search",
      ...searchPaths,
      "--json",
      "--platform",
      ANDROID ? "android" : "apple",
    ]),
  )
  return { read, linked }
}

function permissionsIn(manifest) {
  const tags = manifest.match(/<uses-permission[^>]*>/g) ?? []
  return tags.map((tag) => ({
    name: /name="[^"]*?(\w+)"/.exec(tag)[1],
    removed: tag.includes('node="remove"'),
  }))
}

function checkAndroid({ read, linked }) {
  const manifest = read("app/src/main/AndroidManifest.xml")
  const ofLibraries = Object.values(linked).flatMap(({ path }) => {
    try {
      return permissionsIn(readFileSync(join(path, "android/src/main/AndroidManifest.xml"), "utf8"))
    } catch {
      return []
    }
  })
  const own = permissionsIn(manifest)
  const removed = own.filter((permission) => permission.removed).map(({ name }) => name)
  const asked = [...own, ...ofLibraries]
    .map(({ name }) => name)
    .filter((name) => !removed.includes(name))
  expect([...new Set(asked)].sort()).toEqual([
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "DETECT_SCREEN_CAPTURE",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ])
  expect(manifest).toContain('android:allowBackup="false"')
  expect(manifest).toMatch(/mlkit.vision.DEPENDENCIES" tools:node="remove"/)
  expect(read("gradle.properties")).toContain("expo.camera.barcode-scanner-enabled=false")
  expect(read("app/proguard-rules.pro")).toContain("-dontwarn com.google.mlkit.**")
  // The camera's ready-built library links ML Kit, whatever that property says.
  expect(require("../../package.json").expo.autolinking.android.buildFromSource).toEqual([
    "expo-camera",
  ])
  for (const family of Object.values(fonts))
    expect(read(`app/src/main/assets/fonts/${family}.ttf`)).not.toBe("")
  expect(permissionsIn(read("app/src/debug/AndroidManifest.xml"))).toContainEqual({
    name: "INTERNET",
    removed: false,
  })
}

function checkIos({ read, linked }) {
  const plist = read("TreatmentDiary/Info.plist")
  expect(plist.match(/NS\w+UsageDescription/g).sort()).toEqual([
    "NSCameraUsageDescription",
    "NSFaceIDUsageDescription",
    "NSPhotoLibraryAddUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ])
  const project = read("TreatmentDiary.xcodeproj/project.pbxproj")
  const embedded = plist
    .match(/\w+\.ttf/g)
    .map((file) => read(new RegExp(`path = "([^"]*${file})"`).exec(project)[1]))
  // A font's name table spells its PostScript name in UTF-16.
  const names = embedded.join().replaceAll("\0", "")
  for (const family of Object.values(fonts)) expect(names.includes(family)).toBe(true)
  expect(plist).toContain("UIApplicationSceneManifest")
  expect(read("Podfile.properties.json")).toMatch(/barcode-scanner-enabled": "false"/)
  expect(plist).not.toMatch(/UIBackgroundModes|UIFileSharingEnabled/)
  expect(read("TreatmentDiary/TreatmentDiary.entitlements")).not.toContain("<key>")
  expect(linked).toHaveProperty("diary-privacy")
}

test("a release asks for no more than it needs, and links no billing without a product", () => {
  const project = prebuild()
  ;(ANDROID ? checkAndroid : checkIos)(project)
  expect(project.linked).not.toHaveProperty("store-billing")
}, 180_000)

test("a store product links the billing module", () => {
  expect(prebuild("insights").linked).toHaveProperty("store-billing")
}, 180_000)
