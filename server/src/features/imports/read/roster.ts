import type { Row } from "./rows"

/** What the files say, in one shape whatever their format. */
export interface Roster {
	students: Row[]
	staff: Row[]
	classes: Row[]
	rooms: Row[]
	enrolments: Row[]
	/** People with no role that we know, as in a OneRoster 1.2 delta where only a name has changed. */
	users: Row[]
}

/** The parts that a delta only adds to and changes. */
export type Deltas = Record<"people" | "classes" | "enrolments", boolean>
