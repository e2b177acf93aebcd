import type { ScreenList } from "../types/navigation"

export type ReportParams = Record<never, undefined>

export const reportScreens: ScreenList<ReportParams> = {}
