import type { Route } from "../../http/route"

export const drillRoutes: Route[] = []
