import { SettingsScreen } from "../screens/SettingsScreen"
import type { ScreenList } from "../types/navigation"

/** An administrator has no Settings tab, and opens it from More. */
export type SettingsParams = { MySettings: undefined }

export const settingsScreens: ScreenList<SettingsParams> = { MySettings: SettingsScreen }
