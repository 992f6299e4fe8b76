import "@expo/metro-runtime"
import { preventAutoHideAsync } from "expo-splash-screen"

void preventAutoHideAsync()

export { DiaryApp as default } from "./app/app"
