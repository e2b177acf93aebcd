import type { ScreenList } from "../types/navigation"

export type CountingParams = Record<never, undefined>

export const countingScreens: ScreenList<CountingParams> = {}
