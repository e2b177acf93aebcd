import { z } from "zod"
import type { Point } from "../model/room"
import { schoolRoles } from "../model/user"
import { email, id, optionalText, requiredText, text } from "./fields"

const longestName = 120
const longestLabel = 40
const mostCorners = 200
export const classLimits = { students: 5000, coTeachers: 50, forOneStudent: 200 }
export const mostInvitations = 1000

/** On one line, however it was pasted. */
export function name(whenEmpty: string): z.ZodType<string, string> {
	return requiredText(longestName, whenEmpty).transform((value) => value.replace(/\s+/g, " "))
}

const optionalId = id.nullable().default(null)

function ids(most: number): z.ZodType<string[], string[]> {
	return z
		.array(id, "This needs a list of ids.")
		.max(most, `Choose at most ${most}.`)
		.transform((list) => [...new Set(list)])
}

/** A dial button rings exactly these digits, so an extension or a word has no place here. */
function phoneNumber(example: string): z.ZodString {
	const advice = `Enter a number that a phone can dial, such as ${example}.`
	return z
		.string(advice)
		.trim()
		.max(longestLabel, { error: advice, abort: true })
		.regex(/^\+?[ ().-]*(\d[ ().-]*){2,}$/, advice)
}

function isTimeZone(timeZone: string): boolean {
	try {
		// A bare offset, which newer engines accept, would not follow daylight saving.
		return /^[a-z]/i.test(new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone)
	} catch {
		return false
	}
}

export const schoolDetailsBody = z.object({
	name: name("Enter the school's name."),
	officePhone: phoneNumber("555-0100"),
	emergencyNumber: phoneNumber("911"),
	timeZone: z.string("Choose a time zone.").refine(isTimeZone, "Choose a time zone, such as America/Chicago."),
})
export type SchoolDetailsBody = z.infer<typeof schoolDetailsBody>

export interface TimeZone {
	/** America/Chicago */
	id: string
	/** Central Time */
	name: string
}

/** Any record's fields, before they are laid over the stored ones and checked. */
export const recordBody = z.looseObject(
	{
		/** Made by the client for a new record, so that saving it again after a lost answer adds no second one. */
		draftId: id.optional(),
	},
	"Send the record's fields as an object.",
)

const side = z.int("This needs a whole number.").min(1).max(20_000).optional()

export const floorBody = z.object({ label: name("Name the floor, such as Ground floor."), width: side, height: side })

function enclosesSpace([first, ...rest]: Point[]): boolean {
	const second = rest.find(({ x, y }) => x !== first?.x || y !== first.y)
	if (!first || !second) return false
	return rest.some(({ x, y }) => (second.x - first.x) * (y - first.y) !== (second.y - first.y) * (x - first.x))
}

export const roomBody = z.object({
	name: name("Name the room, such as Room 104."),
	floorId: optionalId,
	polygon: z
		.array(z.object({ x: z.number(), y: z.number() }), "An outline is a list of points.")
		.max(mostCorners, `An outline has at most ${mostCorners} corners.`)
		.nullish()
		.transform((points) => points ?? [])
		.refine((points) => points.length === 0 || enclosesSpace(points), "An outline needs three corners, not in a line."),
})

export const staffBody = z.object({
	name: name("Enter their name."),
	email,
	role: z.enum(schoolRoles, "Choose staff, nurse or school administrator.").default("staff"),
	homeRoomId: optionalId,
	endDate: z.iso
		.date("Enter a date, such as 2031-06-30.")
		.startsWith("20", "Enter a date in this century.")
		.nullable()
		.default(null),
})

export const classBody = z.object({
	name: name("Name the class, such as Science 7."),
	teacherId: optionalId,
	coTeacherIds: ids(classLimits.coTeachers).default([]),
	period: optionalText(longestLabel),
	roomId: optionalId,
	studentIds: ids(classLimits.students).default([]),
})

export const studentBody = z.object({
	name: name("Enter the student's name."),
	grade: text(longestLabel).default(""),
	/** When given, the student is put in these classes and taken out of the others. */
	classIds: ids(classLimits.forOneStudent).optional(),
})

export const invitationsBody = z.object({ userIds: ids(mostInvitations) })

/** The ids of the people in each case. */
export interface InvitationsAnswer {
	/** The mail server has accepted their message. */
	sent: string[]
	failed: string[]
	/** There was no time for them in this call: ask again. */
	waiting: string[]
}
