import type { ScreenList } from "../types/navigation"

export type SettingsParams = Record<never, undefined>

export const settingsScreens: ScreenList<SettingsParams> = {}
