import { expect } from "@playwright/test"
import type { World } from "../harness/world"
import { button, heading } from "./controls"
import { expectAccessible } from "./harness/axe"
import { hold } from "./harness/hold"
import { test } from "./harness/test"

async function threeSchools(world: World) {
	const alder = await world.school({ name: "Alder Creek" })
	const birchwood = await world.school({ name: "Birchwood", districtId: alder.districtId })
	const cedar = await world.school({ name: "Cedar Ridge", districtId: alder.districtId })
	return { alder, birchwood, cedar }
}

test("check 10: the dashboard lists every school, live, and opens one's map read-only", async ({ world, open }) => {
	const { alder, cedar } = await threeSchools(world)
	const { page, spoken } = await open(alder.districtAdmin)
	const schools = page.getByRole("group")

	await page.getByRole("tab", { name: "Schools" }).click()
	await expect(schools).toContainText(["Alder Creek", "Birchwood", "Cedar Ridge"])
	await expect(schools.first()).toContainText(/4 may not hear.*No drill yet/)

	const alert = await cedar.teacher.send("lockdown")
	await expect(heading(page, "Lockdown at Cedar Ridge")).toBeVisible()
	await expect(schools).toContainText(["0% replied"])
	await expectAccessible(page)

	await page.getByRole("tab", { name: "Schools" }).click()
	await expect(schools.first()).toContainText(/Cedar Ridge.*Lockdown.*0% replied/)
	await cedar.teacher.reply(alert, "injured")
	await cedar.teacher.mark(alert, cedar.students.slice(0, 1), "missing")
	await expect(schools.first()).toContainText(/25% replied.*1 missing/)
	await expectAccessible(page)

	await schools.first().getByText("Cedar Ridge").click()
	await expect(page.getByText("101", { exact: true })).toBeVisible()
	await page.getByRole("tab", { name: "Overview" }).click()
	await expect(page.getByText("Medical · Room 101")).toBeVisible()
	await expect(page.getByRole("button", { name: /^(Clear|Found|End alert)/ })).toHaveCount(0)
	await expectAccessible(page)
	await expect.poll(() => spoken[0]).toMatch(/^Lockdown at Cedar Ridge\./)
})

test("a district's answers are kept for the next school until the list is left", async ({ world, open }) => {
	const { alder, birchwood, cedar } = await threeSchools(world)
	const { page, played } = await open(alder.districtAdmin)
	const drillSwitch = page.getByRole("switch", { name: "Drill" })

	await expectAccessible(page)
	await button(page, "Send alert").click()
	await expectAccessible(page)
	await page.getByRole("radio", { name: "Alder Creek" }).click()
	await drillSwitch.click()
	await button(page, "Shelter drill at Alder Creek").click()
	await page.getByRole("radio", { name: "Tornado" }).click()
	await hold(button(page, "Hold to send Shelter drill at Alder Creek"))
	await expect(page.getByText("Sent to Alder Creek.")).toBeVisible()

	await button(page, "Send alert to Birchwood").click()
	await cedar.teacher.send("lockdown")
	await expect.poll(() => played, "Only the real alert sounds").toEqual(["lockdown"])
	await hold(button(page, "Hold to send Shelter drill at Birchwood"))
	await expect(page.getByText("Sent to Birchwood.")).toBeVisible()
	expect((await birchwood.admin.live()).alert).toMatchObject({ type: "shelter", hazard: "tornado", isDrill: true })

	await page.getByRole("tab", { name: "Settings" }).click()
	await page.getByRole("tab", { name: "Schools" }).click()
	await button(page, "Send alert to Cedar Ridge").click()
	await expect(drillSwitch).not.toBeChecked()
})
