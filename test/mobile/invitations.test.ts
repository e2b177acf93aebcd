import type { InvitationsAnswer } from "@musterbell/core/contract/setup"
import { beforeEach, expect, test } from "vitest"
import { createApi } from "../../mobile/services/api"
import { sendInvitations } from "../../mobile/services/invitations"
import { suiteWorld } from "../harness/suiteWorld"
import type { World } from "../harness/world"

const slowMail = { takesMs: 0, hangsFor: new Set<string>(), delivered: [] as string[] }

// Each message moves the server's clock, so a slow mail server costs the test no time.
const world: World = await suiteWorld({
	mailer: {
		async send({ to }) {
			world.clock.advance(slowMail.hangsFor.has(to) ? 8000 : slowMail.takesMs)
			if (slowMail.hangsFor.has(to)) throw new Error("Timeout")
			slowMail.delivered.push(to)
		},
	},
})

beforeEach(() => void Object.assign(slowMail, { takesMs: 0, hangsFor: new Set(), delivered: [] }))

async function officeInviting(count: number) {
	const { id, admin, teachers } = await world.school({ teachers: count, classSize: 0 })
	const api = createApi(world.url, { token: admin.token, onExpired() {} })
	const steps: InvitationsAnswer[] = [{ sent: [], failed: [], waiting: teachers.map((each) => each.id) }]
	async function send() {
		await sendInvitations(api, `/schools/${id}/invitations`, steps.at(-1)!, (progress) => steps.push(progress))
		return steps.at(-1)!
	}
	return { addresses: teachers.map(({ email }) => email), steps, send }
}

test("200 people are each mailed once through a slow mail server, in calls that fit the app's timeout", async () => {
	const { addresses, steps, send } = await officeInviting(200)
	slowMail.takesMs = 500

	expect(await send()).toMatchObject({ failed: [], waiting: [] })

	expect(slowMail.delivered.sort()).toEqual(addresses.sort())
	const perCall = steps.slice(1).map(({ sent }, index) => sent.length - steps[index]!.sent.length)
	expect(Math.max(...perCall) * slowMail.takesMs).toBeLessThan(10_000)
})

test("sending stops when a call sends nothing, and the next try begins with those not yet tried", async () => {
	const { addresses, send } = await officeInviting(10)
	slowMail.hangsFor = new Set(addresses.slice(0, 3))

	expect(await send()).toMatchObject({ sent: [], failed: { length: 3 }, waiting: { length: 7 } })
	expect((await send()).sent).toHaveLength(7)
})
