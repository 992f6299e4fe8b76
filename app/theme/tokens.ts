import { Platform, type TextStyle, type ViewStyle } from "react-native"

export const colours = {
  page: "#F4F2F1",
  card: "#FFFFFF",
  text: "#191015",
  quietText: "#564E4A",
  border: "#B6ACA6",
  divider: "#D7CEC9",
  action: "#A54F31",
  actionTint: "#F4E0D9",
  /** The action colour falls just short of 4.5:1 on its own tint. */
  actionOnTint: "#934429",
  indigo: "#41476E",
  amber: "#FFBB50",
  amberTint: "#FFEED4",
  error: "#C03403",
  errorTint: "#FDF3EF",
  scrim: "rgba(25, 16, 21, 0.5)",
} as const

/** For products on a map and for treatments. White text reads on each at 4.5:1 or better. */
export const markColours = {
  terracotta: "#A54F31",
  indigo: "#41476E",
  teal: "#1F7268",
  plum: "#8A3B78",
  ochre: "#8A6410",
  blue: "#1F64B0",
  olive: "#55701F",
  rose: "#B8325A",
} as const

export const space = { hair: 2, tiny: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const
export const radius = { control: 8, row: 12, bar: 24, round: 999 } as const

export const TOUCH_TARGET = 44
const PAGE_WIDTH = 640
/** What a tab's content leaves free at its foot, above the safe area. */
export const TAB_BAR_CLEARANCE = 96

// Android knows an embedded font by its file's name, and iOS by its PostScript name.
const ANDROID = Platform.OS === "android"
export const fonts = {
  regular: ANDROID ? "SpaceGrotesk_400Regular" : "SpaceGrotesk-Regular",
  medium: ANDROID ? "SpaceGrotesk_500Medium" : "SpaceGrotesk-Medium",
  bold: ANDROID ? "SpaceGrotesk_700Bold" : "SpaceGrotesk-Bold",
  icons: ANDROID ? "MaterialIcons" : "MaterialIcons-Regular",
}

export const $fill = { flex: 1 }
export const $row: ViewStyle = { flexDirection: "row", alignItems: "center", gap: space.xs }
export const $wrapRow: ViewStyle = { ...$row, flexWrap: "wrap" }
export const $buttonRow: ViewStyle = { ...$wrapRow, alignItems: "stretch" }
export const $grow = { flexGrow: 1 }
export const $stack: ViewStyle = { gap: space.xs }
export const $centred: ViewStyle = { alignItems: "center", justifyContent: "center" }
export const $overlay: ViewStyle = { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 }
/** Keeps its place. `visibility` also takes it out of a browser's keyboard order. */
export const $invisible = { opacity: 0, visibility: "hidden" } as ViewStyle
export const $pressed: ViewStyle = { opacity: 0.6 }
export const $disabled: ViewStyle = { opacity: 0.4 }
export const $column: ViewStyle = { width: "100%", maxWidth: PAGE_WIDTH, alignSelf: "center" }
export const $shadow: ViewStyle = { boxShadow: "0 2px 6px rgba(25, 16, 21, 0.25)" }

export const $inputBox = {
  minHeight: 48,
  justifyContent: "center",
  paddingHorizontal: space.sm,
  paddingVertical: space.xs,
  borderWidth: 1,
  borderColor: colours.border,
  borderRadius: radius.control,
  backgroundColor: colours.card,
} satisfies ViewStyle

export const $inputText: TextStyle = {
  fontFamily: fonts.regular,
  fontSize: 16,
  color: colours.text,
}
