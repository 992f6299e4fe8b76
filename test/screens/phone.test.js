import { readFileSync, rmSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { authenticateAsync } from "expo-local-authentication"
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture"
import { Platform } from "react-native"
import { writePreference } from "app/platform/preferences"
import {
  find,
  gone,
  launch,
  openMap,
  pickMoment,
  prepare,
  press,
  pressAndroidBack,
  see,
  setAppState,
  settle,
  tapMap,
  type,
} from "test/support/app"
import { exportBytes, offerFile } from "test/support/backups"
import { setClock } from "test/support/clock"
import { addTreatment, importedPhoto, logSession, photoFiles, photoPath } from "test/support/diary"
import { closeShareSheet } from "test/support/fakes/devices"
import { tapListeners } from "test/support/fakes/notifications"
import { phone } from "test/support/phone"

const ANDROID = Platform.OS === "android"
const diaryShows = () =>
  !!screen.queryByTestId("day-2027-03-03") || !!screen.queryByLabelText("Notes")

beforeEach(() => setClock("2027-03-03T08:00"))

async function launchWithTreatment(fields) {
  await prepare((diary) => addTreatment(diary, fields))
  await launch()
}

describe("privacy", () => {
  test("the diary's folders are kept out of iCloud, and out of the app switcher", async () => {
    await launchWithTreatment()
    const excluded = new Set(phone.excludedFromBackup.map((uri) => uri.split("/").at(-1)))
    expect([...excluded]).toEqual(ANDROID ? [] : ["SQLite", "photos"])
    expect(
      ANDROID ? preventScreenCaptureAsync : enableAppSwitcherProtectionAsync,
    ).toHaveBeenCalled()
    await setAppState(ANDROID ? "background" : "inactive")
    expect([diaryShows(), !!screen.queryByTestId("cover")]).toEqual([false, true])
    await setAppState("active")
    expect([diaryShows(), authenticateAsync.mock.calls]).toEqual([true, []])
  })

  test("the lock needs the owner to turn on, at each start and on each return", async () => {
    await launchWithTreatment()
    await press("Settings")
    phone.passcode = false
    await press("App lock", "switch")
    await see("Set a passcode on this phone first.")
    phone.passcode = true
    await press("App lock", "switch")

    phone.authenticates = false
    await launch("Unlock")
    await settle(100)
    expect(diaryShows()).toBe(false)
    phone.authenticates = true
    await press("Unlock")
    await press("Log session")
    await type("Notes", "half written")

    phone.authenticates = false
    await setAppState("background", "active")
    expect([diaryShows(), closeShareSheet.mock.calls.length]).toEqual([false, ANDROID ? 0 : 1])
    phone.authenticates = true
    await press("Unlock")
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("half written")
  })

  test("a screen that Android rebuilt behind a picker is covered and locked as before", async () => {
    await writePreference("lockEnabled", true)
    await launchWithTreatment()
    await press("Log session")
    phone.whilePrompting = () => new Promise(() => {})
    await press("Take photo")
    phone.whilePrompting = null
    await launch()
    expect(new Set(preventScreenCaptureAsync.mock.calls.flat()).size).toBe(ANDROID ? 2 : 0)
    phone.authenticates = false
    await setAppState("background", "active")
    expect(diaryShows()).toBe(false)
  })

  test("a removed passcode does not lock the owner out", async () => {
    await writePreference("lockEnabled", true)
    Object.assign(phone, { passcode: false, authenticates: false })
    await launchWithTreatment()
    expect(diaryShows()).toBe(true)
  })

  test("the app's own picker does not trigger the lock, unless it is left open for long", async () => {
    await writePreference("lockEnabled", true)
    await launchWithTreatment()
    await press("Log session")
    await find("button", "Take photo")
    phone.authenticates = false

    async function useCamera(whileAway) {
      let leaveCamera
      phone.whilePrompting = () => new Promise((resolve) => (leaveCamera = resolve))
      await press("Take photo")
      phone.whilePrompting = null
      await setAppState(ANDROID ? "background" : "inactive")
      await whileAway?.()
      await act(async () => leaveCamera())
      await setAppState("active")
    }
    await useCamera()
    expect(diaryShows()).toBe(true)
    await useCamera(() => (ANDROID ? setClock("2027-03-03T09:00") : setAppState("background")))
    expect(diaryShows()).toBe(false)
  })
})

describe("reminders", () => {
  test("denied, the switch offers the settings, and nothing is scheduled until they allow it", async () => {
    phone.notificationAnswer = "denied"
    await prepare(() => {})
    await launch()
    await press("Add your first treatment")
    await type("Name", "Peel")
    await type("Every (days)", "7")
    await press("Reminder", "switch")
    await find("link", "Notifications off — open settings")
    await press("Save")
    await find("button", "Next month")
    await settle(200)
    expect(phone.notifications.size).toBe(0)
    phone.notificationStatus = "granted"
    await setAppState("background", "active")
    await waitFor(() => expect(phone.notifications.size).toBe(1))
  })

  test("a tap opens its day, whether or not the app was running", async () => {
    const tap = (day) => ({ notification: { request: { content: { data: { day } } } } })
    phone.lastTap = tap("2027-03-29")
    await launchWithTreatment()
    await see("Monday, March 29, 2027")
    await press("Settings")
    await act(async () => tapListeners.forEach((listener) => listener(tap("2027-05-04"))))
    expect(await see("Tuesday, May 4, 2027")).toBeOnTheScreen()
    expect(screen.getByText("May 2027")).toBeOnTheScreen()
  })
})

test("today moves on return to the app, and a due item becomes overdue", async () => {
  await launchWithTreatment()
  setClock("2027-03-30T00:01")
  await setAppState("background", "active")
  await press(/1 day overdue/)
  await press("Save")
  await gone("Overdue")
  await waitFor(() =>
    expect(screen.getByTestId("day-2027-03-30").props.accessibilityLabel).toMatch(
      /Today, Needling logged/,
    ),
  )
})

test("today moves at midnight, while the app is open", async () => {
  setClock("2027-03-03T23:59:59.500")
  await launchWithTreatment()
  setClock("2027-03-04T00:00:00.100")
  expect(await see("Thursday, March 4, 2027")).toBeOnTheScreen()
})

test("a refused date and a full disk each say why, and the form keeps everything", async () => {
  await launchWithTreatment()
  await press("Log session")
  await type("Notes", "kept")
  await pickMoment("Date", "2027-03-05T12:00")
  await press("Save")
  await see(/Plans belong in sketches/)
  await pickMoment("Date", "2027-03-04T12:00")
  phone.fault = { at: /insert into "sessions"/, message: "database or disk is full" }
  await press("Save")
  await see(/storage is full/)
  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("kept")

  phone.fault = null
  const save = screen.getByRole("button", { name: "Save" })
  fireEvent.press(save)
  fireEvent.press(save)
  await press("Sessions", "tab")
  expect(await screen.findAllByTestId("session-row")).toHaveLength(1)
})

test("going back closes a sheet, then the map, then the editor, and loses nothing", async () => {
  const back = (button) => (ANDROID ? pressAndroidBack() : press(button))
  await launchWithTreatment()
  await press("Log session")
  await openMap()
  await tapMap(204, 216)
  expect(screen.getByTestId("map-point")).toHaveAccessibleName("Point 1, Left cheek")
  await press("More")
  await press("List of points")
  await see("Add a point by place")
  await back("Close")
  await gone("Add a point by place")
  await back("Back")
  await see("Face front · 1 point")
  await back("Back")
  await press(/Continue draft/)
  await see("Face front · 1 point")

  await back("Back")
  await press("Settings")
  await press("Regimen")
  await press("Add treatment")
  await type("Name", "typed")
  await back("Back")
  await press("Keep editing")
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("typed")
})

test("a missing photo file gets a placeholder", async () => {
  await prepare(async (diary) =>
    logSession(diary, {
      treatmentId: await addTreatment(diary),
      photos: [await importedPhoto(diary)],
    }),
  )
  for (const name of photoFiles()) rmSync(photoPath(name))
  await launch()
  expect(await screen.findByLabelText("Photo missing")).toBeOnTheScreen()
})

test("a database that will not open is offered raw, and opens on a later try", async () => {
  await prepare(async (diary) =>
    logSession(diary, {
      treatmentId: await addTreatment(diary),
      photos: [await importedPhoto(diary)],
    }),
  )
  phone.kill()
  const path = join(phone.root, "documents/SQLite/diary.db")
  const whole = readFileSync(path)
  const broken = Buffer.from(whole).fill(7, 0, 100)
  writeFileSync(path, broken)

  await launch("Try again")
  await press("Share the raw file")
  expect([phone.shared[0].bytes.equals(broken), photoFiles().length]).toEqual([true, 2])
  writeFileSync(path, whole)
  await press("Try again")
  expect(await screen.findByTestId("logged-row")).toBeOnTheScreen()
})

test("a new phone restores from the first-run screen, and gets its reminders back", async () => {
  const backup = await prepare(async (diary) => {
    await logSession(diary, {
      treatmentId: await addTreatment(diary, { reminderOn: true }),
      photos: [await importedPhoto(diary)],
    })
    return exportBytes(diary)
  })
  phone.reset()
  await writePreference("noticeSeen", null)
  offerFile(backup)

  await launch("Continue")
  await press("Restore from backup")
  await press("Choose file")
  await press("Replace diary")
  expect(await screen.findByTestId("logged-row")).toHaveTextContent(/Needling.*1 photo/)
  await waitFor(() => expect(phone.notifications.size).toBe(1))
})
