const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env")

/** Gives tests the real process's time zone, and native addons that are loaded only once. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    this.global.setTimeZone = (zone) => (process.env.TZ = zone)
    this.global.requireOutside = require
  }
}
