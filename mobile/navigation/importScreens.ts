import { ImportScreen } from "../screens/setup/ImportScreen"
import { PlanEditorScreen } from "../screens/setup/PlanEditorScreen"
import type { ScreenList } from "../types/navigation"

export type ImportParams = {
	Import: undefined
	PlanEditor: { floorId: string }
}

export const importScreens: ScreenList<ImportParams> = { Import: ImportScreen, PlanEditor: PlanEditorScreen }
