import { randomUUID } from "node:crypto"
import type { Role } from "@musterbell/core/model/user"
import { instantAt, wallClock } from "@musterbell/core/rules/schoolTime"
import type { Db, Pooled } from "@musterbell/server/db/database"
import { drills } from "@musterbell/server/db/schema/drills"
import { classes, students } from "@musterbell/server/db/schema/roster"
import { districts, schools } from "@musterbell/server/db/schema/schools"
import { users } from "@musterbell/server/db/schema/users"
import { transaction } from "@musterbell/server/db/transaction"
import { hashPassword } from "@musterbell/server/features/auth/passwords"
import { districtAdminName, districtName, emailOf, samplePassword, type SampleSchool, sampleSchools } from "./district"
import { adultName, childName, inTurn } from "./names"
import { type DrawnStorey, drawStoreys, seedBuilding } from "./seedBuilding"

interface District {
	districtId: string
	passwordHash: string
	storeys: DrawnStorey[]
}

const { timeZone } = new Intl.DateTimeFormat().resolvedOptions()

/** Does nothing when the district is already there, so what was entered is kept. */
export function seedSampleDistrict(db: Pooled): Promise<void> {
	return transaction(db, async (tx) => {
		const [added] = await tx.insert(districts).values({ name: districtName }).onConflictDoNothing().returning()
		if (!added) return
		const [passwordHash, storeys] = await Promise.all([hashPassword(samplePassword), drawStoreys()])
		const district = { districtId: added.id, passwordHash, storeys }
		const name = districtAdminName
		await tx.insert(users).values({ ...district, name, email: emailOf(name), role: "districtAdmin" })
		for (const [index, school] of sampleSchools.entries()) await seedSchool(tx, district, school, index * 25)
	})
}

/** `nameOffset` is where this school starts in the lists of made-up names. */
async function seedSchool(tx: Db, district: District, sample: SampleSchool, nameOffset: number): Promise<void> {
	const { districtId, passwordHash, storeys } = district
	const schoolId = randomUUID()
	await tx.insert(schools).values({ ...sample, id: schoolId, districtId, timeZone })
	const rooms = await seedBuilding(tx, schoolId, storeys)

	async function addUser(name: string, role: Role, roomName: string): Promise<string> {
		const [id, homeRoomId] = [randomUUID(), rooms.find((room) => room.name === roomName)?.id]
		const email = emailOf(name)
		await tx.insert(users).values({ id, districtId, schoolId, name, email, role, homeRoomId, passwordHash })
		return id
	}

	const adminId = await addUser(sample.admin, "schoolAdmin", "Front office")
	await addUser(sample.nurse, "nurse", "Nurse's office")

	const classrooms = rooms.filter(({ kind }) => kind === "classroom")
	for (const [index, room] of classrooms.entries()) {
		const teacherId = await addUser(sample.teachers[index] ?? adultName(nameOffset + index), "staff", room.name)
		const grade = inTurn(sample.grades, index)
		const section = "ABCDEFGH"[Math.floor(index / sample.grades.length)]
		const members = Array.from({ length: 20 + (index % 7) }, (_, seat) => ({
			id: randomUUID(),
			schoolId,
			name: childName((nameOffset + index) * 27 + seat),
			grade,
		}))
		const name = `${inTurn(sample.subjects, index)} ${grade}${section}`
		const studentIds = members.map(({ id }) => id)
		await tx.insert(students).values(members)
		await tx.insert(classes).values({ schoolId, name, teacherId, roomId: room.id, studentIds })
	}

	const nextTuesday = wallClock(new Date(), timeZone).add(1, "week").day(2).hour(10).minute(15).second(0)
	const scheduledAt = instantAt(nextTuesday, timeZone)
	await tx.insert(drills).values({ schoolId, type: "evacuate", scheduledAt, reminderMinutes: 15, createdBy: adminId })
}
