import { fireEvent, screen, waitFor, within } from "@testing-library/react-native"
import { Linking, PixelRatio } from "react-native"
import { captureRef } from "react-native-view-shot"
import {
  find,
  gone,
  launch,
  layOut,
  openMap,
  pickMoment,
  prepare,
  press,
  see,
  settle,
  tapMap,
  type,
} from "test/support/app"
import { setClock } from "test/support/clock"
import { addProduct, addTreatment, importedPhoto, line, logSession } from "test/support/diary"
import { fakeBilling } from "test/support/fakes/billing"
import { makeImage } from "test/support/images"
import { phone } from "test/support/phone"

beforeEach(() => setClock("2027-03-03T08:00"))

const dayName = (day) => screen.getByTestId(`day-${day}`).props.accessibilityLabel
const productRow = async () => within(await screen.findByTestId("product-row"))

async function openSession() {
  await press("Sessions", "tab")
  fireEvent.press(within(await screen.findByTestId("session-row")).getByRole("button"))
}

function connectStore() {
  process.env.EXPO_PUBLIC_INSIGHTS_PRODUCT_ID = "insights"
  return (phone.billing = fakeBilling())
}

test("1. Fresh install", async () => {
  await launch("Continue")
  await see("A recording tool, not medical advice")
  await see(/stays out of iCloud and Google backups/)
  await press("Continue")
  await find("button", "Add your first treatment")
  expect(screen.queryAllByLabelText(/logged|due/)).toEqual([])
})

test("2. Due date", async () => {
  await prepare(() => {})
  await launch()
  await press("Add your first treatment")
  await type("Name", "Needling")
  await type("Every (days)", "28")
  await pickMoment("Anchor date", "2027-03-01T12:00")
  await press("Save")
  await waitFor(() => expect(dayName("2027-03-29")).toMatch(/Needling due/))
  await press("Log session")
  await press("Save")
  await waitFor(() => expect(dayName("2027-03-31")).toMatch(/Needling due/))
  expect(dayName("2027-03-03")).toMatch(/Needling logged/)
  expect(dayName("2027-03-29")).not.toMatch(/due/)
})

test("3. Reminder", async () => {
  await prepare((diary) => addTreatment(diary, { reminderTime: "18:30" }))
  await launch()
  await press("Settings")
  await press("Regimen")
  await press(/Every 28 days.*Next due: Mar 29, 2027/s)
  expect(phone.notificationStatus).toBe("undetermined")
  await press("Reminder", "switch")
  await pickMoment("Reminder time", "2021-01-13T09:00")
  await press("Save")
  await waitFor(() => expect(phone.notifications.size).toBe(1))
  const [{ trigger }] = phone.notifications.values()
  expect(trigger).toEqual({
    type: "date",
    date: Date.parse("2027-03-29T09:00+01:00"),
    channelId: "due-dates",
  })
})

test("4. Stock use", async () => {
  await prepare(async (diary) => [
    await addTreatment(diary),
    await addProduct(diary, { lowThreshold: "8" }),
  ])
  await launch()
  await press("Log session")
  await press("Add product used")
  await press("Product: Choose")
  await press(/Serum/)
  await type("Amount", "2")
  await press("Save")
  await press("Shelf", "tab")
  await (await productRow()).findByText("8 ml")
  expect((await productRow()).getByText("Low stock")).toBeOnTheScreen()
  expect(screen.getByTestId("product-row")).toHaveStyle({ borderColor: "#C03403" })
})

test("5. Stock reversal", async () => {
  await prepare(async (diary) =>
    logSession(diary, {
      treatmentId: await addTreatment(diary),
      lines: [line(await addProduct(diary), "2")],
    }),
  )
  await launch()
  await openSession()
  await press("Delete")
  await see("Delete this session?")
  await press("Delete")
  await see("No sessions yet")
  await press("Shelf", "tab")
  expect(await (await productRow()).findByText("10 ml")).toBeOnTheScreen()
})

test("6. Sketch conversion", async () => {
  await prepare((diary) => addTreatment(diary))
  await launch()
  await press("Sketches", "tab")
  await press("Add sketch")
  await openMap()
  for (const x of [60, 100, 140, 180, 220]) await tapMap(x, 100)
  await press("Done")
  await press("Convert to session")
  await see("New session")
  await see("Face front · 5 points")
  await press("Save")
  await see("No sketches to show")
  await press("Show converted", "switch")
  await press(/Converted/)
  await press("Open its session")
  await find("button", "Log again")
  await layOut()
  expect(screen.getAllByTestId("map-point")).toHaveLength(5)
})

test("7. Sketch stays off the calendar", async () => {
  await prepare((diary) => addTreatment(diary))
  await launch()
  fireEvent.press(screen.getByTestId("day-2027-03-20"))
  await press("Add sketch")
  await press("Needling", "radio")
  await press("Save")
  await see(/Planned for Mar 20, 2027/)
  await press("Calendar", "tab")
  expect(dayName("2027-03-20")).toBe("Saturday, March 20, 2027")
})

test("8. Before/after share", async () => {
  await prepare(async (diary) => {
    const photos = [
      await importedPhoto(diary, "before", { width: 1200, height: 1800 }),
      await importedPhoto(diary, "after", { width: 2400, height: 1800 }),
    ]
    await logSession(diary, { treatmentId: await addTreatment(diary), photos })
  })
  const composite = await makeImage()
  captureRef.mockResolvedValue(composite.toString("base64"))
  await launch()
  await openSession()
  await press("Share")
  await press("Before and after", "radio")
  await layOut()
  await screen.findByLabelText("Preview")
  await press("Share")
  await layOut()
  const snapshot = screen.getByTestId("snapshot", { includeHiddenElements: true })
  expect(snapshot).toHaveStyle({ width: 2400 / PixelRatio.get() })

  await settle(200)
  expect(captureRef).not.toHaveBeenCalled()
  const images = snapshot.findAll((node) => typeof node.type === "string" && node.props.onDisplay)
  expect(images.map((image) => image.props.cachePolicy)).toEqual(["memory", "memory"])
  for (const image of images) fireEvent(image, "display")
  await waitFor(() => expect(phone.shared).toHaveLength(1))
  expect(phone.shared).toEqual([
    {
      uri: expect.stringMatching(/cache\/Scratch\/image-\w+.jpg$/),
      mimeType: "image/jpeg",
      UTI: "public.jpeg",
      bytes: composite,
    },
  ])
})

test("9. Insights locked", async () => {
  connectStore()
  await prepare(async (diary) => logSession(diary, { treatmentId: await addTreatment(diary) }))
  await launch()
  await press("Insights", "tab")
  await see("€9,99")
  expect(screen.getByRole("button", { name: "Restore" })).toBeOnTheScreen()
  expect([
    screen.queryAllByRole("radio"),
    screen.queryByText("1 session"),
    screen.queryByText(/stand-in/),
  ]).toEqual([[], null, null])
})

test("10. Purchase offline", async () => {
  const billing = connectStore()
  await prepare(() => {})
  await launch()
  await press("Insights", "tab")
  await see("€9,99")
  phone.online = false
  await press("Buy")
  await find("button", "Buy · Connection needed")
  await find("button", "Restore · Connection needed")
  expect(billing.checkout).not.toHaveBeenCalled()
})

test("11. Purchase then offline", async () => {
  connectStore()
  await prepare(() => {})
  await launch()
  await press("Insights", "tab")
  await press("Buy")
  await gone("Unlock Insights")

  phone.online = false
  connectStore().listPurchases.mockRejectedValue(new Error("offline"))
  await launch()
  await press("Insights", "tab")
  expect(await find("radio", "Monthly summary")).toBeOnTheScreen()
})

test("12. Camera denied", async () => {
  phone.cameraGranted = false
  await prepare((diary) => addTreatment(diary))
  await launch()
  await press("Log session")
  await press("Take photo")
  await see(/The camera is switched off for this app/)
  await press("Open settings", "link")
  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})
