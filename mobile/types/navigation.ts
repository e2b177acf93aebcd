import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { ComponentType } from "react"
import type { AlertParams } from "../navigation/alertScreens"
import type { CountingParams } from "../navigation/countingScreens"
import type { DrillParams } from "../navigation/drillScreens"
import type { ImportParams } from "../navigation/importScreens"
import type { OfficeParams } from "../navigation/officeScreens"
import type { ReportParams } from "../navigation/reportScreens"
import type { SettingsParams } from "../navigation/settingsScreens"
import type { SetupParams } from "../navigation/setupScreens"

export type TabName = "Alert" | "Map" | "Overview" | "Schools" | "Drills" | "Activity" | "Settings" | "More"
export type TabParams = Record<TabName, undefined>

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AlertParams &
	CountingParams &
	DrillParams &
	ImportParams &
	OfficeParams &
	ReportParams &
	SettingsParams &
	SetupParams

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>

/** A feature's screens, by route name. */
export type ScreenList<Params> = { [Name in keyof Params & keyof StackParams]: ComponentType<ScreenProps<Name>> }

declare global {
	// React Navigation reads its route names from this interface, which can only be filled by merging.
	// eslint-disable-next-line @typescript-eslint/no-namespace
	namespace ReactNavigation {
		// eslint-disable-next-line @typescript-eslint/no-empty-object-type
		interface RootParamList extends StackParams {}
	}
}
