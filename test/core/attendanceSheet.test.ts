import type { Mark } from "@musterbell/core/model/attendance"
import type { SchoolClass } from "@musterbell/core/model/schoolClass"
import {
	changeLocation,
	changeStatus,
	type Edits,
	faultIn,
	markAllPresent,
	sheetRows,
} from "@musterbell/core/rules/attendanceSheet"
import { attendanceFrom } from "@musterbell/core/rules/studentStatus"
import { expect, test } from "vitest"
import { sampleMark as mark } from "./sampleMark"

const roster = ["ben", "maya", "zoe"].map((id) => ({ id, schoolId: "school", name: id, grade: "7" }))
const schoolClass = { id: "science", studentIds: ["ben", "maya"] } as SchoolClass

/** Lee's sheet, given the marks that are stored. */
function sheet(marks: Mark[], edits: Edits = {}, preMarked = false) {
	const rows = sheetRows({ userId: "Lee", roster, schoolClass, attendance: attendanceFrom(marks), edits, preMarked })
	return {
		rows,
		maya: rows.find(({ student }) => student.id === "maya")!,
		shows: rows.map(({ student, status }) => `${student.id} ${status}`),
		sends: rows.flatMap(({ student, edit }) => (edit ? `${student.id} ${edit.status}` : [])),
	}
}

test.each([
	["on this sheet", [], { maya: { status: "missing" } }],
	["earlier by this person", [mark("m", "Lee", "missing")], {}],
	["by someone else", [mark("m", "Dana", "missing")], {}],
] as [string, Mark[], Edits][])(
	"neither Mark all present nor a pre-marked sheet touches a student marked missing %s",
	(_how, marks, edits) => {
		const allPresent = { ...edits, ...markAllPresent(sheet(marks, edits).rows) }

		for (const { shows, sends } of [sheet(marks, allPresent), sheet(marks, edits, true)]) {
			expect(shows).toEqual(["ben present", "maya missing"])
			expect(sends).not.toContain("maya present")
		}
	},
)

test("Mark all present keeps a row that was filled in by hand", () => {
	expect(markAllPresent(sheet([], { maya: { status: "absent" } }).rows)).toEqual({ ben: { status: "present" } })
})

test("a report that arrives after Mark all present wins, and the present goes out as a sighting", () => {
	const { maya } = sheet([mark("m", "Dana", "missing")], markAllPresent(sheet([]).rows))

	expect(maya.status).toBe("missing")
	expect(maya.edit).toEqual({ status: "present" })
})

test("changing one row answers the reports that it showed, and no later one", () => {
	const first = mark("m1", "Dana", "missing")
	const edits = changeStatus(sheet([first]).maya, "elsewhere")
	expect(sheet([first], edits).maya.status).toBe("elsewhere")

	const { maya } = sheet([first, mark("m2", "Sam", "missing")], edits)

	expect(maya.status).toBe("missing")
	expect(changeLocation(maya, "Gym")).toEqual({ maya: { status: "elsewhere", location: "Gym", resolves: ["m1"] } })
})

test("someone who had sent present can still answer a report by tapping Present", () => {
	const marks = [mark("p", "Lee", "present"), mark("m", "Dana", "missing")]

	expect(sheet(marks, changeStatus(sheet(marks).maya, "present")).maya.edit).toMatchObject({ resolves: ["m"] })
})

test("a row filled in before the person's own report is not sent after it", () => {
	expect(sheet([mark("m", "Lee", "missing")], markAllPresent(sheet([]).rows)).sends).toEqual(["ben present"])
})

test("Send submits only the rows that differ from what was last sent, pre-marked rows included", () => {
	const marks = [mark("e", "Lee", "elsewhere")]

	expect(sheet(marks, {}, true)).toMatchObject({ shows: ["ben present", "maya elsewhere"], sends: ["ben present"] })
	expect(sheet(marks, changeLocation(sheet(marks).maya, "Library")).sends).toEqual(["maya elsewhere"])
})

test("a student who has been found is not reported again by the next Send", () => {
	const report = mark("m", "Lee", "missing")
	const slip = changeStatus(sheet([report]).maya, "absent")
	const putRight = changeStatus(sheet([report], slip).maya, "missing")

	const afterFind = sheet([report, mark("f", "Dana", "present", { resolves: ["m"] })], putRight, true)

	expect(afterFind).toMatchObject({ shows: ["ben present", "maya present"], sends: ["ben present"] })
})

test("a student from another class is listed first, before and after the sheet is sent", () => {
	const listed = ["zoe present", "ben null", "maya null"]

	expect(sheet([], { zoe: { status: "present" } }).shows).toEqual(listed)
	expect(sheet([mark("p", "Lee", "present", { studentId: "zoe" })]).shows).toEqual(listed)
})

test.each([
	[" ", "Say where the student is."],
	["x".repeat(80), undefined],
	["x".repeat(81), "Use at most 80 characters."],
])("elsewhere needs a location of at most 80 characters: %j", (location, fault) => {
	expect(faultIn(sheet([], { maya: { status: "elsewhere", location } }).maya)).toBe(fault)
})
