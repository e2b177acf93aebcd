import type { ReactElement } from "react"
import { theme } from "../../helpers/theme"
import { Pill } from "../ui/Pill"

export function LatePill(): ReactElement {
	return <Pill label="Late" tint={theme.tints.amberSoft} />
}
