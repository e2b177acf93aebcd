import type { ReactElement } from "react"
import { theme } from "../../helpers/theme"
import { Pill } from "../ui/Pill"

export function DrillPill(): ReactElement {
	return <Pill label="DRILL" tint={theme.tints.dark} />
}
