import { cpSync, readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { listSessionPage } from "app/db/session-list"
import { SessionEditor } from "app/models/editors/session-editor"
import { openDiary } from "app/services/diary"
import { sweepPhotos } from "app/services/photo-sweep"
import { contents, restoreBytes } from "test/support/backups"
import { photoBytes, quantities } from "test/support/diary"
import { inspectImage } from "test/support/images"
import { phone } from "test/support/phone"

describe.each(readdirSync("test/fixtures"))("%s", (format) => {
  const fixture = (name) => join("test/fixtures", format, name)
  const expected = JSON.parse(readFileSync(fixture("records.json"), "utf8"))

  test("its database opens whole, with its photos, its search and its draft", async () => {
    cpSync(fixture("documents"), join(phone.root, "documents"), { recursive: true })
    const diary = await openDiary()
    await sweepPhotos(diary)
    expect(await contents(diary)).toMatchObject(expected)
    expect(
      await diary.db.read((sql) => listSessionPage(sql, { search: "ROTUNG lot-7 creme" }, 9)),
    ).toHaveLength(1)

    const drafted = await (await SessionEditor.open(diary, {})).save()
    expect(drafted).toMatchObject({ notes: "Unfinished", usages: [{ amount: 250 }] })
    expect(await inspectImage(photoBytes(drafted.photos[0].fileName))).toMatchObject({
      width: 12,
      height: 16,
    })
    expect(await quantities(diary)).toEqual({ Crème: 9.25, Vial: 2.8 })
  })

  test("its backup restores whole", async () => {
    const diary = await openDiary()
    await restoreBytes(diary, readFileSync(fixture("backup.zip")))
    expect(await contents(diary)).toMatchObject(expected)
  })
})
