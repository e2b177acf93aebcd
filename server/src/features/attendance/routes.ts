import { sheetBody } from "@musterbell/core/contract/attendance"
import { route, type Route } from "../../http/route"
import { sendSheet } from "./sendSheet"

export const attendanceRoutes: Route[] = [
	route("POST /alerts/:alertId/attendance", ({ deps, actor, params, body }) =>
		sendSheet(deps, actor, params.alertId, sheetBody.parse(body)),
	),
]
