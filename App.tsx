import "@expo/metro-runtime"
import { preventAutoHideAsync } from "expo-splash-screen"
import { startApp } from "./app/app"

void preventAutoHideAsync()

export default startApp()
