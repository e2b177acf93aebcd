import type { Route } from "../../http/route"

export const districtRoutes: Route[] = []
