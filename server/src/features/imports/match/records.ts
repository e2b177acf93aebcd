import type { Floor } from "@musterbell/core/model/floor"
import type { Room } from "@musterbell/core/model/room"
import type { SchoolClass } from "@musterbell/core/model/schoolClass"
import type { Student } from "@musterbell/core/model/student"
import type { User } from "@musterbell/core/model/user"

interface Sourced {
	/** The record's id in the student system. */
	sourceId: string | null
}

export type StudentRecord = Omit<Student, "schoolId"> & Sourced
export type StaffRecord = Pick<User, "id" | "name" | "email" | "role" | "homeRoomId"> &
	Sourced & { lastSeenAt: string | null }
export type ClassRecord = Omit<SchoolClass, "schoolId"> & Sourced
export type RoomRecord = Pick<Room, "id" | "name" | "floorId">
export type FloorRecord = Pick<Floor, "id" | "label">

/** The school as it stands, in the fields that an import can touch. */
export interface SchoolRecords {
	students: StudentRecord[]
	staff: StaffRecord[]
	classes: ClassRecord[]
	rooms: RoomRecord[]
	floors: FloorRecord[]
	/** Of the addresses in the files, those that some account already has, at any school. */
	emailsInUse: string[]
}
