import escapeHtml from "escape-html"

/** Text that is HTML already. Anything else is escaped on its way into a page. */
export class Markup {
  constructor(readonly text: string) {}
}

type Part = Markup | string | number | false | null | undefined | Part[]

function spell(part: Part): string {
  if (part instanceof Markup) return part.text
  if (Array.isArray(part)) return part.map(spell).join("")
  return part === false ? "" : escapeHtml(String(part ?? ""))
}

export function markup(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(strings.map((text, index) => text + spell(parts[index])).join(""))
}
