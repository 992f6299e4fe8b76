const { defineConfig } = require("@playwright/test")
const { PHONE, launchOptions } = require("./test/browser/support/find-browser")

const PORT = 8092

module.exports = defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.js",
  tsconfig: "test/tsconfig.json",
  fullyParallel: true,
  workers: "75%",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  reporter: "list",
  use: {
    ...PHONE,
    baseURL: `http://localhost:${PORT}`,
    permissions: ["camera"],
    actionTimeout: 20_000,
    launchOptions: launchOptions(),
  },
  webServer: {
    command: `node test/browser/support/serve.js dist ${PORT}`,
    port: PORT,
    reuseExistingServer: !process.env.CI,
  },
})
