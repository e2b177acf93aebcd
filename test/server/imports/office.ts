import { readdirSync, readFileSync } from "node:fs"
import type { ImportOutcome } from "@musterbell/core/contract/imports"
import type { Directory } from "@musterbell/core/model/directory"
import type { User } from "@musterbell/core/model/user"
import { rooms } from "@musterbell/server/db/schema/places"
import { classes } from "@musterbell/server/db/schema/roster"
import { users } from "@musterbell/server/db/schema/users"
import { and, eq, like, ne } from "drizzle-orm"
import { zipSync } from "fflate"
import { ok } from "../../harness/client"
import { formWith, type Files } from "../../harness/uploads"
import type { World } from "../../harness/world"

const fixtures = new URL("../../fixtures/imports/", import.meta.url)

export const fixture = (path: string) => readFileSync(new URL(path, fixtures))

export const fixtureSet = (folder: string) =>
	Object.fromEntries(readdirSync(new URL(folder, fixtures)).map((name) => [name, String(fixture(`${folder}/${name}`))]))

export const zipped = (files: Files) =>
	Buffer.from(zipSync(Object.fromEntries(Object.entries(files).map(([name, content]) => [name, Buffer.from(content)]))))

/** A school with nobody in it but its administrator, Morgan Hale. */
export async function emptySchool(world: World) {
	const { id, admin } = await world.school({ classSize: 0 })
	const archivedAt = new Date().toISOString()
	await world.db.update(classes).set({ archivedAt }).where(eq(classes.schoolId, id))
	await world.db.update(rooms).set({ archivedAt }).where(eq(rooms.schoolId, id))
	await world.db
		.update(users)
		.set({ archivedAt })
		.where(and(eq(users.schoolId, id), ne(users.id, admin.id)))
	// An address belongs to one account, so those that an earlier test imported are freed.
	await world.db.update(users).set({ archivedAt }).where(like(users.email, "%@birchwood.example"))

	const send = (files: Files, parts?: Record<string, string>) =>
		admin.post(`/schools/${id}/imports`, formWith("files", files, parts))
	const directory = () => ok<Directory>(admin.get(`/schools/${id}/directory`))

	/** The school's records, a line each. */
	async function roster() {
		const { floors, rooms, classes, students } = await directory()
		const staff = (await ok<User[]>(admin.get(`/schools/${id}/users`))).filter((user) => user.id !== admin.id)
		const names = new Map([...rooms, ...students, ...staff].map((each) => [each.id, each.name]))
		const named = (ids: (string | null)[]) => ids.flatMap((each) => (each ? (names.get(each) ?? "?") : []))
		const line = (...parts: (string | null | undefined)[]) => parts.map((part) => part || "-").join(" | ")
		return {
			students: students.map(({ name, grade }) => line(name, grade)).sort(),
			staff: staff.map((each) => line(each.name, each.role, named([each.homeRoomId])[0])).sort(),
			rooms: rooms.map(({ name, floorId }) => line(name, floors.find((floor) => floor.id === floorId)?.label)).sort(),
			classes: classes
				.map((each) => {
					const teachers = named([each.teacherId, ...each.coTeacherIds]).join(" + ")
					return line(
						each.name,
						each.period,
						named([each.roomId])[0],
						teachers,
						named(each.studentIds).sort().join(", "),
					)
				})
				.sort(),
		}
	}

	return {
		id,
		admin,
		send,
		directory,
		roster,
		preview: (files: Files, parts = {}) => ok(send(files, parts)),
		apply: (files: Files, parts = {}) => ok<ImportOutcome>(send(files, { ...parts, apply: "true" })),
	}
}

export const nothing = { students: [], staff: [], rooms: [], classes: [] }

export const problemsIn = ({ problems }: ImportOutcome) =>
	problems.first.map(({ file, row, message }) => `${file}:${row} ${message}`)

export const changesIn = ({ summary }: ImportOutcome) =>
	Object.values(summary).flatMap(({ added, changed, absent }) => [...added.first, ...changed.first, ...absent.first])
