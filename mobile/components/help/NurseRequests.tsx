import { openRequests } from "@musterbell/core/live/urgentFirst"
import { rolesToldOf } from "@musterbell/core/rules/notices"
import type { ReactElement } from "react"
import { useAlert } from "../../hooks/useAlert"
import { useLive } from "../../hooks/useLive"
import { useUser } from "../../hooks/useUser"
import { HelpRequests } from "../overview/HelpRequests"

export function NurseRequests(): ReactElement | null {
	const { role } = useUser()
	const alert = useAlert()
	const current = useLive((live) => live.helpRequests)
	const late = useLive((live) => live.late.helpRequests)
	if (role !== "nurse") return null

	const requests = openRequests([...current, ...late]).filter(({ kind }) => rolesToldOf[kind].includes(role))
	return alert || requests.length > 0 ? <HelpRequests requests={requests} /> : null
}
