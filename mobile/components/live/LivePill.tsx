import type { ReactElement } from "react"
import { theme } from "../../helpers/theme"
import { useConnection } from "../../hooks/useConnection"
import { Pill } from "../ui/Pill"

const pills = {
	live: { label: "Live", icon: "wifi", tint: theme.tints.greenSoft },
	connecting: { label: "Connecting", icon: "sync", tint: theme.tints.greySoft },
	offline: { label: "Offline", icon: "cloud-offline", tint: theme.tints.amberSoft },
} as const

export function LivePill(): ReactElement {
	return <Pill {...pills[useConnection().status]} />
}
