import { SchoolScreen } from "../screens/office/SchoolScreen"
import type { ScreenList } from "../types/navigation"

export type OfficeParams = { School: { schoolId: string } }

export const officeScreens: ScreenList<OfficeParams> = { School: SchoolScreen }
