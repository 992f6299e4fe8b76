import * as fs from "node:fs"
import { basename, join } from "node:path"
import { Platform } from "react-native"
import { phone } from "test/support/phone"

export const FileMode = { ReadOnly: "r", Truncate: "w" }

class Entry {
  constructor(...parts) {
    this.path = join(...parts.map((part) => part.path ?? part.replace("file://", "")))
  }
  get uri() {
    return `file://${this.path}`
  }
  get name() {
    return basename(this.path)
  }
  get exists() {
    return fs.existsSync(this.path)
  }
  delete() {
    phone.operate(`file delete ${this.name}`)
    fs.rmSync(this.path, { recursive: true })
  }
}

export class Directory extends Entry {
  create({ idempotent } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path)
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name))
  }
}

/** expo-file-system's File over the real disk. As there, a failed write leaves part of its bytes. */
export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0
  }
  get lastModified() {
    return fs.statSync(this.path).mtimeMs
  }
  create({ overwrite } = {}) {
    phone.operate(`file create ${this.name}`)
    fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" })
  }
  write(bytes) {
    fs.writeFileSync(this.path, bytes.subarray(0, bytes.length >> 1))
    phone.operate(`file write ${this.name}`)
    fs.writeFileSync(this.path, bytes)
  }
  async bytes() {
    phone.operate(`file read ${this.name}`)
    return new Uint8Array(fs.readFileSync(this.path))
  }
  async copy(target) {
    phone.operate(`file copy ${this.name}`)
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL)
    if (phone.providerIsPipe) fs.truncateSync(target.path)
  }
  async move(target) {
    await this.copy(target)
    fs.rmSync(this.path)
    this.path = target.path
  }
  open(mode) {
    phone.operate(`file open ${this.name}`)
    if (!this.exists) throw new Error("iOS opens only a file that exists")
    const descriptor = fs.openSync(this.path, mode)
    return {
      offset: 0,
      readBytes(length) {
        phone.operate("file readBytes")
        const bytes = new Uint8Array(length)
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset)
        this.offset += count
        return bytes.slice(0, count)
      },
      writeBytes(bytes) {
        phone.operate("file writeBytes")
        fs.writeSync(descriptor, bytes)
      },
      close() {
        // By the test's clock.
        if (mode === FileMode.Truncate)
          fs.futimesSync(descriptor, Date.now() / 1000, Date.now() / 1000)
        fs.closeSync(descriptor)
      },
    }
  }
}

export const Paths = {
  get document() {
    return new Directory(phone.root, "documents")
  },
  get cache() {
    return new Directory(phone.root, "cache")
  },
  get availableDiskSpace() {
    return phone.freeSpace + (Platform.OS === "android" ? ANDROID_RESERVE : 0)
  },
}

const ANDROID_RESERVE = 2 ** 27

export const legacy = {
  getFreeDiskStorageAsync: async () => phone.freeSpace,
  copyAsync: async ({ from, to }) => fs.copyFileSync(new File(from).path, new File(to).path),
}
