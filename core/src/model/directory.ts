import type { Floor } from "./floor"
import type { Room } from "./room"
import type { School } from "./school"
import type { SchoolClass } from "./schoolClass"
import type { Student } from "./student"

/** What every device keeps of its school, so that it works offline. */
export interface Directory {
	/** Rises with every change, so a device fetches the roster again only when it must. */
	version: number
	school: School
	floors: Floor[]
	rooms: Room[]
	classes: SchoolClass[]
	students: Student[]
}
