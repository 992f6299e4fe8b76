const { join } = require("node:path")
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins")

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest
const INTERNET = "android.permission.INTERNET"

/** The main manifest removes INTERNET. Debug builds alone get it back, to reach Metro. */
module.exports = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      for (const variant of ["debug", "debugOptimized"]) {
        const path = join(
          mod.modRequest.platformProjectRoot,
          "app/src",
          variant,
          "AndroidManifest.xml",
        )
        const file = await readAndroidManifestAsync(path)
        const others = (file.manifest["uses-permission"] ?? []).filter(
          ({ $ }) => $["android:name"] !== INTERNET,
        )
        file.manifest["uses-permission"] = [
          ...others,
          { $: { "android:name": INTERNET, "tools:node": "replace" } },
        ]
        await writeAndroidManifestAsync(path, file)
      }
      return mod
    },
  ])
