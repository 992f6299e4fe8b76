// Start-up uses Expo's polyfills at once, and a named import would run only on first use.
import "expo"
import "@expo/metro-runtime"
import { preventAutoHideAsync } from "expo-splash-screen"
import { startApp } from "./app/app"

void preventAutoHideAsync()

export default startApp()
