import type { ComponentType } from "react"
import { ActivityScreen } from "../screens/ActivityScreen"
import { AttendanceScreen } from "../screens/alert/AttendanceScreen"
import { SendAlertScreen } from "../screens/alert/SendAlertScreen"
import { SchoolScreen } from "../screens/office/SchoolScreen"
import { DrillLogScreen } from "../screens/reports/DrillLogScreen"
import { HistoryScreen } from "../screens/reports/HistoryScreen"
import { ReportScreen } from "../screens/reports/ReportScreen"
import { SettingsScreen } from "../screens/SettingsScreen"
import { ClassesScreen } from "../screens/setup/ClassesScreen"
import { FloorsScreen } from "../screens/setup/FloorsScreen"
import { ImportScreen } from "../screens/setup/ImportScreen"
import { PlanEditorScreen } from "../screens/setup/PlanEditorScreen"
import { RoomsScreen } from "../screens/setup/RoomsScreen"
import { SchoolDetailsScreen } from "../screens/setup/SchoolDetailsScreen"
import { SetupScreen } from "../screens/setup/SetupScreen"
import { StaffScreen } from "../screens/setup/StaffScreen"
import { StudentsScreen } from "../screens/setup/StudentsScreen"
import type { ScreenProps, StackParams } from "../types/navigation"
import { RoleTabs } from "./RoleTabs"

/** The app opens on the first. */
export const stackScreens: { [Name in keyof StackParams]: ComponentType<ScreenProps<Name>> } = {
	Tabs: RoleTabs,
	SendAlert: SendAlertScreen,
	Attendance: AttendanceScreen,
	School: SchoolScreen,
	MyActivity: ActivityScreen,
	MySettings: SettingsScreen,
	History: HistoryScreen,
	DrillLog: DrillLogScreen,
	Report: ReportScreen,
	Setup: SetupScreen,
	SchoolDetails: SchoolDetailsScreen,
	Floors: FloorsScreen,
	PlanEditor: PlanEditorScreen,
	Classes: ClassesScreen,
	Import: ImportScreen,
	Rooms: RoomsScreen,
	Staff: StaffScreen,
	Students: StudentsScreen,
}
