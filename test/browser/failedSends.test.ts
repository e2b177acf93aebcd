import { expect } from "@playwright/test"
import { button, heading } from "./controls"
import { expectAccessible } from "./harness/axe"
import { hold } from "./harness/hold"
import { test } from "./harness/test"

test("an offline send says to call the office, is never queued, and goes out on Retry", async ({ world, open }) => {
	const { teacher, officePhone } = await world.school()
	const { page, setOffline } = await open(teacher)
	await expect(page.getByText("Room 101")).toBeVisible()
	await setOffline(true)

	await button(page, "Send alert").click()
	await button(page, "Shelter").click()
	await button(page, "Hold to send Shelter").click()
	await expect(page.getByRole("dialog").getByText("Choose the hazard.")).toBeVisible()
	await expectAccessible(page)
	await page.getByRole("radio", { name: "Hazmat" }).click()
	await hold(button(page, "Hold to send Shelter"))

	await expect(page.getByText("No connection — call the office")).toBeVisible()
	await expect(button(page, `Call the office: ${officePhone}`)).toBeVisible()
	await setOffline(false)
	await expectAccessible(page)
	expect((await teacher.live()).alert).toBeNull()

	await button(page, "Retry").click()
	await expect(page.getByRole("alert", { name: "Shelter" })).toContainText(/Hazmat.*Seal the room/)
})

test("an alert that starts during a hold waits, and the sender then decides which one stands", async ({
	world,
	open,
}) => {
	const { teacher, colleague } = await world.school()
	const { page, expectLog } = await open(teacher)
	expectLog(/status of 409/)

	await button(page, "Send alert").click()
	const crossing = page
		.getByText("Keep holding…")
		.waitFor()
		.then(() => colleague.send("secure"))
	// However slow this computer is, the colleague's alert reaches the server first.
	await page.route("**/alerts", (route) => crossing.then(() => route.continue()), { times: 1 })
	await hold(button(page, "Hold"))

	await expect(page.getByText("Secure is already in force")).toBeVisible()
	await expectAccessible(page)
	await hold(button(page, "Hold to send Hold and end Secure"))
	await expect(heading(page, "Hold")).toBeVisible()
})

test("a change to a drill that has ended goes out as real only if the sender says so", async ({ world, open }) => {
	const { teacher, admin } = await world.school()
	const drill = await admin.send("hold", { isDrill: true })
	const { page, expectLog } = await open(teacher)
	expectLog(/status of 409/)

	await button(page, "Change alert").click()
	await admin.end(drill)
	await hold(button(page, "Lockdown drill"))
	await expect(page.getByText("The drill has ended", { exact: true })).toBeVisible()
	expect((await teacher.live()).alert).toBeNull()

	await hold(button(page, "Hold to send a real Lockdown"))
	await expect(heading(page, "Lockdown")).toBeVisible()
	expect((await teacher.live()).alert).toMatchObject({ isDrill: false })
})

test("a drill that meets a real alert waits until the office has ended that", async ({ world, open }) => {
	const { teacher, admin } = await world.school()
	const { page, expectLog } = await open(admin)
	expectLog(/status of 409/)
	await page.route("**/alerts", (route) => teacher.send("secure").then(() => route.continue()), { times: 1 })

	await button(page, "Send alert").click()
	await page.getByRole("switch", { name: "Drill" }).click()
	await hold(button(page, "Lockdown drill"))
	await expect(page.getByText("A real Secure is in force")).toBeVisible()

	await button(page, "End Secure first").click()
	await page.getByRole("radio", { name: "False alarm" }).click()
	await button(page, "End Secure").click()
	await expect(button(page, "Hold to send Lockdown drill")).toBeVisible()
	expect(await admin.live()).toMatchObject({ alert: null, lastEnded: { outcome: "falseAlarm" } })
})
