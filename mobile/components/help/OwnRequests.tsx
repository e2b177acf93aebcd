import { openRequests } from "@musterbell/core/live/urgentFirst"
import { helpNames, type HelpRequest } from "@musterbell/core/model/helpRequest"
import type { ReactElement } from "react"
import { recentTime } from "../../helpers/time"
import { useLive } from "../../hooks/useLive"
import { useTimeZone } from "../../hooks/useTimeZone"
import { useUser } from "../../hooks/useUser"
import { Message } from "../ui/Message"

/** How the person's latest call of each kind stands. */
export function OwnRequests(): ReactElement[] {
	const user = useUser()
	const current = useLive((live) => live.helpRequests)
	const late = useLive((live) => live.late.helpRequests)

	const own = [...current, ...openRequests(late)]
		.filter((request) => request.userId === user.id)
		.sort((a, b) => a.openedAt.localeCompare(b.openedAt))
	return [...new Map(own.map((request) => [request.source + request.kind, request]))]
		.filter(([, request]) => request.status !== "cancelled")
		.map(([key, request]) => <OwnRequest key={key} request={request} />)
}

function OwnRequest({ request }: { request: HelpRequest }): ReactElement {
	const { kind, source, roomName, openedAt, clearedAt } = request
	const time = recentTime(clearedAt ?? openedAt, useTimeZone())
	const name = source === "injured" ? "Injury report" : `${helpNames[kind]} request`

	if (clearedAt) return <Message kind="success" title={`${name} cleared`} text={`by the office at ${time}.`} />
	const advice = roomName ? "" : " Choose your room, so that help can find you."
	return <Message kind="info" icon="checkmark-done" title={`${name} sent`} text={`at ${time}.${advice}`} />
}
