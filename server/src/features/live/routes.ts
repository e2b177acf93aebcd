import { route, type Route } from "../../http/route"
import { readLive } from "./readLive"

export const liveRoutes: Route[] = [
	route("GET /schools/:schoolId/live", ({ deps, actor, params }) => readLive(deps, actor, params.schoolId)),
]
