import { planLimits } from "@musterbell/core/contract/plans"
import { route, type Route } from "../../http/route"
import { receiveUploads } from "../../http/uploads"
import { readPlan } from "./readPlan"
import { storePlan } from "./storePlan"

export const planRoutes: Route[] = [
	route("PUT /schools/:schoolId/floors/:floorId/plan", ({ deps, actor, params, ...call }) =>
		storePlan(deps, actor, params, async () => {
			const [plan] = await receiveUploads(call, { field: "plan", files: 1, megabytes: planLimits.uploadMegabytes })
			return plan.bytes
		}),
	),

	// Like every answer it is marked no-store, so a school's plan is not left on a shared computer.
	route("GET /schools/:schoolId/floors/:floorId/plan", async ({ deps, actor, params, response }) => {
		const image = await readPlan(deps, actor, params)
		response.type("image/webp").send(image)
	}),
]
