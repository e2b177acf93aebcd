import type { Alert } from "@musterbell/core/model/alert"
import type { HelpRequest } from "@musterbell/core/model/helpRequest"
import type { Db } from "../../db/database"
import { helpRequests } from "../../db/schema/responses"
import { found } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"

interface Call extends Pick<HelpRequest, "kind" | "source" | "late"> {
	alert: Alert
	actor: Actor
	at: string
}

export async function openHelpRequest(tx: Db, { alert, actor, at, ...call }: Call): Promise<HelpRequest> {
	const during = { schoolId: alert.schoolId, incidentId: alert.incidentId, alertId: alert.id, isDrill: alert.isDrill }
	const from = { userId: actor.id, userName: actor.name, roomId: actor.roomId, roomName: actor.roomName }
	return found(
		await tx
			.insert(helpRequests)
			.values({ ...call, ...during, ...from, openedAt: at })
			.returning(),
	)
}
