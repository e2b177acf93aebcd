import { expect } from "@playwright/test"
import { expectAccessible } from "./harness/axe"
import { test } from "./harness/test"

test("check 11: an unknown e-mail is told to ask the school, and a known one lands on Alert", async ({
	world,
	open,
}) => {
	const { teacher } = await world.school()
	const { page, expectLog } = await open(null)
	const signIn = page.getByRole("button", { name: "Sign in", exact: true })
	expectLog(/status of 404/)

	await page.getByLabel("School e-mail").fill("stranger@school.example")
	await signIn.click()
	await expect(page.getByText("Enter your password.")).toBeVisible()

	await page.getByLabel("Password").fill(teacher.password)
	await signIn.click()
	await expect(page.getByText("Ask your school to set up your account.")).toBeVisible()
	await expect(signIn).toBeFocused()
	await expectAccessible(page)

	await page.getByLabel("School e-mail").fill(teacher.email)
	await signIn.click()
	await expect(page.getByRole("tab", { name: "Alert", selected: true })).toBeVisible()
	await expect(page.getByText("No alert in force")).toBeVisible()
	await expectAccessible(page)
})

test("a mailed link is spent by a tap, not by being opened, and works once", async ({ world, open }) => {
	const { teacher } = await world.school()
	const { page, expectLog } = await open(null)
	const useLink = page.getByRole("button", { name: "Sign in on this browser" })

	await page.getByLabel("School e-mail").fill(teacher.email)
	await page.getByRole("button", { name: "E-mail me a sign-in link" }).click()
	await expect(page.getByText("Check your e-mail.")).toBeVisible()
	const { link } = await world.mailbox.next(teacher.email)

	await page.goto(link)
	await expect(page.getByRole("button", { name: "Open in the Musterbell app" })).toBeVisible()
	await expect(page).not.toHaveURL(/token/)
	await expectAccessible(page)
	await page.goto("about:blank")

	await page.goto(link)
	await useLink.click()
	await expect(page.getByRole("button", { name: "Send alert" })).toBeVisible()

	expectLog(/status of 401/)
	await page.goto(link)
	await useLink.click()
	await expect(page.getByText("This link has been used or has expired.")).toBeVisible()
	await expect(useLink).toBeHidden()
	await page.getByRole("button", { name: `Stay as ${teacher.name}` }).click()
	await expect(page.getByRole("button", { name: "Send alert" })).toBeVisible()
})
