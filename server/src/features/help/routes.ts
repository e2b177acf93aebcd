import { route, type Route } from "../../http/route"
import { clearHelpRequest } from "./clearHelpRequest"

export const helpRoutes: Route[] = [
	route("POST /help-requests/:requestId/clear", ({ deps, actor, params }) =>
		clearHelpRequest(deps, actor, params.requestId),
	),
]
