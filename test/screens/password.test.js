import { readFileSync } from "node:fs"
import { join } from "node:path"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { screen } from "@testing-library/react-native"
import { getDocumentAsync } from "expo-document-picker"
import { writePreference } from "app/platform/preferences"
import { sweepScratchBefore } from "app/platform/scratch"
import { find, launch, prepare, press, see, setAppState, type } from "test/support/app"
import { offerFile } from "test/support/backups"
import { addTreatment } from "test/support/diary"
import { phone } from "test/support/phone"

beforeEach(async () => {
  await writePreference("lockEnabled", true)
  await prepare((diary) => addTreatment(diary))
  await launch()
  await press("Settings")
  await press(/Export diary/)
})

const suggest = async () => (
  await press("Suggest a password"),
  screen.getByTestId("suggested-password").props.children
)

test("an export needs a password, which leaves the screen when the diary locks", async () => {
  await press("Export diary")
  await see("Use at least 12 characters.")
  const password = await suggest()
  expect(screen.getByLabelText("Password again").props).toMatchObject({
    value: password,
    secureTextEntry: true,
    autoCorrect: false,
  })
  await setAppState("background", "active")
  expect(await screen.findByLabelText("Password")).toHaveDisplayValue("")
  expect([screen.queryByText(password), phone.shared]).toEqual([null, []])
})

test("it counts once it is saved, and restores after a wrong password with no second choice of file", async () => {
  const password = await suggest()
  await press("Export diary")
  await find("button", "I saved it")
  await see("No export saved yet")
  await press("I saved it")
  await see(/Last saved/)

  offerFile(phone.shared[0].bytes)
  await press("Restore from backup")
  await press("Choose file")
  await type("Password", "wrong")
  await press("Open backup")
  await see(/not the backup's password/)
  await sweepScratchBefore(Infinity)
  await type("Password", password)
  await press("Open backup")
  await press("Replace diary")
  await see("The diary was restored")
  const stored = [
    readFileSync(join(phone.root, "documents/SQLite/diary.db")),
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  ]
  expect([getDocumentAsync.mock.calls.length, stored.join().includes(password)]).toEqual([1, false])
})
