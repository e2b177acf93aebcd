import { pageQuery } from "@musterbell/core/contract/paging"
import { type Route, route } from "../../http/route"
import { listActivity } from "./listActivity"

export const activityRoutes: Route[] = [
	route("GET /me/activity", ({ deps, actor, request }) => listActivity(deps, actor, pageQuery.parse(request.query))),
]
