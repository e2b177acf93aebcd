import { SendAlertScreen } from "../screens/alert/SendAlertScreen"
import type { ScreenList } from "../types/navigation"

export type AlertParams = {
	/** `seenAlertId` is the alert on screen when Change alert or Real emergency was chosen. */
	SendAlert: { schoolId: string; seenAlertId?: string; realEmergency?: boolean }
}

export const alertScreens: ScreenList<AlertParams> = { SendAlert: SendAlertScreen }
