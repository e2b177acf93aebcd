import { endAlertBody, purposeBody, sendAlertBody } from "@musterbell/core/contract/alerts"
import { route, type Route } from "../../http/route"
import { addPurpose } from "./addPurpose"
import { endAlert } from "./endAlert"
import { sendAlert } from "./sendAlert"

export const alertRoutes: Route[] = [
	route(
		"POST /schools/:schoolId/alerts",
		({ deps, actor, params, body }) => sendAlert(deps, actor, params.schoolId, sendAlertBody.parse(body)),
		{ status: 201, urgent: true },
	),
	route("PATCH /alerts/:alertId", ({ deps, actor, params, body }) =>
		addPurpose(deps, actor, params.alertId, purposeBody.parse(body).purpose),
	),
	route("POST /alerts/:alertId/end", ({ deps, actor, params, body }) =>
		endAlert(deps, actor, params.alertId, endAlertBody.parse(body).outcome),
	),
]
