import { invitationsBody, schoolDetailsBody } from "@musterbell/core/contract/setup"
import { route, type Route } from "../../http/route"
import { inviteStaff } from "../invitations/inviteStaff"
import { classRecords } from "./classes"
import { floorRecords } from "./floors"
import { recordRoutes } from "./recordRoutes"
import { roomRecords } from "./rooms"
import { saveDetails } from "./saveDetails"
import { studentRecords } from "./students"
import { listTimeZones } from "./timeZones"
import { userRecords } from "./users"

export const setupRoutes: Route[] = [
	route("GET /time-zones", async () => listTimeZones()),
	route("PUT /schools/:schoolId/details", ({ deps, actor, params, body }) =>
		saveDetails(deps, actor, params.schoolId, schoolDetailsBody.parse(body)),
	),
	route("POST /schools/:schoolId/invitations", ({ deps, actor, params, body }) =>
		inviteStaff(deps, actor, params.schoolId, invitationsBody.parse(body).userIds),
	),
	...recordRoutes("floors", floorRecords),
	...recordRoutes("rooms", roomRecords),
	...recordRoutes("users", userRecords),
	...recordRoutes("classes", classRecords),
	...recordRoutes("students", studentRecords),
]
