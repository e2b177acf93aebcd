import type { ScreenList } from "../types/navigation"

export type DrillParams = Record<never, undefined>

export const drillScreens: ScreenList<DrillParams> = {}
