import { activityRoutes } from "./features/activity/routes"
import { alertRoutes } from "./features/alerts/routes"
import { attendanceRoutes } from "./features/attendance/routes"
import { authRoutes } from "./features/auth/routes"
import { directoryRoutes } from "./features/directory/routes"
import { districtRoutes } from "./features/district/routes"
import { drillRoutes } from "./features/drills/routes"
import { healthRoutes } from "./features/health/routes"
import { helpRoutes } from "./features/help/routes"
import { importRoutes } from "./features/imports/routes"
import { liveRoutes } from "./features/live/routes"
import { meRoutes } from "./features/me/routes"
import { planRoutes } from "./features/plans/routes"
import { readinessRoutes } from "./features/readiness/routes"
import { replyRoutes } from "./features/replies/routes"
import { reportRoutes } from "./features/reports/routes"
import { setupRoutes } from "./features/setup/routes"
import type { Route } from "./http/route"

export const routes: Route[] = [
	...authRoutes,
	...meRoutes,
	...directoryRoutes,
	...liveRoutes,
	...alertRoutes,
	...replyRoutes,
	...attendanceRoutes,
	...helpRoutes,
	...drillRoutes,
	...districtRoutes,
	...activityRoutes,
	...reportRoutes,
	...readinessRoutes,
	...setupRoutes,
	...importRoutes,
	...planRoutes,
	...healthRoutes,
]
