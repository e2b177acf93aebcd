import type { Route } from "../../http/route"

export const readinessRoutes: Route[] = []
