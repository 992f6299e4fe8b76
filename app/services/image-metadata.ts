import { DOMParser, onErrorStopParsing } from "@xmldom/xmldom"
import { type ExpandedTags, load } from "exifreader"
import { unzlibSync } from "fflate"
import { MEGABYTE } from "app/rules/limits"

export async function readMetadata(bytes: Uint8Array): Promise<ExpandedTags> {
  let packedXmp = ""
  const tags = await load(bytes, {
    async: true,
    expanded: true,
    includeTags: { exif: true, xmp: true, png: true },
    // Phones have no XML parser of their own.
    domParser: new DOMParser({ onError: onErrorStopParsing }),
    decompress: {
      // Some programs compress a PNG's XMP, and the library then takes it for plain text.
      async deflate(packed) {
        const text = new TextDecoder().decode(unzlibSync(packed, { out: new Uint8Array(MEGABYTE) }))
        if (text.includes("<x:xmpmeta")) packedXmp = text.slice(text.indexOf("<x:xmpmeta"))
        return new Uint8Array()
      },
    },
  })
  if (!packedXmp) return tags
  return {
    ...tags,
    ...(await readMetadata(new TextEncoder().encode(`<?xpacket begin=""?>${packedXmp}`))),
  }
}
