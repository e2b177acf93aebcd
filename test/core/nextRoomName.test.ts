import { nextRoomName } from "@musterbell/core/rules/nextRoomName"
import { expect, test } from "vitest"

test.each([
	[["Room 101"], [], "Room 102"],
	[["B-09"], [], "B-10"],
	[["007"], [], "008"],
	[["2nd floor 14a"], [], "2nd floor 15a"],
	[["101", "103"], [], "105"],
	[["110", "109"], [], "108"],
	[["101", "205"], [], "206"],
	[["101", "Library"], [], "102"],
	[["Room 101"], ["room 102", "Room 103"], "Room 104"],
	[["2", "1"], [], ""],
	[["Gym"], [], ""],
	[[], [], ""],
])("after %j, with %j taken, the next room is %j", (justDrawn, taken, next) => {
	expect(nextRoomName(justDrawn, taken)).toBe(next)
})
