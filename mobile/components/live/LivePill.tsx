import type { ReactElement } from "react"
import { theme } from "../../helpers/theme"
import { useConnection } from "../../hooks/useConnection"
import { Pill } from "../ui/Pill"

const pills = {
	live: { label: "Live", icon: "wifi", tone: theme.tones.greenSoft },
	connecting: { label: "Connecting", icon: "sync", tone: theme.tones.greySoft },
	offline: { label: "Offline", icon: "cloud-offline", tone: theme.tones.amberSoft },
} as const

export function LivePill(): ReactElement {
	return <Pill {...pills[useConnection().status]} />
}
