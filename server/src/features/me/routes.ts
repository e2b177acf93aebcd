import { passwordBody, updateMeBody } from "@musterbell/core/contract/me"
import { route, type Route } from "../../http/route"
import { readMe } from "./readMe"
import { setPassword } from "./setPassword"
import { updateMe } from "./updateMe"

export const meRoutes: Route[] = [
	route("GET /me", ({ deps, actor }) => readMe(deps, actor.sessionId)),
	route("PATCH /me", ({ deps, actor, body }) => updateMe(deps, actor, updateMeBody.parse(body))),
	route("PUT /me/password", ({ deps, actor, body }) => setPassword(deps, actor, passwordBody.parse(body))),
]
