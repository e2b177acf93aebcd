import type { HelpRequest } from "@musterbell/core/model/helpRequest"
import type { Db } from "../../db/database"
import { helpRequests } from "../../db/schema/responses"
import { found } from "../../http/refusal"
import { type Act, during } from "../incidents/act"

type CallForHelp = Act & Pick<HelpRequest, "kind" | "source" | "late">

export async function openHelpRequest(tx: Db, { alert, actor, at, ...call }: CallForHelp): Promise<HelpRequest> {
	const from = { userId: actor.id, userName: actor.name, roomId: actor.roomId, roomName: actor.roomName }
	const request = { ...call, ...during(alert), ...from, openedAt: at }
	return found(await tx.insert(helpRequests).values(request).returning())
}
