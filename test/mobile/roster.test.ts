import type { SchoolClass } from "@musterbell/core/model/schoolClass"
import { ownClassFirst, studentDetails } from "@musterbell/mobile/helpers/roster"
import { expect, test } from "vitest"

const student = (id: string, name: string) => ({ id, schoolId: "school", name, grade: "7" })
const schoolClass = (name: string, studentIds: string[], more = {}) =>
	({ id: name, name, studentIds, coTeacherIds: [] as string[], ...more }) as SchoolClass

const roster = {
	students: [
		student("ana", "Ana Gómez"),
		student("ben", "Ben Adler"),
		student("eli1", "Eli Novak"),
		student("eli2", "Eli Novak"),
	],
	classes: [
		schoolClass("Maths", ["ana", "eli1", "eli2"]),
		schoolClass("Art", ["ana"]),
		schoolClass("Music", ["eli1"], { coTeacherIds: ["lee"] }),
		schoolClass("Drama", ["eli2"]),
	],
}

test("namesakes are told apart even when they share a grade and a class", () => {
	expect([...studentDetails(roster).values()].map(({ text }) => text)).toEqual([
		"Grade 7 · Maths",
		"Grade 7",
		"Grade 7 · Maths, Music",
		"Grade 7 · Maths, Drama",
	])
})

test("the class being taken comes first, then the person's own, then the school", () => {
	expect(ownClassFirst(roster, "lee", "Drama").map(({ id }) => id)).toEqual(["eli2", "eli1", "ana", "ben"])
})
