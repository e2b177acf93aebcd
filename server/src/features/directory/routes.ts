import { route, type Route } from "../../http/route"
import { readDirectory } from "./readDirectory"

export const directoryRoutes: Route[] = [
	route("GET /schools/:schoolId/directory", ({ deps, actor, params }) => readDirectory(deps, actor, params.schoolId)),
]
