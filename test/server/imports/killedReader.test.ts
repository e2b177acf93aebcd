import { expect, test } from "vitest"
import { suiteWorld } from "../../harness/suiteWorld"
import { emptySchool, nothing } from "./office"

const world = await suiteWorld({ importProgram: new URL("../../fixtures/killedReader.js", import.meta.url) })

test("files that pass every limit and still exhaust their reader are refused, and nothing is stored", async () => {
	const school = await emptySchool(world)
	const { status, body } = await school.send({ "rooms.csv": "Room\n101" }, { apply: "true" })
	expect([status, body.error.message]).toEqual([413, expect.stringContaining("too many cells to read")])
	expect(await school.roster()).toEqual(nothing)
})
