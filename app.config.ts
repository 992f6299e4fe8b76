import type { ExpoConfig } from "expo/config"

const APP_ID = process.env.APP_ID ?? "com.example.treatmentdiary"
const PAGE = "#F4F2F1"
const CAMERA = "Takes photos for your diary. They stay on this device."

// What the template and the libraries would add. Android 7 to 9 cameras need the write
// permission, and expo-screen-capture needs its own to start, so those two stay.
const BLOCKED = [
  "INTERNET",
  "ACCESS_WIFI_STATE",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
  "READ_EXTERNAL_STORAGE",
  "READ_MEDIA_IMAGES",
]

const FONTS = [
  ...["400Regular", "500Medium", "700Bold"].map(
    (weight) => `@expo-google-fonts/space-grotesk/${weight}/SpaceGrotesk_${weight}.ttf`,
  ),
  "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf",
].map((file) => `./node_modules/${file}`)

const config: ExpoConfig = {
  name: "Treatment Diary",
  slug: "aesthetic-treatment-diary",
  version: "1.1.0",
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: "Saves an image that you chose to share.",
      // Lets dates and times follow the phone's language, though the text is English.
      CFBundleAllowMixedLocalizations: true,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: PAGE },
    blockedPermissions: [
      ...BLOCKED.map((name) => `android.permission.${name}`),
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/icon.png" },
  plugins: [
    // Mods run in reverse, so this must stay above expo-notifications.
    "./plugins/without-push.js",
    "./plugins/with-debug-internet.js",
    ...(process.env.EXPO_PUBLIC_INSIGHTS_PRODUCT_ID ? ["./plugins/with-store-billing.js"] : []),
    ["expo-notifications", { icon: "./assets/notification.png", color: "#A54F31" }],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA,
        photosPermission: "Copies the photos that you choose into your diary.",
        microphonePermission: false,
      },
    ],
    "./plugins/without-ml-kit.js",
    [
      "expo-camera",
      {
        cameraPermission: CAMERA,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-build-properties",
      {
        // Built with the iOS 27 SDK, an app without scenes crashes at launch.
        ios: { enableSceneSupport: true },
        // The camera still names ML Kit's classes, and a minified build would stop on them.
        android: { extraProguardRules: "-dontwarn com.google.mlkit.**" },
      },
    ],
    ["expo-local-authentication", { faceIDPermission: "Unlocks your diary." }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 220, backgroundColor: PAGE }],
    ["expo-font", { fonts: FONTS }],
    "expo-localization",
  ],
}

export default config
