import { utimesSync } from "node:fs"
import { join } from "node:path"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { selectionAsync } from "expo-haptics"
import { launchCameraAsync } from "expo-image-picker"
import { Platform } from "react-native"
import { readPreference, writePreference } from "app/platform/preferences"
import { sessionClockTime } from "app/rules/sessions/session-time"
import { openDiary } from "app/services/diary"
import { keepDraft } from "app/services/drafts"
import { arrivalsOf, noteArrivals } from "app/services/photo-arrivals"
import { inTurn } from "app/services/turns"
import {
  find,
  gone,
  launch,
  layOut,
  openMap,
  prepare,
  press,
  see,
  setAppState,
  settle,
  tapMap,
  tellAppState,
  type,
} from "test/support/app"
import { setClock } from "test/support/clock"
import {
  addTreatment,
  allRecords,
  cachedFiles,
  importedPhoto,
  logSession,
  newDraft,
  photoBytes,
  pickerAsset,
} from "test/support/diary"
import { fakeBilling } from "test/support/fakes/billing"
import { setKeyboardVisible } from "test/support/fakes/keyboard"
import { colourName, inspectImage } from "test/support/images"
import { phone } from "test/support/phone"

beforeEach(() => setClock("2027-03-03T08:00"))

/** Holds up every job and import, until the result is called. */
function holdJobs() {
  let release
  const held = new Promise((resolve) => (release = resolve))
  void inTurn(() => held)
  return () => act(async () => release())
}

async function launchWithSession({ locked } = {}) {
  await writePreference("lockEnabled", !!locked)
  await prepare(async (diary) => {
    const photo = { ...(await importedPhoto(diary)), view: "Left" }
    await logSession(diary, { treatmentId: await addTreatment(diary), photos: [photo] })
  })
  await launch()
  await settle(300)
}

const openSession = async () => fireEvent.press(await see("Open"))

async function leaveAndFailToUnlock() {
  phone.authenticates = false
  await setAppState("background", "active")
}
async function unlock() {
  phone.authenticates = true
  await press("Unlock")
}

describe("behind the lock", () => {
  test("an export that ends waits with its share sheet, however long, until the owner is back", async () => {
    await launchWithSession({ locked: true })
    await press("Settings")
    await press(/Export diary/)
    const release = holdJobs()
    await press("Export without a password")
    await leaveAndFailToUnlock()
    await release()
    await waitFor(() => expect(cachedFiles()).toHaveLength(1))
    await settle(300)
    utimesSync(join(phone.root, cachedFiles()[0]), 0, 0)
    await leaveAndFailToUnlock()
    await settle(100)
    expect(phone.shared).toEqual([])
    await unlock()
    await waitFor(() => expect(phone.shared).toHaveLength(1))
  })

  test.each([
    ["a minute before", 60_000, true],
    ["just before", 0, Platform.OS === "ios"],
  ])(
    "an unlock that is answered in the background, %s the return",
    async (_, wait, staysLocked) => {
      await launchWithSession({ locked: true })
      await leaveAndFailToUnlock()
      phone.whilePrompting = () => tellAppState("background")
      await unlock()
      Object.assign(phone, { whilePrompting: null, authenticates: false })
      jest.setSystemTime(Date.now() + wait)
      await setAppState("active")
      await settle()
      expect(!!screen.queryByTestId("cover")).toBe(staysLocked)
    },
  )

  test("no picker opens", async () => {
    await launchWithSession({ locked: true })
    await press("Log session")
    phone.whileAskingForCamera = () => setAppState("background")
    await press("Take photo")
    await settle(200)
    expect(launchCameraAsync).not.toHaveBeenCalled()
    await setAppState("active")
    await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled())
  })
})

test("a shared file leaves the cache on return once it is an hour old", async () => {
  await launchWithSession()
  await openSession()
  await press("Share")
  await press("Share")
  await waitFor(() => expect(phone.shared).toHaveLength(1))
  const returnAfter = async (minutes) => {
    const written = Date.now() / 1000 - minutes * 60
    utimesSync(phone.shared[0].uri.replace("file://", ""), written, written)
    await setAppState("background", "active")
    await settle(100)
    return cachedFiles().length
  }
  expect([await returnAfter(59), await returnAfter(61)]).toEqual([1, 0])
})

test("while all data is being deleted, the screen says so and offers nothing else", async () => {
  await launchWithSession()
  await press("Settings")
  await press("Delete all data")
  const release = holdJobs()
  await press("Delete")
  await find("progressbar", "Deleting every record and photo")
  expect(screen.queryAllByRole("button")).toEqual([])
  await release()
  await find("button", "Add your first treatment")
})

test("a deletion of all data that a kill undid is told of at the next start", async () => {
  await launchWithSession()
  await press("Settings")
  await press("Delete all data")
  const release = holdJobs()
  await press("Delete")
  await launch(null)
  expect(await see("Your data was not deleted")).toBeOnTheScreen()
  await release()
})

test("a shared record leaves the cache with its session", async () => {
  await launchWithSession()
  await openSession()
  await press("Share")
  await press("Full record", "radio")
  await press("Share")
  await waitFor(() => expect(cachedFiles()).toHaveLength(1))
  await press("Back")
  await press("Delete")
  await press("Delete")
  await waitFor(() => expect(cachedFiles()).toEqual([]))
})

test("after travel, today, a new session and its reminder follow the phone, though Date does not", async () => {
  phone.notificationStatus = "granted"
  setClock("2027-03-03T20:00")
  await prepare((diary) => addTreatment(diary, { reminderOn: true }))
  await launch()
  await press(/March 3, 2027, Today/)
  phone.timeZone = "Asia/Tokyo"
  await setAppState("background", "active")
  await see("Thursday, March 4, 2027")
  await press("Log session")
  await press("Save")
  await screen.findByTestId("logged-row")
  const [session] = (await allRecords(await openDiary())).sessions
  expect([session.localDate, sessionClockTime(session), session.performedAt]).toEqual([
    "2027-03-04",
    "05:00",
    Date.now(),
  ])
  await waitFor(() =>
    expect([...phone.notifications.values()].map(({ trigger }) => trigger.date)).toEqual([
      Date.parse("2027-04-01T00:00Z"),
    ]),
  )
})

test("a buyer whose connection dropped after paying is unlocked on reconnecting", async () => {
  const billing = (phone.billing = fakeBilling())
  process.env.EXPO_PUBLIC_INSIGHTS_PRODUCT_ID = "lifetime"
  await launchWithSession()
  delete process.env.EXPO_PUBLIC_INSIGHTS_PRODUCT_ID
  await press("Insights", "tab")
  billing.checkout.mockImplementation(async () => {
    billing.listPurchases.mockRejectedValue({ code: "offline" })
    return "completed"
  })
  await press("Buy")
  await find("button", /Buy · Connection needed/)
  billing.listPurchases.mockResolvedValue([billing.PAID])
  await act(async () => [...phone.connectionListeners].forEach((listener) => listener()))
  expect(await find("radio", "Monthly summary")).toBeOnTheScreen()
})

describe("a photo from before the app was killed", () => {
  const expectPhoto = (more) =>
    prepare(async (diary) => {
      await keepDraft(diary, newDraft({ treatmentId: await addTreatment(diary) }))
      const image = { ...(await pickerAsset()), name: "a.jpg", bytes: 1, ...more }
      await noteArrivals(
        diary,
        arrivalsOf([image], { draftKey: "session:new", tag: "before", view: null }),
      )
    })

  test("is in the draft, even if its editor is opened at once", async () => {
    await expectPhoto()
    const release = holdJobs()
    await launch()
    await press(/Continue draft/)
    await settle(300)
    await release()
    expect(await see("1 of 20")).toBeOnTheScreen()
  })

  test("is told of, if it could not be kept", async () => {
    await expectPhoto({ uri: "file:///gone.jpg" })
    await launch()
    expect(await see(/adding 1 photo to the record of Mar 3, 2027/)).toBeOnTheScreen()
  })
})

test("the keyboard takes the tab bar's place and the map's chrome, and the map says when its draft is not kept", async () => {
  await launchWithSession()
  await act(async () => setKeyboardVisible(true))
  expect(screen.queryAllByRole("tab")).toEqual([])
  await act(async () => setKeyboardVisible(false))
  await press("Log session")
  await type("Notes", "x")
  expect(screen.getByTestId("on-keyboard")).toHaveTextContent(/Save/)
  expect(screen.getByTestId("follows-focus")).toContainElement(screen.getByLabelText("Notes"))

  await openMap()
  phone.fault = { at: /"draftMaps"/, message: "database or disk is full" }
  await tapMap(150, 100)
  await see(/draft could not be kept.*storage is full/)
  phone.fault = null
  await act(async () => setKeyboardVisible(true))
  await find("button", "OK")
  expect(screen.queryByText("Mirror")).toBeNull()
  expect(screen.getByTestId("above-keyboard")).toContainElement(screen.getByLabelText("Technique"))
  await type("Technique", "Deep")
  await gone(/draft could not be kept/)
})

describe("Match this photo", () => {
  async function openCamera(options) {
    await launchWithSession(options)
    await openSession()
    await press(/Photo 1/)
    await press("Match this photo")
    await settle(100)
    await layOut()
    await settle()
  }
  async function shoot(width, height) {
    phone.shots.push({ ...(await pickerAsset({ width, height })), width, height })
    await press("Shutter")
  }

  test("names the session, stops behind the lock, and stores the preview's crop with the old view", async () => {
    await openCamera({ locked: true })
    await see("Goes into Needling · Mar 3, 2027")
    expect(phone.liveCamera).toMatchObject({
      facing: "front",
      mirror: false,
      animateShutter: false,
    })
    await leaveAndFailToUnlock()
    expect(phone.liveCamera).toBeNull()
    await unlock()
    await settle()

    phone.shots.push({ width: 90, height: 160 })
    await press("Shutter")
    await see(/storage is full/)
    await shoot(90, 160)
    await press("Keep")
    await see("Added to Needling · Mar 3, 2027")
    const [{ photos }] = (await allRecords(await openDiary())).sessions
    expect([photos[1], cachedFiles()]).toMatchObject([
      { view: "Left", tag: "after", width: 90, height: 120 },
      [],
    ])
  })

  test("turns the shot of a tilted phone back to stand as its preview did", async () => {
    await openCamera()
    phone.gravity = { x: 6, y: 0, z: -7 }
    const size = { width: 160, height: 120 }
    phone.shots.push({ ...(await pickerAsset(size)), ...size, exif: { Orientation: 1 } })
    await press("Shutter")
    await press("Keep")
    await see(/Added to/)
    const [{ photos }] = (await allRecords(await openDiary())).sessions
    const { width, at } = await inspectImage(photoBytes(photos[1].fileName))
    expect([width, colourName(at(0.95, 0.05))]).toEqual([120, "black"])
  })

  test("keeps a shot through a full disk until it is stored, in the session that was chosen", async () => {
    await openCamera()
    await press(/Goes into/)
    await press(/New session/)
    await shoot(90, 160)
    phone.fault = { at: /file write/, message: "ENOSPC" }
    await press("Keep")
    await see(/storage is full/)
    phone.fault = null
    await press("Back")
    await press("Try again")
    await waitFor(() => expect(cachedFiles()).toEqual([]))
    const { sessions } = await allRecords(await openDiary())
    expect(sessions).toMatchObject(Array(2).fill({ photos: [{ view: "Left", tag: "before" }] }))
  })

  test("takes no shot once the app has paused in the timer, and remembers the timer", async () => {
    await openCamera()
    await press("Timer", "switch")
    await shoot(90, 160)
    await setAppState("background", "active")
    await settle(1200)
    expect([screen.queryByRole("timer"), selectionAsync.mock.calls.length]).toEqual([null, 1])
    expect(await readPreference("camera")).toEqual({ facing: "front", usesTimer: true })
  })

  test("is ready again after Flip, and keeps no shot that arrives after leaving", async () => {
    await openCamera()
    await press("Switch camera")
    await settle()
    expect([phone.liveCamera.facing, screen.getByLabelText("Shutter")]).toMatchObject([
      "back",
      { props: { accessibilityState: { disabled: false } } },
    ])
    const shot = { ...(await pickerAsset()), width: 60, height: 80 }
    let develop
    phone.shots.push(new Promise((resolve) => (develop = resolve)))
    await press("Shutter")
    await press("Back")
    await settle()
    expect([phone.shots, phone.liveCamera]).toEqual([[], null])
    develop(shot)
    await settle()
    expect(cachedFiles()).toEqual([])
  })

  test.each([
    [{ cameraGranted: false }, /switched off for this app/],
    [{ hasCamera: false }, /No camera could be opened/],
  ])("with %j explains, and offers no shutter", async (state, words) => {
    Object.assign(phone, state)
    await openCamera()
    await see(words)
    expect([screen.queryByLabelText("Shutter"), phone.liveCamera]).toEqual([null, null])
  })
})
