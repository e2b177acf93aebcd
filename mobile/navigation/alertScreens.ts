import type { Drill } from "@musterbell/core/model/drill"
import { SendAlertScreen } from "../screens/alert/SendAlertScreen"
import type { ScreenList } from "../types/navigation"

export type AlertParams = {
	SendAlert: {
		schoolId: string
		/** The alert on screen when Change alert or Real emergency was chosen. */
		seenAlertId?: string
		realEmergency?: boolean
		/** The scheduled drill that is being started. */
		drill?: Pick<Drill, "id" | "type">
	}
}

export const alertScreens: ScreenList<AlertParams> = { SendAlert: SendAlertScreen }
