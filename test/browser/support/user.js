import { makeImage } from "test/support/images"

export async function imageFile(name, options) {
  return { name, mimeType: "image/jpeg", buffer: await makeImage(options) }
}

export const twoPhotos = () =>
  Promise.all([imageFile("a.jpg"), imageFile("b.jpg", { colour: "#2030d0" })])

/** Photos that each know when they were taken: `perDay` on one day of each month, from 2020. */
export const oldPhotos = (count, perDay, options) =>
  Promise.all(
    Array.from({ length: count }, (_, index) => {
      const taken = new Date(Date.UTC(2020, Math.floor(index / perDay), 10, 12, index % perDay))
      const DateTimeOriginal = taken
        .toISOString()
        .slice(0, 19)
        .replaceAll("-", ":")
        .replace("T", " ")
      return imageFile(`${index}.jpg`, {
        width: 90,
        height: 120,
        colour: `hsl(${(index % perDay) * 18}, 70%, 50%)`,
        exif: { IFD2: { DateTimeOriginal } },
        ...options,
      })
    }),
  )

/** Drives the app as a person does: by names on screen, with real touches. It counts the taps. */
export class User {
  taps = 0

  constructor(page) {
    this.page = page
  }

  role(role, name) {
    return this.page.getByRole(role, { name, exact: typeof name === "string" })
  }
  button(name) {
    return this.role("button", name)
  }
  field(name) {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true })
  }
  text(text) {
    return this.page.getByText(text).filter({ visible: true })
  }
  /** What is on the screen in front. */
  all(testId) {
    return this.page
      .getByTestId(testId)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
  }
  /** The sessions listed in front, on the Calendar or in the Sessions tab. */
  get sessions() {
    return this.all(/^(session|logged)-row$/)
  }
  get sheet() {
    return this.page.getByRole("dialog")
  }

  async tap(target) {
    this.taps += 1
    await (
      typeof target === "string" || target instanceof RegExp ? this.button(target) : target
    ).tap()
  }
  async tab(name) {
    await this.tap(this.role("tab", name))
    await this.page.getByRole("tab", { name, exact: true, selected: true }).waitFor()
  }
  chip(name) {
    return this.tap(this.role("radio", name))
  }
  /** Chooses a treatment that has earlier sessions, and waits for the row that this adds. */
  async repeatTreatment(name) {
    await this.chip(name)
    await this.role("switch", "Touch-up").waitFor()
  }
  /** Taps a button in the open sheet, and waits for the sheet to go. */
  async answer(name) {
    await this.tap(this.sheet.getByRole("button", { name }).first())
    await this.sheet.waitFor({ state: "detached" })
  }
  /** Chooses from the map editor's More. */
  async more(name, role = "button") {
    await this.tap("More")
    const choice = await this.sheet.getByRole(role, { name }).elementHandle()
    await this.tap(choice)
    await choice.waitForElementState("hidden")
  }
  async addAs(tag) {
    await this.tap(/^Add as: /)
    await this.answer(tag)
  }
  async type(label, text) {
    await this.tap(this.field(label))
    await this.field(label).fill(text)
  }
  async chooseFiles(button, files) {
    const chooser = this.page.waitForEvent("filechooser")
    await this.tap(button)
    await (await chooser).setFiles(files)
  }
  async download(button) {
    const download = this.page.waitForEvent("download", { timeout: 300_000 })
    await this.tap(button)
    return (await download).path()
  }

  /** Each frame lists where the fingers are. They lift after the last. */
  async touch(frames, { rest = 0, hold = 0, beforeLift } = {}) {
    this.cdp ??= await this.page.context().newCDPSession(this.page)
    const send = (type, fingers) =>
      this.cdp.send("Input.dispatchTouchEvent", {
        type,
        touchPoints: fingers.map((finger, id) => ({ ...finger, id })),
      })
    await send("touchStart", frames[0])
    if (rest) await this.page.waitForTimeout(rest)
    for (const fingers of frames.slice(1)) await send("touchMove", fingers)
    if (hold) await this.page.waitForTimeout(hold)
    await beforeLift?.()
    await send("touchEnd", [])
  }
  slide(from, to, options) {
    const between = (a, b, step) => ({
      x: a.x + ((b.x - a.x) * step) / 8,
      y: a.y + ((b.y - a.y) * step) / 8,
    })
    return this.touch(
      Array.from({ length: 9 }, (_, step) =>
        from.map((finger, index) => between(finger, to[index], step)),
      ),
      // Lifting in motion would be a fling, and Chromium swallows the tap that stops one.
      { hold: 150, ...options },
    )
  }
  pinch({ x, y }, fromGap, toGap) {
    const apart = (gap) => [-1, 1].map((side) => ({ x: x + (side * gap) / 2, y }))
    return this.slide(apart(fromGap), apart(toGap))
  }

  /** Where a fraction of the outline is on screen. */
  async onMap(x, y) {
    const box = await this.all("map-canvas").boundingBox()
    return { x: box.x + x * box.width, y: box.y + y * box.height }
  }
  async centreOf(locator) {
    const box = await locator.boundingBox()
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
  }
  async tapAt({ x, y }) {
    this.taps += 1
    await this.page.touchscreen.tap(x, y)
  }
  async doubleTap(target) {
    await target.tap({ trial: true })
    const at = await this.centreOf(target)
    await this.tapAt(at)
    await this.page.waitForTimeout(200)
    await this.tapAt(at)
    await this.page.waitForTimeout(600)
  }
  async addPoints(fractions) {
    await this.page.getByTestId("tap-shield").waitFor({ state: "detached" })
    for (const [x, y] of fractions) {
      const at = await this.onMap(x, y)
      const count = await this.all("map-point").count()
      await this.tapAt(at)
      await this.all("map-point").nth(count).waitFor()
    }
  }
  async setProduct(name, amount) {
    await this.tap(/^Product: /)
    await this.answer(name)
    await this.type("Amount", amount)
  }

  async crash() {
    const crashed = this.page.waitForEvent("crash")
    const cdp = await this.page.context().newCDPSession(this.page)
    cdp.send("Page.crash").catch(() => {})
    await crashed
  }

  async begin(url = "/") {
    await this.page.goto(url)
    await this.tap("Continue")
  }
  async addTreatment(name, days, opener = "Add your first treatment") {
    await this.tap(opener)
    await this.type("Name", name)
    await this.type("Every (days)", days)
    await this.save()
  }
  async addProduct(name, quantity, more = {}) {
    await this.tab("Shelf")
    await this.tap("Add product")
    for (const entry of Object.entries({ Name: name, "Quantity on hand": quantity, ...more }))
      await this.type(...entry)
    await this.save()
  }
  /** Saves, and waits for the form to go. */
  async save() {
    const button = await this.button("Save").elementHandle()
    await this.tap("Save")
    await button.waitForElementState("hidden")
  }
}

export const gridOfPoints = (count) =>
  Array.from({ length: count }, (_, index) => [
    0.305 + (index % 4) * 0.13,
    0.25 + Math.floor(index / 4) * 0.12,
  ])
