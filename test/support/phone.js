import { mkdirSync, mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"

/** The state of the pretend phone that the fakes in ./fakes stand on. Its files and SQLite are real. */
export const phone = {
  root: null,
  connections: new Set(),

  reset() {
    this.dispose()
    this.root = mkdtempSync(join(tmpdir(), "diary-"))
    for (const folder of ["documents", "cache"]) mkdirSync(join(this.root, folder))
    Object.assign(this, {
      operations: [],
      fault: null,
      freeSpace: 2 ** 40,
      locale: { languageTag: "en-US", decimalSeparator: ".", currencyCode: "USD" },
      purgeableSpace: 0,
      timeZone: "Europe/London",
      connectionListeners: new Set(),
      awakeFor: new Set(),
      hasCamera: true,
      liveCamera: null,
      shots: [],
      tray: new Map(),
      firstWeekday: 1,
      online: true,
      cameraGranted: true,
      cameraHeld: false,
      gravity: { x: 0, y: -9.8, z: 0 },
      providerIsPipe: false,
      cutsImages: false,
      pickerAssets: [],
      strandedAssets: [],
      pickedDocument: null,
      shared: [],
      notificationStatus: "undetermined",
      notificationAnswer: "granted",
      notifications: new Map(),
      lastTap: null,
      passcode: true,
      authenticates: true,
      billing: null,
      whileAskingForCamera: null,
      whilePrompting: null,
      excludedFromBackup: [],
    })
  },

  /** Ends the app's process: open transactions roll back. */
  kill() {
    for (const connection of this.connections) connection.close()
    this.connections.clear()
    this.fault = null
  },

  dispose() {
    this.kill()
    if (this.root) rmSync(this.root, { recursive: true, force: true })
  },

  /**
   * Called before each database or file operation. `fault.at` picks one to fail, by number or by
   * pattern. After a crash every later one fails too, so that no clean-up can run.
   */
  operate(name) {
    const { fault } = this
    const index = this.operations.push(name) - 1
    if (!fault) return
    const due = fault.at instanceof RegExp ? fault.at.test(name) : fault.at === index
    if (!due && !(fault.crash && fault.struck)) return
    fault.struck ??= name
    throw new Error(fault.message ?? `Injected fault in ${name}`)
  },
}
