import { route, type Route } from "../../http/route"
import { readDistrict } from "./readDistrict"
import { readDistrictReadiness } from "./readDistrictReadiness"

export const districtRoutes: Route[] = [
	route("GET /district", ({ deps, actor }) => readDistrict(deps, actor)),
	route("GET /district/readiness", ({ deps, actor }) => readDistrictReadiness(deps, actor)),
]
