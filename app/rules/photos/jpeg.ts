const [MARK, START, SCAN, END] = [0xff, 0xd8, 0xda, 0xd9]

/** Whether the file runs through its headers and its picture to an end. Decoders accept less. */
export function isWholeJpeg(bytes: Uint8Array): boolean {
  if (bytes[0] !== MARK || bytes[1] !== START) return false
  let at = 2
  while (bytes[at] === MARK && bytes[at + 1] !== SCAN) {
    at += bytes[at + 1] === MARK ? 1 : 2 + bytes[at + 2] * 256 + bytes[at + 3]
  }
  if (bytes[at] !== MARK) return false
  for (let end = bytes.length - 1; end > at; end--) {
    if (bytes[end] === END && bytes[end - 1] === MARK) return true
  }
  return false
}
