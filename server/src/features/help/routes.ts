import type { Route } from "../../http/route"

export const helpRoutes: Route[] = []
