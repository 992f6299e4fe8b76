import type { ReactElement, ReactNode } from "react"
import { type TextStyle, View, type ViewProps, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { Glyph, type GlyphName } from "app/components/basics/glyph"
import { Tappable } from "app/components/basics/tappable"
import { visibleOn } from "app/rules/colours"
import { $centred, $fill, $row, $stack, $wrapRow, colours, radius, space } from "app/theme/tokens"

export function Panel({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[$panel, style]} {...rest} />
}

interface SectionProps {
  title: string
  aside?: string
  children: ReactNode
}

export function Section({ title, aside, children }: SectionProps): ReactElement {
  return (
    <View style={$stack}>
      <View style={$spread}>
        <AppText preset="section">{title}</AppText>
        {!!aside && <AppText preset="quiet">{aside}</AppText>}
      </View>
      {children}
    </View>
  )
}

export function ValueRow({
  label,
  value,
}: {
  label: string
  value: string | number
}): ReactElement {
  return (
    <View style={$spread}>
      <AppText>{label}</AppText>
      <AppText preset="label">{value}</AppText>
    </View>
  )
}

interface BadgeProps {
  icon: GlyphName
  colour?: string
}

export function Badge({ icon, colour = colours.action }: BadgeProps): ReactElement {
  return (
    <View style={$badge}>
      <Glyph name={icon} colour={visibleOn(colours.page, colour)} />
    </View>
  )
}

interface RowCardProps {
  title: string
  detail?: string
  /** A further quiet line, cut short if it is long. */
  more?: string
  leading?: ReactNode
  /** Controls of their own, beside the row's tap area. */
  trailing?: ReactNode
  /** A word of warning, which also turns the row red. */
  alert?: string
  /** What a tap does, where the row alone does not say. */
  verb?: string
  onPress(): void
  testID?: string
}

export function RowCard(props: RowCardProps): ReactElement {
  const { title, detail, more, leading, trailing, alert, verb, onPress, testID } = props
  return (
    <View testID={testID} style={[$rowCard, !!alert && $alerted]}>
      <Tappable onPress={onPress} style={$rowBody}>
        {leading}
        <View style={$fill}>
          <AppText preset="label">{title}</AppText>
          {!!detail && <AppText preset="quiet">{detail}</AppText>}
          {!!more && (
            <AppText preset="quiet" numberOfLines={2}>
              {more}
            </AppText>
          )}
          {!!alert && (
            <View style={$alertLine}>
              <Glyph name="warning" size={16} colour={colours.error} />
              <AppText preset="small" colour={colours.error}>
                {alert}
              </AppText>
            </View>
          )}
        </View>
        {!!verb && (
          <AppText preset="small" colour={colours.action} style={$verb}>
            {verb}
          </AppText>
        )}
        {!trailing && !verb && <Glyph name="chevron-right" colour={colours.quietText} />}
      </Tappable>
      {trailing}
    </View>
  )
}

interface MenuRowProps {
  icon?: GlyphName
  label: string
  detail?: string
  colour?: string
  chosen?: boolean
  onPress?(): void
}

export function MenuRow({
  icon,
  label,
  detail,
  colour,
  chosen,
  onPress,
}: MenuRowProps): ReactElement {
  const content = (
    <>
      {icon && <Glyph name={icon} colour={colour ?? colours.quietText} />}
      <View style={$fill}>
        <AppText colour={colour}>{label}</AppText>
        {!!detail && <AppText preset="quiet">{detail}</AppText>}
      </View>
      {chosen && <Glyph name="check" colour={colours.action} />}
      {onPress && chosen === undefined && <Glyph name="chevron-right" />}
    </>
  )
  return onPress ? (
    <Tappable onPress={onPress} style={$menuRow}>
      {content}
    </Tappable>
  ) : (
    <View style={$menuRow}>{content}</View>
  )
}

const $panel: ViewStyle = {
  gap: space.sm,
  padding: space.md,
  borderRadius: radius.row,
  backgroundColor: colours.card,
}
const $spread: ViewStyle = { ...$wrapRow, justifyContent: "space-between", rowGap: 0 }
const $badge: ViewStyle = {
  ...$centred,
  width: 44,
  height: 44,
  borderRadius: radius.round,
  backgroundColor: colours.page,
}
const $rowCard: ViewStyle = {
  flexDirection: "row",
  flexWrap: "wrap",
  justifyContent: "flex-end",
  alignItems: "center",
  borderRadius: radius.row,
  borderWidth: 1,
  borderColor: colours.card,
  backgroundColor: colours.card,
}
const $alerted: ViewStyle = { borderColor: colours.error, backgroundColor: colours.errorTint }
const $rowBody: ViewStyle = {
  ...$row,
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 200,
  gap: space.sm,
  padding: space.sm,
}
const $alertLine: ViewStyle = { ...$row, gap: space.tiny }
const $verb: TextStyle = { maxWidth: "32%", textAlign: "right" }
const $menuRow: ViewStyle = { ...$row, gap: space.md, minHeight: 44 }
