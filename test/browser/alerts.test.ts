import { expect } from "@playwright/test"
import { button, heading } from "./controls"
import { expectAccessible } from "./harness/axe"
import { hold } from "./harness/hold"
import { test } from "./harness/test"

test("check 1: a held Lockdown shows, sounds and speaks on a second device", async ({ world, open }) => {
	const school = await world.school()
	const [{ page }, nurse] = await Promise.all([open(school.teacher), open(school.nurse, { at: "small" })])

	await button(page, "Change room").click()
	await page.getByRole("searchbox").fill("102")
	await expect(page.getByRole("radio")).toHaveCount(1)
	await page.getByRole("radio").click()
	await button(nurse.page, "Change room").click()

	await button(page, "Send alert").click()
	await hold(button(page, "Hold"), 100)
	await expect(page.getByText("Hold longer to send")).toBeVisible()
	await expectAccessible(page)
	await hold(button(page, "Lockdown"))

	await expect(nurse.page.getByRole("alert", { name: "Lockdown" })).toContainText(`Room 102 · ${school.teacher.name}`)
	await expect(nurse.page.getByRole("dialog")).toBeHidden()
	await expect.poll(() => nurse.played).toContain("lockdown")
	await expect.poll(() => nurse.spoken[0]).toMatch(/^Lockdown\. From Room 102\./)
	await expect(button(nurse.page, "Call 911")).toBeVisible()
	await expectAccessible(nurse.page)

	const { seq, alert, deliveries } = await school.nurse.live()
	expect(seq, "Letting go early sent nothing").toBe(1)
	expect(deliveries[0]?.openedAt).toBeTruthy()

	await school.admin.end(alert!)
	await expect(heading(page, "Lockdown has ended")).toBeVisible()
	await expect(page.getByText("Stay where you are until your door is opened.", { exact: true })).toBeVisible()
	await expect(button(nurse.page, "Send alert")).toBeInViewport({ ratio: 1 })
})

test("the browser's Back stays in the app, and neither Forward nor a reload reopens Send alert", async ({
	world,
	open,
}) => {
	const { teacher, admin } = await world.school()
	const { page } = await open(teacher)
	const alertTab = page.getByRole("tab", { name: "Alert", selected: true })

	await page.getByRole("tab", { name: "Settings" }).click()
	await page.goBack()
	await button(page, "Send alert").click()
	await page.goBack()
	await expect(alertTab).toBeVisible()
	await page.goForward()
	await button(page, "Send alert").click()
	await expect(heading(page, "Send alert")).toBeVisible()

	await page.reload()
	await expect(alertTab).toBeVisible()
	await page.goBack()
	await button(page, "Send alert").click()
	await admin.send("hold")
	await expect(heading(page, "Hold")).toBeVisible()
})

test("check 2: an Evacuate drill shows DRILL and its destination, and is spoken as a drill", async ({
	world,
	open,
}) => {
	const { admin } = await world.school()
	const { page, spoken } = await open(admin)

	await button(page, "Send alert").click()
	await page.getByRole("switch", { name: "Drill" }).click()
	await button(page, "Evacuate drill").click()
	await page.getByLabel("Destination").fill("North field")
	await hold(button(page, "Hold to send Evacuate drill"))

	await expect(page.getByRole("alert", { name: "Evacuate" })).toContainText("Go to: North field")
	await expect(page.getByText("DRILL", { exact: true })).toBeVisible()
	await expect.poll(() => spoken[0]).toMatch(/^This is a drill\. Evacuate\..*North field\. This is a drill\.$/)

	await button(page, "End alert").click()
	await button(page, "End Evacuate drill").click()
	await button(page, "Send alert").click()
	await expect(page.getByRole("switch", { name: "Drill" })).not.toBeChecked()
})

test("check 3: Yes to the emergency call opens no such request in a drill, but does when real", async ({
	world,
	open,
}) => {
	const { admin } = await world.school()
	const { page } = await open(admin)

	async function sendWithYes(tile: string) {
		await button(page, tile).click()
		await page.getByRole("radio", { name: "Yes" }).click()
		await hold(button(page, `Hold to send ${tile}`))
		await expect(button(page, "End alert")).toBeVisible()
		return (await admin.live()).helpRequests.map(({ kind }) => kind).sort()
	}

	await button(page, "Send alert").click()
	await page.getByRole("switch", { name: "Drill" }).click()
	expect(await sendWithYes("Code Blue drill")).toEqual(["medical"])
	await expect(button(page, "Call 911")).toHaveCount(0)

	await button(page, "Real emergency").click()
	expect(await sendWithYes("Code Blue")).toEqual(["emergencyCall", "medical"])

	await button(page, "End alert").click()
	await expect(page.getByText("2 help requests are still open.")).toBeVisible()
	await expectAccessible(page)
})

test("by keyboard alone, Change alert keeps a drill and Real emergency breaks it", async ({ world, open }) => {
	const { admin, teacher } = await world.school()
	const { page } = await open(teacher)
	await page.getByRole("tab", { name: "Settings" }).press("Enter")
	await admin.send("hold", { isDrill: true })

	await button(page, "Change alert").press("Enter")
	await expect(page.getByText("This ends the Hold drill for everyone.")).toBeVisible()
	await button(page, "Secure drill").press("Enter")
	await expectAccessible(page)
	await button(page, "Send Secure drill").press("Enter")
	await expect(page.getByRole("alert", { name: "DRILL: Secure" })).toBeVisible()

	await button(page, "Real emergency").press("Enter")
	await button(page, "Code Yellow").press("Space")
	await button(page, "Send Code Yellow").press("Space")
	const banner = page.getByRole("alert", { name: "Code Yellow", exact: true })
	await expect(banner).toContainText("This is not a drill.")

	await button(page, "Add the purpose").press("Enter")
	await page.getByRole("textbox", { name: "Purpose" }).fill("A fight by the lockers")
	await page.keyboard.press("Enter")
	await expect(banner).toContainText("Purpose: A fight by the lockers")
})

test("a screen that throws shows a way back, and an alert still sounds and shows", async ({ world, open }) => {
	const { teacher, colleague } = await world.school()
	const { page, played, expectLog } = await open(teacher)
	expectLog(/TypeError/)
	await page.route("**/me/activity*", (route) => route.fulfill({ json: [null] }))

	await page.getByRole("tab", { name: "Activity" }).click()
	await button(page, "Back to Alert").click()
	await expect(button(page, "Send alert")).toBeVisible()
	await page.getByRole("tab", { name: "Activity" }).click()
	await expect(button(page, "Back to Alert")).toBeVisible()
	await expectAccessible(page)
	await colleague.send("secure")

	await expect(heading(page, "Secure")).toBeVisible()
	await expect.poll(() => played).toContain("alarm")
})

test("an alert opens at once over an unsaved form, and Continue leads back to what was typed", async ({
	world,
	open,
}) => {
	const { teacher, admin } = await world.school()
	const { page } = await open(admin)
	await page.getByRole("tab", { name: "More" }).click()
	await page.getByRole("button", { name: /^Setup/ }).click()
	await page.getByRole("button", { name: /^School details/ }).click()
	await page.getByLabel("Office phone").fill("555-0142")

	const alert = await teacher.send("hold")
	await expect(heading(page, "Hold")).toBeVisible()
	await admin.end(alert)

	await page.getByRole("tab", { name: "More" }).click()
	await page.getByRole("button", { name: /^Settings/ }).click()
	await page.getByRole("button", { name: /^Sign out/ }).click()
	await expect(page.getByRole("dialog")).toContainText("Signing out discards it.")
	await button(page, "Cancel").click()
	await button(page, "Back").click()

	await button(page, "Continue").click()
	await expect(page.getByRole("textbox", { name: "Office phone" })).toHaveValue("555-0142")
	await button(page, "Back").click()
	await expect(button(page, "Discard")).toBeEnabled()
	await expectAccessible(page)
})
