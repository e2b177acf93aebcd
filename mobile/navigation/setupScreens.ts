import type { ScreenList } from "../types/navigation"

export type SetupParams = Record<never, undefined>

export const setupScreens: ScreenList<SetupParams> = {}
