import { search } from "@musterbell/mobile/helpers/search"
import { expect, test } from "vitest"

const roster = ["Hassan Espinoza", "Isla O'Neill", "Mia Ruiz-Zapata", "Søren Brandt", "Zane Cho"]

test.each([
	["za", ["Mia Ruiz-Zapata", "Zane Cho", "Hassan Espinoza"]],
	["BRANDT, soren", ["Søren Brandt"]],
	["neill", ["Isla O'Neill"]],
	["zane brandt", []],
	[" ", roster],
])("a search for %j finds %j", (typed, found) => {
	expect(search(roster, typed, (name) => name)).toEqual(found)
})
