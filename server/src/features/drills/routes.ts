import { route, type Route } from "../../http/route"
import { deleteDrill } from "./deleteDrill"
import { editDrill } from "./editDrill"
import { listDrills } from "./listDrills"
import { scheduleDrill } from "./scheduleDrill"

export const drillRoutes: Route[] = [
	route("GET /schools/:schoolId/drills", ({ deps, actor, params }) => listDrills(deps, actor, params.schoolId)),
	route(
		"POST /schools/:schoolId/drills",
		({ deps, actor, params, body }) => scheduleDrill(deps, actor, params.schoolId, body),
		{ status: 201 },
	),
	route("PATCH /schools/:schoolId/drills/:drillId", ({ deps, actor, params, body }) =>
		editDrill(deps, actor, params.schoolId, params.drillId, body),
	),
	route("DELETE /schools/:schoolId/drills/:drillId", ({ deps, actor, params }) =>
		deleteDrill(deps, actor, params.schoolId, params.drillId),
	),
]
