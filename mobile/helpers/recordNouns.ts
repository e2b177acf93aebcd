import { counted } from "@musterbell/core/lib/words"

/** By the name that each kind has in the API. */
export const recordNouns = {
	floors: {
		title: "Floors",
		one: "floor",
		many: "floors",
		icon: "layers",
		advice: "Add a floor, then upload a picture of its plan and draw the rooms on it.",
	},
	rooms: {
		title: "Rooms",
		one: "room",
		many: "rooms",
		icon: "location",
		advice: "An alert says which room it came from. Draw rooms on a floor's plan, import them, or add them here.",
	},
	users: {
		title: "Staff",
		one: "person",
		many: "people",
		icon: "people",
		advice: "Add everyone who should hear an alert.",
	},
	classes: {
		title: "Classes",
		one: "class",
		many: "classes",
		icon: "book",
		advice: "Teachers count their students class by class. Import your timetable, or add classes here.",
	},
	students: {
		title: "Students",
		one: "student",
		many: "students",
		icon: "school",
		advice: "Import them from your student system, or add them here one by one.",
	},
} as const

export type RecordNoun = keyof typeof recordNouns

/** "1 class", "48 people" */
export function countRecords(noun: RecordNoun, count: number): string {
	return counted(count, recordNouns[noun].one, recordNouns[noun].many)
}
