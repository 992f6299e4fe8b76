import { type ReactElement, type ReactNode, type Ref, useRef } from "react"
import { type LayoutChangeEvent, ScrollView, View, type ViewStyle } from "react-native"
import { $row, $wrapRow, colours, radius, space } from "app/theme/tokens"
import { AppText } from "./app-text"
import { Glyph, type GlyphName } from "./glyph"
import { Tappable, type TappableProps } from "./tappable"

export interface Choice<Value> {
  value: Value
  label: string
  colour?: string
}

interface ChipProps extends TappableProps {
  label: string
  /** Leave it out for a chip that acts instead of choosing. */
  chosen?: boolean
  colour?: string
  icon?: GlyphName
}

export function Chip({ label, chosen, colour, icon, ...rest }: ChipProps): ReactElement {
  const ink = chosen ? colours.card : icon ? colours.action : colours.text
  return (
    <Tappable repeatable aria-checked={chosen} style={[$chip, chosen && $chosen]} {...rest}>
      {icon && <Glyph name={icon} size={18} colour={ink} />}
      {colour && <View style={[$swatch, { backgroundColor: colour }]} />}
      <AppText preset="small" colour={ink}>
        {label}
      </AppText>
    </Tappable>
  )
}

export interface ChipGroupProps<Value> {
  label: string
  choices: Choice<Value>[]
  value: Value
  onChange(value: Value): void
  /** One line that scrolls sideways, instead of wrapping. */
  oneLine?: boolean
  children?: ReactNode
}

export function ChipGroup<Value>(props: ChipGroupProps<Value>): ReactElement {
  const { label, choices, value, onChange, oneLine, children } = props
  const scroller = useRef<ScrollView>(null)
  // The chosen chip starts in view, with a glimpse of the one before it.
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 96), animated: false })
  const group = (
    <View role="radiogroup" aria-label={label} style={oneLine ? $row : $wrapRow}>
      {choices.map((choice, index) => (
        <Chip
          key={index}
          role="radio"
          label={choice.label}
          colour={choice.colour}
          chosen={choice.value === value}
          onLayout={oneLine ? (event) => choice.value === value && reveal(event) : undefined}
          onPress={() => onChange(choice.value)}
        />
      ))}
      {children}
    </View>
  )
  return oneLine ? <SideScroller ref={scroller}>{group}</SideScroller> : group
}

export function SideScroller({
  children,
  ref,
}: {
  children: ReactNode
  ref?: Ref<ScrollView>
}): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={$scroller}
      contentContainerStyle={$row}
    >
      {children}
    </ScrollView>
  )
}

const $chip: ViewStyle = {
  ...$row,
  justifyContent: "center",
  gap: 6,
  maxWidth: "100%",
  paddingHorizontal: 14,
  paddingVertical: space.tiny,
  borderWidth: 1,
  borderColor: colours.divider,
  borderRadius: radius.bar,
  backgroundColor: colours.card,
}
const $chosen: ViewStyle = { backgroundColor: colours.action, borderColor: colours.action }
const $swatch: ViewStyle = {
  width: 14,
  height: 14,
  borderRadius: radius.round,
  borderWidth: 1.5,
  borderColor: colours.card,
}
const $scroller: ViewStyle = { flexGrow: 0, flexShrink: 0 }
