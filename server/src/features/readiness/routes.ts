import { route, type Route } from "../../http/route"
import { readReadiness } from "./readReadiness"

export const readinessRoutes: Route[] = [
	route("GET /schools/:schoolId/readiness", ({ deps, actor, params }) => readReadiness(deps, actor, params.schoolId)),
]
