import type { ScreenList } from "../types/navigation"

export type ImportParams = Record<never, undefined>

export const importScreens: ScreenList<ImportParams> = {}
