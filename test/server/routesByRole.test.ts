import { routes } from "@musterbell/server/routes"
import { expect, test } from "vitest"
import { apiClient } from "../harness/client"
import { arrangeCall, sampleCalls } from "../harness/sampleCalls"
import { suiteWorld } from "../harness/suiteWorld"

const world = await suiteWorld()
const school = await world.school()
const origins = {
	"this school": school,
	"a sister school": await world.school({ districtId: school.districtId }),
	"another district": await world.school(),
}

test("the table lists every route", () => {
	expect(Object.keys(sampleCalls).sort()).toEqual(routes.map(({ signature }) => signature).sort())
})

test.each(Object.entries(sampleCalls))("%s answers only those who may call it", async (signature, { who }) => {
	const answers: Record<string, number | "accepted"> = {}
	const expected: typeof answers = {}

	async function statusOf(caller, isSignedIn: boolean) {
		const { method, path, body, token } = await arrangeCall(signature, { ...school, caller, mailbox: world.mailbox })
		const { status } = await apiClient(world.url, isSignedIn ? token : undefined).call(method, path, body)
		return status < 300 ? "accepted" : status
	}

	answers.nobody = await statusOf(school.admin, false)
	expected.nobody = who === "anyone" ? "accepted" : 401

	for (const [origin, { teacher, nurse, admin, districtAdmin }] of who === "anyone" ? [] : Object.entries(origins)) {
		for (const caller of [teacher, nurse, admin, districtAdmin]) {
			const belongs = caller.schoolId ? caller.schoolId === school.id : caller.districtId === school.districtId
			const isStranger = signature.includes(":") && !belongs
			answers[`${caller.role} of ${origin}`] = await statusOf(caller, true)
			expected[`${caller.role} of ${origin}`] = isStranger ? 404 : who.includes(caller.role) ? "accepted" : 403
		}
	}
	expect(answers).toEqual(expected)
})
