import { inspect } from "node:util"
import { withoutMessage } from "@musterbell/server/features/imports/withoutMessage"
import { expect, test } from "vitest"

test("an import that fails unexpectedly says where, and quotes no row", () => {
	const failure = Object.assign(new RangeError("Bad row:\nMaya Ortiz,7"), { record: ["Maya Ortiz", "7"] })
	const printed = inspect(withoutMessage(failure))
	expect(printed).toMatch(/RangeError.*withoutMessage\.test\.ts/s)
	expect(printed).not.toContain("Maya")
})
