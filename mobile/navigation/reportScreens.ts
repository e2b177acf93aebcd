import { ActivityScreen } from "../screens/ActivityScreen"
import { DrillLogScreen } from "../screens/reports/DrillLogScreen"
import { HistoryScreen } from "../screens/reports/HistoryScreen"
import { ReportScreen } from "../screens/reports/ReportScreen"
import type { ScreenList } from "../types/navigation"

type OfSchool = { schoolId: string; schoolName: string }

export type ReportParams = {
	MyActivity: undefined
	History: OfSchool
	DrillLog: OfSchool
	Report: { incidentId: string }
}

export const reportScreens: ScreenList<ReportParams> = {
	MyActivity: ActivityScreen,
	History: HistoryScreen,
	DrillLog: DrillLogScreen,
	Report: ReportScreen,
}
