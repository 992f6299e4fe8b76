import { inBatches } from "app/rules/collections"
import type { FieldProblems } from "app/rules/problem"

export interface PasswordFields {
  password: string
  again: string
}

/** The ZIP format makes guessing cheap, so only a long password is safe. */
export const SHORTEST_PASSWORD = 12
/** 7-Zip takes no more. */
const LONGEST_BYTES = 99

export function passwordProblems(fields: PasswordFields): FieldProblems<PasswordFields> {
  const [password, again] = [fields.password, fields.again].map((typed) => typed.normalize("NFC"))
  if ([...password].length < SHORTEST_PASSWORD)
    return { password: { code: "passwordShort", values: { limit: SHORTEST_PASSWORD } } }
  if (new TextEncoder().encode(password).length > LONGEST_BYTES)
    return { password: { code: "passwordLong", values: { limit: LONGEST_BYTES } } }
  return password === again ? {} : { again: { code: "passwordsDiffer" } }
}

/** Thirty-two, so that each takes five whole bits. None can be taken for another. */
const LETTERS = "abcdefghijkmnpqrstuvwxyz23456789"

/** One hundred bits, as five groups of four. */
export function suggestedPassword(randomBytes: (count: number) => Uint8Array): string {
  const letters = Array.from(randomBytes(20), (byte) => LETTERS[byte % LETTERS.length])
  return [...inBatches(letters, 4)].map((group) => group.join("")).join("-")
}
