import { publicRoute, type Route } from "../../http/route"

export const healthRoutes: Route[] = [
	publicRoute("GET /healthz", async ({ deps }) => {
		await deps.db.execute("select 1")
		return { status: "ok" }
	}),
]
