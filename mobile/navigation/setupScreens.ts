import type { StaffGap } from "@musterbell/core/model/readiness"
import { ClassesScreen } from "../screens/setup/ClassesScreen"
import { FloorsScreen } from "../screens/setup/FloorsScreen"
import { RoomsScreen } from "../screens/setup/RoomsScreen"
import { SchoolDetailsScreen } from "../screens/setup/SchoolDetailsScreen"
import { SetupScreen } from "../screens/setup/SetupScreen"
import { StaffScreen } from "../screens/setup/StaffScreen"
import { StudentsScreen } from "../screens/setup/StudentsScreen"
import type { ScreenList } from "../types/navigation"

/** With a `gap`, a list shows only the records that this line of Readiness is about. */
export type SetupParams = {
	Setup: undefined
	SchoolDetails: undefined
	Floors: undefined
	Rooms: { gap: "roomsNotDrawn" } | undefined
	Staff: { gap: StaffGap | "noNurse" } | undefined
	Classes: undefined
	Students: { gap: "studentsInNoClass" } | undefined
}

export const setupScreens: ScreenList<SetupParams> = {
	Setup: SetupScreen,
	SchoolDetails: SchoolDetailsScreen,
	Floors: FloorsScreen,
	Rooms: RoomsScreen,
	Staff: StaffScreen,
	Classes: ClassesScreen,
	Students: StudentsScreen,
}
