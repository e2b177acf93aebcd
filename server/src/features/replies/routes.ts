import type { Route } from "../../http/route"

export const replyRoutes: Route[] = []
