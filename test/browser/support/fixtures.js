import { test as base, chromium, expect } from "@playwright/test"
import { loadIntoBrowser } from "test/sample/load"
import { sampleRecords } from "test/sample/records"
import { launchOptions, PHONE } from "./find-browser"
import { User } from "./user"

/** Every test fails on a page error, and on any request that leaves the app's origin. */
function watch(context, origin, faults) {
  context.on("weberror", (error) => faults.push(String(error.error().stack)))
  context.on("request", (request) => {
    const url = request.url().replace(/^blob:/, "")
    if (!url.startsWith(origin) && !url.startsWith("data:")) faults.push(`request to ${url}`)
  })
}

export async function openSample(user, url, { sessions = 12, change, ...options } = {}) {
  const today = options.today ?? new Date().toLocaleDateString("sv", { timeZone: PHONE.timezoneId })
  const records = sampleRecords({ sessions, seed: 7, today })
  change?.(records)
  await loadIntoBrowser(user.page, url, records, options)
  await user.page.goto("/")
  await user.button("Next month").waitFor()
  return records
}

export const test = base.extend({
  faults: async ({ baseURL: _ }, provide) => {
    const faults = []
    await provide(faults)
    expect(faults).toEqual([])
  },

  user: async ({ page, context, baseURL, faults }, provide) => {
    watch(context, baseURL, faults)
    await provide(new User(page))
  },

  /** Opens the app on a sample diary, which `change` may alter first. */
  withSample: async ({ user, baseURL }, provide) => {
    await provide((options) => openSample(user, baseURL, options))
  },

  /** Starts a browser of its own on one profile. Each further call quits it and starts it again. */
  launch: async ({ baseURL, faults }, provide, testInfo) => {
    let context
    await provide(async (cameraFile) => {
      await context?.close()
      context = await chromium.launchPersistentContext(testInfo.outputPath("profile"), {
        ...PHONE,
        ...launchOptions(cameraFile),
        permissions: ["camera"],
        baseURL,
      })
      watch(context, baseURL, faults)
      const user = new User(context.pages()[0])
      await user.page.goto("/")
      return user
    })
    await context?.close()
  },
})

export { expect }
