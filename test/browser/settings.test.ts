import { randomUUID } from "node:crypto"
import { expect } from "@playwright/test"
import { expectAccessible } from "./harness/axe"
import { test } from "./harness/test"

test("Settings tests the alarm on this device alone, changes the password and signs out", async ({ world, open }) => {
	const { teacher, admin } = await world.school()
	const { page, played, spoken, expectLog } = await open(teacher)
	await page.getByRole("tab", { name: "Settings" }).click()
	await expect(page.getByText("Staff · Alder Creek Middle")).toBeVisible()
	await expect(page.getByRole("group", { name: "This device" })).toContainText("Sounds only while open")

	await page.getByRole("button", { name: "Test my alarm" }).click()
	await expectAccessible(page)
	await expect.poll(() => spoken).toEqual(["This is a test of your alarm. No alert has been sent."])
	expect(played).toEqual(["alarm"])
	expect((await admin.live()).seq).toBe(0)

	const password = randomUUID()
	const sheet = page.getByRole("dialog")
	const save = sheet.getByRole("button", { name: "Save password" })
	await page.getByRole("button", { name: "Change password" }).click()
	await sheet.getByLabel("New password", { exact: true }).fill("short")
	await save.click()
	await expect(sheet.getByText("Use at least 10 characters.")).toBeVisible()

	expectLog(/status of 400/)
	await sheet.getByLabel("New password", { exact: true }).fill(password)
	await save.click()
	await expect(sheet.getByText("Enter your current password.")).toBeVisible()
	await expectAccessible(page)
	await sheet.getByLabel("Current password", { exact: true }).fill(teacher.password)
	await save.click()
	await expect(page.getByText("Your password is saved.")).toBeVisible()
	expect(await world.nobody.post("/auth/login", { email: teacher.email, password })).toMatchObject({ status: 200 })

	const signedOut = page.waitForResponse("**/auth/logout")
	await page.getByRole("button", { name: "Sign out" }).click()
	await expectAccessible(page)
	await sheet.getByRole("button", { name: "Sign out" }).click()
	await expect(page.getByLabel("School e-mail")).toBeVisible()
	await signedOut
	await admin.send("hold")
	expect((await admin.live()).deliveries).toContainEqual(
		expect.objectContaining({ userId: teacher.id, hasDevice: false }),
	)
})

test("a banner stays in Settings for as long as notifications are denied", async ({ world, open }) => {
	const { admin } = await world.school()
	const { page, context } = await open(admin, { permissions: [] })
	await page.getByRole("tab", { name: "More" }).click()
	await expectAccessible(page)
	await page.getByRole("button", { name: "Settings" }).click()
	const banner = page.getByRole("alert").filter({ hasText: "Notifications are off." })
	await expect(banner).toBeVisible()

	await context.grantPermissions(["notifications"])
	await banner.getByRole("button", { name: "Check again" }).click()
	await expect(banner).toBeHidden()
})
