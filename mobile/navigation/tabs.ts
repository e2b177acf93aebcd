import type { Role } from "@musterbell/core/model/user"
import type { ComponentType } from "react"
import type { IconName } from "../components/ui/Icon"
import { ActivityScreen } from "../screens/ActivityScreen"
import { AlertScreen } from "../screens/alert/AlertScreen"
import { DistrictAlertScreen } from "../screens/district/DistrictAlertScreen"
import { SchoolsScreen } from "../screens/district/SchoolsScreen"
import { DrillsScreen } from "../screens/drills/DrillsScreen"
import { MoreScreen } from "../screens/MoreScreen"
import { MapScreen } from "../screens/office/MapScreen"
import { OverviewScreen } from "../screens/office/OverviewScreen"
import { SettingsScreen } from "../screens/SettingsScreen"
import type { TabName } from "../types/navigation"

const staffTabs = { Alert: AlertScreen, Drills: DrillsScreen, Activity: ActivityScreen, Settings: SettingsScreen }

/** In the order shown. Everyone opens on the first. */
export const tabsByRole: Record<Role, Partial<Record<TabName, ComponentType>>> = {
	staff: staffTabs,
	nurse: staffTabs,
	schoolAdmin: { Alert: AlertScreen, Map: MapScreen, Overview: OverviewScreen, Drills: DrillsScreen, More: MoreScreen },
	districtAdmin: {
		Alert: DistrictAlertScreen,
		Schools: SchoolsScreen,
		Activity: ActivityScreen,
		Settings: SettingsScreen,
	},
}

export const tabIcons: Record<TabName, { active: IconName; idle: IconName }> = {
	Alert: { active: "notifications", idle: "notifications-outline" },
	Map: { active: "map", idle: "map-outline" },
	Overview: { active: "people", idle: "people-outline" },
	Schools: { active: "school", idle: "school-outline" },
	Drills: { active: "calendar", idle: "calendar-outline" },
	Activity: { active: "time", idle: "time-outline" },
	Settings: { active: "settings", idle: "settings-outline" },
	More: { active: "grid", idle: "grid-outline" },
}
