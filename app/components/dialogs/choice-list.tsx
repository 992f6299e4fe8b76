import { type ReactElement, useState } from "react"
import { AppText } from "app/components/basics/app-text"
import type { Choice } from "app/components/basics/chips"
import type { GlyphName } from "app/components/basics/glyph"
import { BareInput } from "app/components/forms/fields"
import { MenuRow } from "app/components/layout/surfaces"
import { t } from "app/i18n/i18n"
import { fold } from "app/rules/text"

/** One with an icon is an action, such as "Add product", which no search hides. */
export type MenuChoice<Value> = Choice<Value> & { detail?: string; icon?: GlyphName }

interface ChoiceListProps<Value> {
  choices: MenuChoice<Value>[]
  current: Value | undefined
  onChoose(value: Value): void
}

const SHORT_LIST = 8
const MOST_SHOWN = 60

export function ChoiceList<Value>({
  choices,
  current,
  onChoose,
}: ChoiceListProps<Value>): ReactElement {
  const [search, setSearch] = useState("")
  const words = fold(search).split(" ")
  const found = choices.filter(({ label, detail = "", icon }) => {
    const text = fold(`${label} ${detail}`)
    return !icon && words.every((word) => text.includes(word))
  })
  const actions = choices.filter(({ icon }) => icon)
  const isLong = choices.length > SHORT_LIST
  const shown = isLong ? [...actions, ...found.slice(0, MOST_SHOWN)] : choices
  return (
    <>
      {isLong && (
        <BareInput
          role="searchbox"
          aria-label={t("session.search")}
          placeholder={t("session.search")}
          autoCapitalize="none"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {shown.map(({ value, colour, ...row }, index) => (
        <MenuRow key={index} {...row} chosen={value === current} onPress={() => onChoose(value)} />
      ))}
      {isLong && !found.length && <AppText preset="quiet">{t("picker.noMatch")}</AppText>}
      {found.length > MOST_SHOWN && <AppText preset="quiet">{t("picker.searchForMore")}</AppText>}
    </>
  )
}
