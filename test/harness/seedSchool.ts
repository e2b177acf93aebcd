import { randomBytes, randomUUID } from "node:crypto"
import type { Role } from "@musterbell/core/model/user"
import type { Db } from "@musterbell/server/db/database"
import { floors, rooms } from "@musterbell/server/db/schema/places"
import { classes, students } from "@musterbell/server/db/schema/roster"
import { districts, schools } from "@musterbell/server/db/schema/schools"
import { sessions } from "@musterbell/server/db/schema/sessions"
import { users } from "@musterbell/server/db/schema/users"
import { hashPassword } from "@musterbell/server/features/auth/passwords"
import { hashToken, newToken } from "@musterbell/server/features/auth/secrets"
import type { PgTable } from "drizzle-orm/pg-core"
import { studentName, teacherName } from "./names"
import { type Account, type Person, person } from "./person"

export interface SchoolShape {
	name?: string
	/** Another school's, to make a sister school. */
	districtId?: string
	/** At least 2. Each has a room, from Room 101 up, and a class. */
	teachers?: number
	classSize?: number
}

const password = newToken()
let passwordHash: Promise<string> | undefined

const times = <Item>(length: number, make: (index: number) => Item) => Array.from({ length }, (_, index) => make(index))

async function insertAll<Table extends PgTable>(db: Db, table: Table, rows: Table["$inferInsert"][]) {
	for (let start = 0; start < rows.length; start += 1000) await db.insert(table).values(rows.slice(start, start + 1000))
}

function drawFloor(schoolId: string, roomNames: string[]) {
	const perRow = Math.ceil(Math.sqrt(roomNames.length))
	const floor = { id: randomUUID(), schoolId, label: "Ground floor", width: perRow * 160, height: perRow * 110 }
	const drawn = roomNames.map((name, index) => {
		const [x, y] = [(index % perRow) * 160 + 5, Math.floor(index / perRow) * 110 + 5]
		const polygon = [
			{ x, y },
			{ x: x + 150, y },
			{ x: x + 150, y: y + 100 },
			{ x, y: y + 100 },
		]
		return { id: randomUUID(), schoolId, floorId: floor.id, name, polygon }
	})
	return { floor, rooms: drawn }
}

/** A school with its people signed in, under logins made up for this run. */
export async function seedSchool(db: Db, url: string, now: Date, shape: SchoolShape = {}) {
	const { name = "Alder Creek Middle", districtId = randomUUID(), teachers = 2, classSize = 20 } = shape
	const schoolId = randomUUID()
	const domain = `${randomBytes(5).toString("hex")}.example`
	const school = { id: schoolId, districtId, name, timeZone: "America/Chicago", officePhone: "555-0100" }
	const plan = drawFloor(schoolId, [
		...times(teachers, (index) => `Room ${101 + index}`),
		"Nurse's office",
		"Front office",
	])

	const account = (name: string, role: Role, roomIndex: number): Account => ({
		id: randomUUID(),
		districtId,
		schoolId: role === "districtAdmin" ? null : schoolId,
		name,
		email: `${role}${roomIndex}@${domain}`.toLowerCase(),
		role,
		homeRoomId: plan.rooms[roomIndex]?.id ?? null,
		password,
		token: newToken(),
	})
	const teaching = times(teachers, (index) => account(teacherName(index), "staff", index))
	const accounts = [
		account("Jo Lindqvist", "nurse", teachers),
		account("Morgan Hale", "schoolAdmin", teachers + 1),
		account("Robin Achebe", "districtAdmin", teachers + 2),
		...teaching,
	]
	const roster = times(teachers * classSize, (index) => ({
		id: randomUUID(),
		schoolId,
		name: studentName(index),
		grade: "7",
	}))
	const timetable = teaching.map((teacher, index) => ({
		id: randomUUID(),
		schoolId,
		name: `Science ${index + 1}`,
		teacherId: teacher.id,
		roomId: teacher.homeRoomId,
		studentIds: roster.slice(index * classSize, (index + 1) * classSize).map(({ id }) => id),
	}))

	const signedIn = { passwordHash: await (passwordHash ??= hashPassword(password)), lastSeenAt: now.toISOString() }
	await db
		.insert(districts)
		.values({ id: districtId, name: `Fernhill ${districtId.slice(0, 8)}` })
		.onConflictDoNothing()
	await db.insert(schools).values(school)
	await db.insert(floors).values(plan.floor)
	await insertAll(db, rooms, plan.rooms)
	await insertAll(
		db,
		users,
		accounts.map((each) => ({ ...each, ...signedIn })),
	)
	await insertAll(
		db,
		sessions,
		accounts.map(({ id, token }) => ({ userId: id, tokenHash: hashToken(token), lastUsedAt: signedIn.lastSeenAt })),
	)
	await insertAll(db, students, roster)
	await insertAll(db, classes, timetable)

	const people = accounts.map((each) => person(url, each, schoolId)) as [
		Person,
		Person,
		Person,
		Person,
		Person,
		...Person[],
	]
	const [nurse, admin, districtAdmin, ...staff] = people
	const [teacher, colleague] = staff
	return {
		...school,
		...plan,
		students: roster,
		classes: timetable,
		teacher,
		colleague,
		teachers: staff,
		nurse,
		admin,
		districtAdmin,
	}
}

export type SeededSchool = Awaited<ReturnType<typeof seedSchool>>
