import { expect, test } from "vitest"
import { ok } from "../../harness/client"
import { suiteWorld } from "../../harness/suiteWorld"
import { changesIn, emptySchool, fixtureSet, problemsIn } from "./office"

const world = await suiteWorld()
const students = (...rows: string[]) => ({ "students.csv": ["Student ID,Name,Grade", ...rows].join("\n") })

async function importedSchool(set = "flat", parts = {}) {
	const school = await emptySchool(world)
	await school.apply(fixtureSet(set), parts)
	return school
}

test("a student is known by id through a new name and grade, whatever a spreadsheet did to the zeros", async () => {
	const school = await emptySchool(world)
	await school.apply(students("007,Maya Ortiz,07", "001008,Ben McAdler,7"))
	const ids = (await school.directory()).students.map(({ id }) => id)
	expect(changesIn(await school.apply(students("7,Maya Lund,8", "1 008,BEN MCADLER,7")))).toEqual([
		"Maya Ortiz: name from Maya Ortiz to Maya Lund, grade from 7 to 8",
	])
	expect((await school.roster()).students).toEqual(["Ben McAdler | 7", "Maya Lund | 8"])
	expect((await school.directory()).students.map(({ id }) => id)).toEqual(ids)
})

test("with no ids, a student is known by name and grade, and namesakes are both kept", async () => {
	const school = await emptySchool(world)
	const first = await school.apply({ "list.csv": "Name,Grade\nMaya Ortiz,7\nMaya Ortiz,7\nMaya Ortiz,8" })
	expect(problemsIn(first)).toEqual([expect.stringMatching(/^list.csv:3 .* taken as another student/)])
	const second = await school.apply({ "list.csv": 'Grade;Name\n08;"ORTIZ, MAYA"\n07;Ortiz, Maya\n7;maya ortiz' })
	expect(changesIn(second)).toEqual([])
	expect((await school.roster()).students).toEqual(["Maya Ortiz | 7", "Maya Ortiz | 7", "Maya Ortiz | 8"])
})

test("a student with no id who is stored in grade 0 is the same child as the file's kindergartner", async () => {
	const school = await emptySchool(world)
	await ok(school.admin.post(`/schools/${school.id}/students`, { name: "Maya Ortiz", grade: "0" }))
	expect(changesIn(await school.apply(students(",Maya Ortiz,0")))).toEqual(["Maya Ortiz: grade from 0 to K"])
})

test("those absent from the file stay unless the person chooses, and a bad row is not an absence", async () => {
	const school = await importedSchool()
	const before = await school.roster()
	const fewer = students("1001,Maya Ortiz,7", "1002,Zoë Brandt,8", "1004,,6")
	expect((await school.apply(fewer)).summary.students).toMatchObject({ absent: { first: ["Kofi Darko"] }, removed: 0 })
	expect(await school.roster()).toEqual(before)

	await school.apply(fewer, { remove: "students,staff,classes,rooms" })
	expect(await school.roster()).toEqual({
		...before,
		students: before.students.slice(1),
		classes: before.classes.map((line) => line.replace("Kofi Darko, ", "")),
	})
})

test("absent classes and rooms are removed when chosen", async () => {
	const school = await importedSchool()
	await school.apply(
		{ "classes.csv": "Class,Period,Room\nBiology,1,101", "rooms.csv": "Room\nLibrary" },
		{ remove: "classes,rooms" },
	)
	expect(await school.roster()).toMatchObject({
		rooms: ["101 | Ground floor", "Library | Upper floor"],
		classes: ["Biology | 1 | 101 | Imani Walker + Tomás Ferreira | Kofi Darko, Maya Ortiz"],
		staff: ["Greta Holm | nurse | -", "Imani Walker | staff | 101", "Tomás Ferreira | staff | -"],
	})
})

test("a student moves class with the file, and one whom it does not mention stays", async () => {
	const school = await importedSchool()
	await school.apply({ "classes.csv": "Class,Period,Student ID\nBiology,1,1002\nHistory,2,1001" })
	expect((await school.roster()).classes).toEqual([
		"Biology | 1 | 101 | Imani Walker + Tomás Ferreira | Kofi Darko, Zoë Brandt",
		"History | 2 | 102 | Tomás Ferreira | Maya Ortiz, Siobhán O'Neill",
	])
})

test("a class's new teacher takes the old one's place", async () => {
	const school = await importedSchool()
	await school.apply({ "classes.csv": "Class,Period,Teacher\nHistory,2,Ms. Holm" })
	expect((await school.roster()).classes[1]).toBe("History | 2 | 102 | Greta Holm | Siobhán O'Neill, Zoë Brandt")
})

test("the teacher whom the office gave a class outlasts the next import", async () => {
	const school = await importedSchool("clever", { school: "10" })
	const [band, biology] = (await school.directory()).classes
	await ok(school.admin.patch(`/schools/${school.id}/classes/${band!.id}`, { teacherId: biology!.teacherId }))
	expect(changesIn(await school.apply(fixtureSet("clever"), { school: "10" }))).toEqual([])
})

test("a delta adds and changes, and leaves out only what it marks as deleted", async () => {
	const school = await importedSchool("oneroster-1.1", { school: "s1" })
	const delta = {
		"manifest.csv": "propertyName,value\nfile.users,delta\nfile.roles,delta\nfile.enrollments,delta",
		"users.csv":
			"sourcedId,status,givenName,familyName,grades\nu9,active,Noor,Rahim,06\nu1,active,Maya,Lund,07\nu6,tobedeleted,,,",
		"roles.csv": "sourcedId,status,userSourcedId,role,orgSourcedId\nr9,active,u9,student,s1",
		"enrollments.csv":
			"sourcedId,status,classSourcedId,userSourcedId,role\ne10,active,c1,u9,student\ne5,tobedeleted,c1,u2,student",
	}
	expect(problemsIn(await school.apply(delta, { remove: "students,staff,classes,rooms" }))).toEqual([])
	expect(await school.roster()).toMatchObject({
		students: ["Maya Lund | 7", "Noor Rahim | 6", "Zoë Brandt | 8"],
		staff: ["Imani Walker | staff | -", "Tomás Ferreira | staff | -"],
		classes: [
			"Band | 4 | Music | - | Zoë Brandt",
			"Biology | 1 | 101 | Imani Walker + Tomás Ferreira | Maya Lund, Noor Rahim",
		],
	})
})

test("a list of students with their teachers makes the classes too", async () => {
	const school = await importedSchool()
	const file = {
		"year 2.csv":
			'Student,Grade,Teacher,Room\nAna Gómez,2,"Walker, Imani",Room 101\nIra Patel,2,"Walker, Imani",Room 101',
	}
	await school.apply(file)
	expect((await school.roster()).classes).toContain(
		"Imani Walker’s class | - | 101 | Imani Walker | Ana Gómez, Ira Patel",
	)
	expect((await school.apply(file)).summary.classes).toMatchObject({ unchanged: 1, absent: { count: 0 } })
})

test("two imports at once add each record once", async () => {
	const school = await emptySchool(world)
	const both = await Promise.all([school.apply(fixtureSet("flat")), school.apply(fixtureSet("flat"))])
	expect(both.map(({ summary }) => summary.students.added.count).sort()).toEqual([0, 4])
	expect((await school.roster()).students).toHaveLength(4)
})
