import { randomUUID } from "node:crypto"
import type { Directory } from "@musterbell/core/model/directory"
import { packDirectory, unpackDirectory } from "@musterbell/mobile/stores/packedDirectory"
import { expect, test } from "vitest"
import { studentName } from "../harness/names"

/** Each student is in seven classes of 25. */
function highSchool(size: number) {
	const schoolId = randomUUID()
	const students = Array.from({ length: size }, (_, index) => ({
		id: randomUUID(),
		schoolId,
		name: studentName(index),
		grade: "10",
	}))
	const classes = Array.from({ length: (size * 7) / 25 }, (_, index) => ({
		id: randomUUID(),
		schoolId,
		name: `World History ${index}`,
		teacherId: randomUUID(),
		coTeacherIds: [],
		period: "3",
		roomId: randomUUID(),
		studentIds: students.slice((index * 25) % size, ((index * 25) % size) + 25).map(({ id }) => id),
	}))
	return { version: 1, school: { id: schoolId } as Directory["school"], floors: [], rooms: [], classes, students }
}

test("a school of 10,000 fits in the 2 MB that Android stores under one key, and comes back whole", () => {
	const directory = highSchool(10_000)
	const stored = JSON.stringify(packDirectory(directory))

	expect(Buffer.byteLength(stored)).toBeLessThan(2_000_000)
	expect(unpackDirectory(JSON.parse(stored))).toEqual(directory)
})

test("a directory that was stored unpacked opens whole", () => {
	const directory = highSchool(50)
	expect(unpackDirectory(JSON.parse(JSON.stringify(directory)))).toEqual(directory)
})
