import MaterialIcons from "@expo/vector-icons/MaterialIcons"
import { fonts } from "./tokens"

export const FONT_FILES = {
  [fonts.regular]: require("@expo-google-fonts/space-grotesk/400Regular/SpaceGrotesk_400Regular.ttf"),
  [fonts.medium]: require("@expo-google-fonts/space-grotesk/500Medium/SpaceGrotesk_500Medium.ttf"),
  [fonts.bold]: require("@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf"),
  [fonts.icons]: Object.values(MaterialIcons.font)[0],
}
