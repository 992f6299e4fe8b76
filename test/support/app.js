import AsyncStorage from "@react-native-async-storage/async-storage"
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native"
import { AppState, BackHandler, Platform } from "react-native"
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils"
import { setUpTests } from "react-native-reanimated"
import { startApp } from "app/app"
import { openDiary } from "app/services/diary"
import { setKeyboardVisible } from "./fakes/keyboard"
import { phone } from "./phone"

setUpTests()
// A screen's first use also compiles it.
configure({ asyncUtilTimeout: 30_000 })

const listeners = { appState: new Set(), back: new Set() }
const listenIn = (set) => (_event, listener) => {
  set.add(listener)
  return { remove: () => set.delete(listener) }
}

// Both come of running without a native side, whose timers and view handles these libraries expect.
const EXPECTED_NOISE = /not wrapped in act|scrollable node handle/
for (const level of ["warn", "error"]) {
  const print = console[level]
  console[level] = (...args) => EXPECTED_NOISE.test(args[0]) || print(...args)
}

beforeEach(() => {
  setKeyboardVisible(false)
  AppState.addEventListener = listenIn(listeners.appState)
  BackHandler.addEventListener = listenIn(listeners.back)
})

// What the last app left running must end before the next test gets a new phone.
afterEach(async () => {
  if (!screen.isDetached) screen.unmount()
  await settle(100)
})

/** Lets the database, and whatever reloads from it, catch up. */
export const settle = (ms = 30) => act(() => new Promise((wake) => setTimeout(wake, ms)))

/** Fills a diary before the app starts. */
export async function prepare(fill) {
  const result = await fill(await openDiary())
  await AsyncStorage.setItem("noticeSeen", "true")
  return result
}

/** Starts the app, as a new process if it is running. */
export async function launch(sign = "Next month") {
  if (!screen.isDetached) screen.unmount()
  await settle()
  phone.kill()
  const App = startApp()
  render(<App />)
  if (sign) await find("button", sign)
}

export const find = (role, name) => screen.findByRole(role, { name })
export const see = (text) => screen.findByText(text)
export const gone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull())

export async function press(name, role = "button") {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1))
  await settle()
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
  await settle()
}

/** Through iOS's inline picker, or Android's dialog. */
export async function pickMoment(label, moment) {
  const field = await screen.findByLabelText(label)
  if (Platform.OS === "android") fireEvent.press(field)
  const picker =
    Platform.OS === "android" ? DateTimePickerAndroid.open.mock.lastCall[0] : field.props
  await act(async () => picker.onValueChange({}, new Date(moment)))
}

/** Nothing lays views out under Jest, so each one that asks is told that it is 300 by 400. */
export async function layOut() {
  const asking = screen.UNSAFE_root.findAll((node) => node.type === "View" && node.props.onLayout)
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 300, height: 400 } }, persist() {} }
  await act(async () => asking.forEach((node) => node.props.onLayout(event)))
}

export async function openMap() {
  await press("Map")
  await find("button", "Undo")
  await layOut()
}

/** Each frame lists where the fingers are. They lift after the last. */
export async function touchMap(frames, beforeLift) {
  const { onTouchesDown, onTouchesMove, onTouchesUp } = getByGestureTestId("touches").handlers
  await act(async () => {
    onTouchesDown({ allTouches: frames[0] })
    for (const allTouches of frames.slice(1)) onTouchesMove({ allTouches })
    await beforeLift?.()
    onTouchesUp({ numberOfTouches: 0 }, { end() {} })
  })
  await settle()
}
export const tapMap = (x, y) => touchMap([[{ x, y }]])

export const tellAppState = (state) =>
  [...listeners.appState].forEach((listener) => listener(state))

export async function setAppState(...states) {
  for (const state of states) await act(async () => tellAppState(state))
}

export const pressAndroidBack = () =>
  act(async () => [...listeners.back].reverse().some((listener) => listener()))
