import { AttendanceScreen } from "../screens/alert/AttendanceScreen"
import type { ScreenList } from "../types/navigation"

export type CountingParams = { Attendance: undefined }

export const countingScreens: ScreenList<CountingParams> = { Attendance: AttendanceScreen }
