import { guessKind } from "@musterbell/server/features/imports/read/guessKind"
import { findHeader } from "@musterbell/server/features/imports/read/header"
import { expect, test } from "vitest"
import { plan } from "./inProcess"

test.each([
	["room 12.csv", "Name,Grade", "students"],
	["homeroom list.csv", "Name,Grade", "students"],
	["class 4b.csv", "Name,Grade", "students"],
	["class list.csv", "Student name,Grade,Class,Teacher", "students"],
	["teacher rosters.csv", "Student ID,First name,Last name,Grade,Email", "students"],
	["teacher list.csv", "Name,Grade,Email", "staff"],
	["classes.csv", "Name,Grade,Teacher", "classes"],
	["class list.csv", "Class,Grade,Teacher", "classes"],
	["export.csv", "Class,Grade,Teacher,Students", "classes"],
	["room list.csv", "Name", "rooms"],
	["rooms.csv", "Name,Grade", "rooms"],
])("%s, with the columns %s, lists %s", (fileName, headings, kind) => {
	expect(guessKind(fileName, findHeader([headings.split(",")]))).toBe(kind)
})

test("a timetable brings in its students as well as their classes", async () => {
	const rows = [
		"Student ID,Student name,Grade,Course,Section ID,Period",
		"1,Maya Ortiz,9,Algebra,71,1",
		"1,Maya Ortiz,9,Art,82,2",
	]
	const { students, classes } = (await plan({ "export.csv": rows.join("\n") })).writes
	expect(students.add).toMatchObject([{ name: "Maya Ortiz" }])
	expect(classes.add).toMatchObject(["Algebra", "Art"].map((name) => ({ name, studentIds: [students.add[0]?.id] })))
})
