import type { Alert } from "@musterbell/core/model/alert"
import { alertName } from "@musterbell/core/rules/alertName"
import { can } from "@musterbell/core/rules/permissions"
import type { ReactElement } from "react"
import { useUser } from "../../hooks/useUser"
import { Message } from "../ui/Message"

/** Says what a send will do to the alert that the sender is looking at. */
export function ChangeNote({ seen, realEmergency }: { seen: Alert; realEmergency?: boolean }): ReactElement {
	const { role } = useUser()
	const title = `This ends the ${alertName(seen)} for everyone.`
	if (realEmergency) return <Message kind="warning" title={title} text="They will hear “This is not a drill.”" />

	const notes = [
		seen.isDrill && "What you send stays a drill.",
		seen.type === "lockdown" && "Only a Code leaves it in force.",
		can(role, "respond") && "For help in your room, go back and tap Need assistance.",
	]
	return <Message kind="warning" title={title} text={notes.filter(Boolean).join(" ")} />
}
