import type { Route } from "../../http/route"

export const setupRoutes: Route[] = []
