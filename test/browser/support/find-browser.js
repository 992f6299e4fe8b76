const { existsSync } = require("node:fs")
const { delimiter, join } = require("node:path")
const { chromium } = require("@playwright/test")

const NAMES = ["chromium", "chromium-browser", "google-chrome"]

const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
  locale: "en-US",
  timezoneId: "Europe/London",
}

function findBrowser() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    NAMES.map((name) => join(folder, name)),
  )
  return [process.env.CHROMIUM, chromium.executablePath(), ...onPath].find(
    (path) => path && existsSync(path),
  )
}

/** Its camera shows a test pattern, or the video file that is given. */
const launchOptions = (cameraFile) => ({
  executablePath: findBrowser(),
  args: [
    "--use-fake-device-for-media-stream",
    ...(cameraFile ? [`--use-file-for-fake-video-capture=${cameraFile}`] : []),
  ],
})

module.exports = { PHONE, findBrowser, launchOptions }
