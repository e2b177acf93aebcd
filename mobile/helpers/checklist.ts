import { dotted } from "@musterbell/core/lib/words"
import { isDrawn } from "@musterbell/core/live/places"
import type { Alert } from "@musterbell/core/model/alert"
import { hasConfirmedDetails } from "@musterbell/core/rules/readiness"
import type { SchoolRecords } from "../types/setup"
import { countRecords } from "./recordNouns"
import { shortDate } from "./time"

export type StepName = "details" | "floors" | "rooms" | "users" | "students" | "classes" | "invitations" | "drill"

export interface Step {
	name: StepName
	done: boolean
	/** How it stands, or while there is nothing yet, what to do. */
	status: string
}

export function checklist(records: SchoolRecords, latestAlert: Alert | null): Step[] {
	const { school, floors, rooms, students, classes } = records
	const staff = records.staff.filter(({ hasEnded }) => !hasEnded)
	const drawn = rooms.filter(isDrawn).length
	const signedIn = staff.filter(({ lastSeenAt }) => lastSeenAt).length
	const uninvited = staff.filter(({ lastSeenAt, invitedAt }) => !lastSeenAt && !invitedAt).length
	const withoutPlan = floors.filter(({ planImageUrl }) => !planImageUrl).length

	function step(name: StepName, begun: boolean, toDo: string, status: string, done = begun): Step {
		return { name, done: begun && done, status: begun ? status : toDo }
	}

	const details = dotted(school.officePhone, `Emergency ${school.emergencyNumber}`, school.timeZone)
	const plans = dotted(countRecords("floors", floors.length), withoutPlan > 0 && `${withoutPlan} with no plan`)
	const invitations = dotted(`${signedIn} of ${staff.length} signed in`, uninvited > 0 && `${uninvited} not invited`)
	const latest =
		latestAlert &&
		`Last ${latestAlert.isDrill ? "drill" : "alert"}: ${shortDate(latestAlert.startedAt, school.timeZone)}`
	return [
		step("details", hasConfirmedDetails(school), "Office phone, emergency number and time zone", details),
		step(
			"floors",
			floors.length > 0,
			"Upload a picture of each floor",
			plans,
			withoutPlan < floors.length || drawn > 0,
		),
		step(
			"rooms",
			rooms.length > 0,
			"Draw them on the plan",
			dotted(countRecords("rooms", rooms.length), `${drawn} drawn`),
			drawn > 0,
		),
		step("users", staff.length > 1, "Everyone who should hear an alert", countRecords("users", staff.length)),
		step("students", students.length > 0, "Everyone who must be counted", countRecords("students", students.length)),
		step("classes", classes.length > 0, "Who counts which students", countRecords("classes", classes.length)),
		step("invitations", staff.length > 1, "E-mail everyone a link to sign in", invitations, uninvited === 0),
		step("drill", !!latest, "See it all work, on every phone and on the map", latest ?? ""),
	]
}
