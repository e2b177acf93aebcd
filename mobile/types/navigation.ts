import type { StaffGap } from "@musterbell/core/model/readiness"
import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { Opening } from "../helpers/sendDraft"

export type TabName = "Alert" | "Map" | "Overview" | "Schools" | "Drills" | "Activity" | "Settings" | "More"

type OfSchool = { schoolId: string; schoolName: string }

export type StackParams = {
	Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined
	SendAlert: Opening
	Attendance: undefined
	School: { schoolId: string }
	// An administrator has no tab for these two, and opens them from More.
	MyActivity: undefined
	MySettings: undefined
	History: OfSchool
	DrillLog: OfSchool
	Report: { incidentId: string }
	Setup: undefined
	SchoolDetails: undefined
	Floors: undefined
	PlanEditor: { floorId: string }
	Classes: undefined
	Import: undefined
	// With a `gap`, a list shows only the records that this line of Readiness is about.
	Rooms: { gap: "roomsNotDrawn" } | undefined
	Staff: { gap: StaffGap | "noNurse" } | undefined
	Students: { gap: "studentsInNoClass" } | undefined
}

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>

declare global {
	// React Navigation reads its route names from this interface, which can only be filled by merging.
	// eslint-disable-next-line @typescript-eslint/no-namespace
	namespace ReactNavigation {
		// eslint-disable-next-line @typescript-eslint/no-empty-object-type
		interface RootParamList extends StackParams {}
	}
}
