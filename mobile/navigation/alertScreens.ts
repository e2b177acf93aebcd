import type { Opening } from "../helpers/sendDraft"
import { SendAlertScreen } from "../screens/alert/SendAlertScreen"
import type { ScreenList } from "../types/navigation"

export type AlertParams = { SendAlert: Opening }

export const alertScreens: ScreenList<AlertParams> = { SendAlert: SendAlertScreen }
