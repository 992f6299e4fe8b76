import type { CSSProperties } from "react"
import { colours, fonts, radius, space } from "app/theme/tokens"
import type * as Phone from "./moment-input"

export const MomentInput: typeof Phone.MomentInput = ({ mode, label, value, onChange }) => (
  <input
    type={mode}
    aria-label={label}
    value={value}
    onChange={(event) => onChange(event.target.value)}
    style={$input}
  />
)

const $input: CSSProperties = {
  boxSizing: "border-box",
  width: "100%",
  minHeight: 48,
  padding: `0 ${space.sm}px`,
  border: `1px solid ${colours.border}`,
  borderRadius: radius.control,
  background: colours.card,
  color: colours.text,
  font: `16px ${fonts.regular}`,
}
