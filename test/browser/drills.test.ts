import { wallClock } from "@musterbell/core/rules/schoolTime"
import { expect, type Route } from "@playwright/test"
import { ok } from "../harness/client"
import { expectAccessible } from "./harness/axe"
import { hold } from "./harness/hold"
import { test } from "./harness/test"

async function loseAnswerToCreate(route: Route) {
	if (route.request().method() !== "POST") return route.continue()
	await route.fetch()
	await route.abort()
}

test("the office schedules, edits and deletes a drill in the school's time, and staff follow each change", async ({
	world,
	open,
}) => {
	const school = await world.school()
	const [office, teacher] = await Promise.all([open(school.admin), open(school.teacher)])
	const { page } = office
	const form = page.getByRole("dialog")
	const save = () => form.getByRole("button", { name: "Save drill" }).click()
	const day = wallClock(new Date(), school.timeZone).add(3, "day")

	await page.getByRole("tab", { name: "Drills" }).click()
	await page.getByRole("button", { name: "Schedule a drill" }).click()
	await form.getByLabel("Date").fill("2020-01-01")
	await form.getByLabel("Reminder").fill("4")
	await save()
	await expect(form.getByRole("alert")).toContainText([
		"Choose a type",
		"This time has passed",
		"from 5 to 1440",
		"Check the type",
	])
	await expectAccessible(page)

	await form.getByRole("radio", { name: "Evacuate" }).click()
	await form.getByLabel("Date").fill(day.format("YYYY-MM-DD"))
	await form.getByLabel("Time").fill("10:15")
	await form.getByLabel("Reminder").fill("90")
	office.expectLog(/ERR_FAILED/)
	await page.route("**/drills", loseAnswerToCreate)
	await save()
	await expect(form.getByRole("alert")).toContainText("No connection")
	await page.unrouteAll({ behavior: "wait" })
	await save()
	await expect(form).toHaveCount(0)
	expect(await ok(school.admin.get(`/schools/${school.id}/drills`))).toHaveLength(1)

	await teacher.page.getByText(`Evacuate · ${day.format("ddd D MMM")}, 10:15 AM`).click()
	await expect(teacher.page.getByText("Reminder 1 h 30 min before")).toBeVisible()
	await expect(teacher.page.getByRole("button", { name: /Schedule|Start now|Edit|Delete/ })).toHaveCount(0)

	await page.getByRole("button", { name: "Edit Evacuate drill" }).click()
	await form.getByRole("radio", { name: "Lockdown" }).click()
	await save()
	await expect(teacher.page.getByText("Lockdown drill")).toBeVisible()
	await expect(form).toHaveCount(0)
	await expectAccessible(page)

	await page.getByRole("button", { name: "Delete Lockdown drill" }).click()
	await expectAccessible(page)
	await form.getByRole("button", { name: "Delete drill" }).click()
	for (const app of [office, teacher]) await expect(app.page.getByText("No drills planned")).toBeVisible()
})

test("Start now runs the drill as a drill, and the list then leads to its report", async ({ world, open }) => {
	const { id, admin } = await world.school()
	const drill = await ok(
		admin.post(`/schools/${id}/drills`, { type: "lockdown", scheduledAt: new Date(Date.now() + 3_600_000) }),
	)
	const { page, spoken } = await open(admin)

	await page.getByRole("tab", { name: "Drills" }).click()
	await page.getByRole("button", { name: "Start now" }).click()
	await hold(page.getByRole("button", { name: "Hold to send Lockdown drill" }))
	await expect.poll(() => spoken[0]).toMatch(/^This is a drill\. Lockdown/)
	const { alert } = await admin.live()
	expect(alert).toMatchObject({ isDrill: true, drillId: drill.id })

	await admin.end(alert!)
	await page.getByRole("tab", { name: "Drills" }).click()
	await page
		.getByRole("group", { name: "Recent drills" })
		.getByRole("button", { name: /Lockdown drill Run/ })
		.click()
	await expect(page.getByRole("heading", { name: "Timeline" })).toBeVisible()
})
