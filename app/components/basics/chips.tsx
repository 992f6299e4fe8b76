import { type ReactElement, type ReactNode, type Ref, useRef } from "react"
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  View,
  type ViewStyle,
} from "react-native"
import { visibleOn } from "app/rules/colours"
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
  /** It opens a list of choices. */
  opens?: boolean
}

export function Chip({
  label,
  chosen,
  colour,
  icon,
  opens,
  style,
  ...rest
}: ChipProps): ReactElement {
  const ink = chosen ? colours.card : icon ? colours.action : colours.text
  return (
    <Tappable
      repeatable={chosen !== undefined}
      aria-checked={chosen}
      style={[$chip, chosen && $chosen, style]}
      {...rest}
    >
      {icon && <Glyph name={icon} size={18} colour={ink} />}
      {colour && <View style={[$swatch, { backgroundColor: visibleOn(colours.card, colour) }]} />}
      {!!label && (
        <AppText preset="small" colour={ink} numberOfLines={opens ? 1 : undefined}>
          {label}
        </AppText>
      )}
      {opens && <Glyph name="expand-more" size={18} colour={ink} />}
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
  /** A second tap on a chip undoes the first, so a double tap must count as one. */
  once?: boolean
  children?: ReactNode
}

export function ChipGroup<Value>(props: ChipGroupProps<Value>): ReactElement {
  const { label, choices, value, onChange, oneLine, once, children } = props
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
          repeatable={!once}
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

type SideScrollerProps = ScrollViewProps & { ref?: Ref<ScrollView> }

export function SideScroller(props: SideScrollerProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={$row}
      {...props}
      style={[$scroller, props.style]}
    />
  )
}

/** Two or three choices that share one bar. */
export function Segments<Value>({
  label,
  choices,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={$segments}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          label={choice.label}
          chosen={choice.value === value}
          style={$segment}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  )
}

const $segments: ViewStyle = {
  flexDirection: "row",
  borderRadius: radius.bar,
  backgroundColor: colours.card,
}
const $segment: ViewStyle = { flex: 1, borderWidth: 0, paddingHorizontal: space.tiny }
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
