import { dayAndTime } from "@musterbell/core/rules/schoolTime"
import { expect } from "@playwright/test"
import { ok } from "../harness/client"
import type { SeededSchool } from "../harness/seedSchool"
import { allSent } from "../harness/timedWork"
import type { World } from "../harness/world"
import type { App } from "./harness/openApp"
import { test } from "./harness/test"

const minute = 60_000

const reminders = ({ page }: App) => page.getByRole("alert").filter({ hasText: "Drill reminder: Evacuate" })

async function scheduleIn20Minutes(world: World, { id, admin, timeZone }: SeededSchool) {
	const scheduledAt = new Date(world.clock.now().getTime() + 20 * minute)
	await ok(admin.post(`/schools/${id}/drills`, { type: "evacuate", scheduledAt, reminderMinutes: 15 }))
	return dayAndTime(scheduledAt, timeZone)
}

async function expectReminderFiveMinutesLater(world: World, school: SeededSchool, app: App) {
	const { page } = app
	async function minutesPass(minutes: number) {
		world.clock.advance(minutes * minute)
		await page.clock.fastForward(minutes * minute)
	}
	await page.clock.install()
	const when = await scheduleIn20Minutes(world, school)
	await expect(page.getByRole("button", { name: "Next drill" })).toContainText(`Evacuate · ${when}`)

	await minutesPass(4)
	await expect(reminders(app)).toHaveCount(0)
	await minutesPass(1)
	await expect(reminders(app)).toContainText(when)
	await expect.poll(() => app.played).toEqual(["chime"])
}

test.describe("with pushes", () => {
	test.use({ entry: "dev" })

	test("check 9: a drill 20 minutes ahead with a 15-minute reminder reminds 5 minutes later, once", async ({
		world,
		open,
	}) => {
		const school = await world.school()
		const [teacher, unsynced] = await Promise.all([open(school.teacher), open(school.colleague)])
		await unsynced.page.route("**/drills", (route) => route.fulfill({ json: [] }))
		await expectReminderFiveMinutesLater(world, school, teacher)
		await allSent(world)

		for (const app of [unsynced, teacher]) {
			await expect(reminders(app)).toHaveCount(1)
			await expect.poll(() => app.notified).toMatchObject([{ title: "Drill reminder: Evacuate" }])
		}
	})
})

test.describe("on the production build with no relay", () => {
	test.use({ worldOptions: { pushSender: null } })

	test("check 9: the reminder shows in the open app", async ({ world, open }) => {
		const school = await world.school()
		await expectReminderFiveMinutesLater(world, school, await open(school.teacher))
	})
})
