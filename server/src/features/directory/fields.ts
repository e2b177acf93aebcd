import { pick } from "../../db/pick"
import { floors, rooms } from "../../db/schema/places"
import { classes, students } from "../../db/schema/roster"
import { schools } from "../../db/schema/schools"

// The columns of each table that leave the server.

export const schoolFields = pick(
	schools,
	"id",
	"districtId",
	"name",
	"subscriptionActive",
	"officePhone",
	"emergencyNumber",
	"timeZone",
)
export const floorFields = pick(floors, "id", "schoolId", "label", "planImageUrl", "width", "height")
export const roomFields = pick(rooms, "id", "schoolId", "floorId", "name", "polygon")
export const classFields = pick(
	classes,
	"id",
	"schoolId",
	"name",
	"teacherId",
	"coTeacherIds",
	"period",
	"roomId",
	"studentIds",
)
export const studentFields = pick(students, "id", "schoolId", "name", "grade")
