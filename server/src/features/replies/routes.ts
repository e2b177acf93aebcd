import { tapBody } from "@musterbell/core/contract/replies"
import { route, type Route } from "../../http/route"
import { tapChip } from "./tapChip"

export const replyRoutes: Route[] = [
	route("POST /alerts/:alertId/reply", ({ deps, actor, params, body }) =>
		tapChip(deps, actor, params.alertId, tapBody.parse(body)),
	),
]
