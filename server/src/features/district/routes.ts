import { route, type Route } from "../../http/route"
import { readDistrict } from "./readDistrict"

export const districtRoutes: Route[] = [route("GET /district", ({ deps, actor }) => readDistrict(deps, actor))]
