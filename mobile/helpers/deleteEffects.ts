import type { Floor } from "@musterbell/core/model/floor"
import type { Room } from "@musterbell/core/model/room"
import type { SchoolClass } from "@musterbell/core/model/schoolClass"
import type { StaffMember } from "@musterbell/core/model/staffMember"
import type { Student } from "@musterbell/core/model/student"
import type { SchoolRecords } from "../types/setup"
import { countRecords, type RecordNoun } from "./recordNouns"

// What else a delete changes, in sentences, for the question that comes before it.

function about(noun: RecordNoun, affected: unknown[], say: (howMany: string) => string): string[] {
	return affected.length > 0 ? [say(countRecords(noun, affected.length))] : []
}

export function floorEffects(floor: Floor, { rooms }: SchoolRecords): string[] {
	const onFloor = rooms.filter(({ floorId }) => floorId === floor.id)
	return [
		floor.planImageUrl ? "It leaves the map, and its plan is erased." : "It leaves the map.",
		...about("rooms", onFloor, (those) => `${those} will stay, and must be drawn again on another floor.`),
	]
}

export function roomEffects(room: Room, { staff, classes }: SchoolRecords): string[] {
	const residents = staff.filter(({ homeRoomId }) => homeRoomId === room.id)
	const taughtHere = classes.filter(({ roomId }) => roomId === room.id)
	return [
		"It leaves the map and the list of rooms.",
		...about("users", residents, (those) => `${those} will have no home room.`),
		...about("classes", taughtHere, (those) => `${those} will have no room.`),
	]
}

export function staffEffects(member: StaffMember, { staff, classes }: SchoolRecords, ownId: string): string[] {
	const taught = classes.filter(({ teacherId }) => teacherId === member.id)
	const coTaught = classes.filter(({ coTeacherIds }) => coTeacherIds.includes(member.id))
	const nurses = staff.filter(({ role, hasEnded }) => role === "nurse" && !hasEnded)
	return [
		`${member.id === ownId ? "This is your own account. You" : "They"} will be signed out at once, and get no more alerts.`,
		...about("classes", taught, (those) => `${those} will have no teacher.`),
		...about("classes", coTaught, (those) => `${those} will lose a co-teacher.`),
		...(nurses.length === 1 && nurses[0]?.id === member.id ? ["The school will have no nurse."] : []),
	]
}

export function classEffects({ id, studentIds }: SchoolClass, { classes }: SchoolRecords): string[] {
	const enrolledElsewhere = new Set(classes.flatMap((other) => (other.id === id ? [] : other.studentIds)))
	const stranded = studentIds.filter((studentId) => !enrolledElsewhere.has(studentId))
	return [
		"Its students and teachers stay at the school.",
		...about("students", stranded, (those) => `${those} will be in no class.`),
	]
}

export function studentEffects(student: Student, { classes }: SchoolRecords): string[] {
	const theirs = classes.filter(({ studentIds }) => studentIds.includes(student.id))
	return [
		"They will no longer be counted in attendance.",
		...about("classes", theirs, (those) => `They will be taken out of ${those}.`),
	]
}
