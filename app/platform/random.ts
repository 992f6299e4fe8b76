import { getRandomValues } from "expo-crypto"

export const randomBytes = (count: number): Uint8Array => getRandomValues(new Uint8Array(count))

/** Hermes has no `crypto`, and zip.js looks for it once, when it loads. */
export function provideRandomValues(): void {
  globalThis.crypto ??= { getRandomValues: (bytes: Uint8Array) => getRandomValues(bytes) } as Crypto
}
