const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins")

const NAME = "com.google.mlkit.vision.DEPENDENCIES"

/** expo-camera's manifest asks Play to download a barcode scanner, even with scanning off. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    const others = (application["meta-data"] ?? []).filter(({ $ }) => $["android:name"] !== NAME)
    application["meta-data"] = [...others, { $: { "android:name": NAME, "tools:node": "remove" } }]
    return mod
  })
