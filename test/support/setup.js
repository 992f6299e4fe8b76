import "react-native-gesture-handler/jestSetup"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { followDevice } from "app/models/stores/app-store"
import { setDiaryInSight } from "app/platform/system-prompts"
import { phone } from "./phone"

// Hermes has none of these, and Expo gives it this polyfill of streams.
for (const name of [
  "CompressionStream",
  "DecompressionStream",
  "ReadableStream",
  "WritableStream",
  "TransformStream",
  "WebAssembly",
  "crypto",
]) {
  delete globalThis[name]
}
Object.assign(globalThis, require("web-streams-polyfill"))

jest.mock("sharp", () => globalThis.requireOutside("sharp"))
jest.mock("expo-sqlite", () => require("./fakes/sqlite"))
jest.mock("expo-file-system", () => require("./fakes/file-system"))
jest.mock("expo-file-system/legacy", () => require("./fakes/file-system").legacy)
jest.mock("react-native-reanimated", () =>
  Object.create(jest.requireActual("react-native-reanimated"), {
    useAnimatedSensor: {
      value: () => ({ sensor: { get: () => require("./phone").phone.gravity } }),
    },
  }),
)
jest.mock("expo-image-manipulator", () => require("./fakes/image-manipulator"))
jest.mock("expo-notifications", () => require("./fakes/notifications"))
jest.mock("expo-image-picker", () => require("./fakes/devices").imagePicker)
jest.mock("expo-document-picker", () => require("./fakes/devices").documentPicker)
jest.mock("expo-sharing", () => require("./fakes/devices").sharing)
jest.mock("expo-localization", () => require("./fakes/devices").localization)
jest.mock("expo-network", () => require("./fakes/devices").network)
jest.mock("expo-local-authentication", () => require("./fakes/devices").localAuthentication)
jest.mock("expo-screen-capture", () => require("./fakes/devices").screenCapture)
jest.mock("expo-keep-awake", () => require("./fakes/devices").keepAwake)
jest.mock("expo-print", () => require("./fakes/devices").print)
jest.mock("expo-camera", () => require("./fakes/camera"))
jest.mock("react-native-keyboard-controller", () => require("./fakes/keyboard"))
jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
  getRandomValues: require("node:crypto").randomFillSync,
}))
jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn(async () => {}) }))
jest.mock("expo", () =>
  Object.create(jest.requireActual("expo"), {
    requireOptionalNativeModule: {
      value: (name) =>
        require("./fakes/devices").localModule(name, require("react-native").Platform.OS),
    },
  }),
)
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"))

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
)
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }))
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}))
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measure = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measure(800),
    measureFirstChildLayout: measure(800),
    measureItemLayout: measure(80),
  }
})

beforeEach(async () => {
  jest.useRealTimers()
  jest.clearAllMocks()
  setTimeZone("Europe/London")
  phone.reset()
  followDevice()
  setDiaryInSight(true)
  await AsyncStorage.clear()
})

afterAll(() => phone.dispose())
