import { UnreadableFiles } from "@musterbell/server/features/imports/read/sheet"
import fc from "fast-check"
import { expect, test } from "vitest"
import { plan, read } from "./inProcess"
import { fixtureSet, problemsIn } from "./office"

test("a OneRoster role that we do not know gets no account", async () => {
	const { writes, preview } = await plan({
		"users.csv": "sourcedId,givenName,familyName,email,role\n1,Maya,Ortiz,m@b.example,alumna",
	})
	expect([writes.staff.add, problemsIn(preview)]).toEqual([[], [expect.stringContaining("no role that we know")]])
})

test("a guardian on a staff list gets no account, whatever their title", async () => {
	const list = "Name,E-mail,Role,Title\nLucia Ortiz,l@b.example,Guardian,Nurse\nHana Cho,h@b.example,Parent liaison,Ms"
	const { writes } = await plan({ "staff.csv": list })
	expect(writes.staff.add.map(({ name }) => name)).toEqual(["Hana Cho"])
})

test("a room's number is one room however a spreadsheet writes it", async () => {
	const { writes } = await plan({ "rooms.csv": "Room\n(number)\n1.01E+02\n101.0\n１０１\nRm. 0101\n-----\n1E2" })
	expect(writes.rooms.add.map(({ name }) => name)).toEqual(["101", "1E2"])
})

test("a set's extra file is passed over, but never one of its own that is damaged or empty", async () => {
	const damaged = {
		"teachers.csv": "School_id,Teacher_id\n10,1",
		"enrollments.csv": "",
		"lunch.csv": "Day,Dish\n1,Soup",
	}
	const { status, files } = await read({ ...fixtureSet("clever"), ...damaged })
	expect(status).toBe("needsColumns")
	expect(Object.fromEntries(files.map(({ name, kind }) => [name, kind]))).toMatchObject({
		"teachers.csv": "unknown",
		"enrollments.csv": "empty",
		"lunch.csv": "ignore",
	})
})

test("a row whose cells have slipped is reported, and is not taken for another school's", async () => {
	const { preview } = await plan({ "a.csv": "Name,Grade,School\nBen Adler,7,10\nOrtiz, Maya,7,10" })
	expect(problemsIn(preview)).toEqual([expect.stringMatching(/^a.csv:3 .* more cells/)])
})

test("ids that differ only in their zeros stay apart where the files use both", async () => {
	const { writes } = await plan({
		"students.csv": "Student ID,Name,Grade\n01,Maya Ortiz,7\n1,Ben Adler,7\n002,Ana Gómez,7",
		"classes.csv": "Class ID,Class\n01,Art\n1,Band\n002,Choir",
		"enrollments.csv": "Class ID,Student ID\n01,01\n1,1\n2,2",
	})
	expect(writes.classes.add.map(({ name }) => name)).toEqual(["Art", "Band", "Choir"])
	expect(writes.classes.add.map(({ studentIds }) => studentIds)).toEqual(writes.students.add.map(({ id }) => [id]))
})

test("a damaged file is read or refused, and nothing else", async () => {
	const sets = ["flat", "oneroster-1.2"].map(fixtureSet)
	const damage = fc.record({
		file: fc.nat(),
		at: fc.nat(),
		cut: fc.nat(12),
		put: fc.constantFrom('"', ",", ";", "\n", "\0", "é", ""),
	})
	const property = fc.asyncProperty(fc.constantFrom(...sets), fc.array(damage), async (set, damages) => {
		const files = Object.entries(set)
		for (const { file, at, cut, put } of damages) {
			const entry = files[file % files.length]!
			const place = at % (entry[1].length + 1)
			entry[1] = entry[1].slice(0, place) + put + entry[1].slice(place + cut)
		}
		await plan(Object.fromEntries(files)).then(
			({ writes }) => expect(JSON.stringify(writes)).not.toMatch(/\\u0000|"name":""/),
			(error) => expect(error).toBeInstanceOf(UnreadableFiles),
		)
	})
	await fc.assert(property, { seed: 6, numRuns: 150 })
})
