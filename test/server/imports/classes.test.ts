import { expect, test } from "vitest"
import { plan } from "./inProcess"
import { problemsIn } from "./office"

const times = (length: number, make: (index: number) => string) => Array.from({ length }, (_, index) => make(index))

const timetable = (rows: string[]) => ({ "students.csv": ["Student ID,Name,Grade,Class", ...rows].join("\n") })
const withStudents = (count: number) => timetable(times(count, (index) => `${index},Maya Ortiz,7,Band`))
const withClasses = (count: number) => timetable(times(count, (index) => `1,Maya Ortiz,7,Band ${index}`))

function withCoTeachers(count: number) {
	const emails = times(count + 1, (index) => `lee${index}@birchwood.example`)
	return {
		"staff.csv": ["Name,E-mail", ...emails.map((email) => `Lee Tran,${email}`)].join("\n"),
		"classes.csv": `Class,Teacher\nBand,${emails.join(";")}`,
	}
}

test("a class is one class, whether its rows name the teacher or give their address", async () => {
	const { writes } = await plan({
		"staff.csv": "Name,E-mail\nLee Tran,lee@birchwood.example",
		"students.csv": "Name,Grade,Class,Teacher\nMaya,7,Science,Lee Tran\nLiam,7,Science,lee@birchwood.example",
	})
	expect(writes.classes.add.map(({ studentIds }) => studentIds.length)).toEqual([2])
})

test.each([
	["more than 5,000 students", withStudents, 5000],
	["more than 50 co-teachers", withCoTeachers, 50],
	["a student who is already in 200 classes", withClasses, 200],
])("a class with %s is reported and left out, as a form would refuse it", async (excess, files, limit) => {
	const [within, past] = [await plan(files(limit)), await plan(files(limit + 1))]
	expect(problemsIn(within.preview)).toEqual([])
	expect(problemsIn(past.preview)).toEqual([expect.stringContaining(`would have ${excess}.`)])
	expect(past.preview.summary.classes.leftOut).toBe(1)
})
