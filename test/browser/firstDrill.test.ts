import { expect, test } from "@playwright/test"
import { ok } from "../harness/client"
import { runOperator } from "../harness/operator"
import { type Production, startProduction } from "../harness/production"
import { button } from "./controls"
import { expectAccessible } from "./harness/axe"
import { hold } from "./harness/hold"
import { openApp } from "./harness/openApp"
import { openTab, room } from "./officeScreen"
import { importFiles, importFixture } from "./steps/import"
import { drawRoom, uploadPlan } from "./steps/plan"
import { press, row, save, sendInvitations } from "./steps/setup"

let production: Production
test.beforeAll(async () => void (production = await startProduction()))
test.afterAll(() => production.close())

test("in production, an empty school goes from add-school to a drill on its map", async ({ browser }) => {
	const { url, settings, mailbox, nobody } = production
	const login = { email: "morgan@birchwood.example", password: "three quiet bells" }
	const [office, teacher] = await Promise.all([
		openApp(browser, url, null, { at: "desk", timezoneId: "America/Denver" }),
		openApp(browser, url, null),
		runOperator(settings, "add-school", {
			district: "Fernhill",
			school: "Birchwood",
			"admin-name": "Morgan Hale",
			"admin-email": login.email,
		}),
	])
	const { page } = office

	await test.step("the mailed link, and a password", async () => {
		await page.goto((await mailbox.next(login.email)).link)
		await press(page, "Sign in on this browser")
		await press(page, "Choose a password")
		await page.getByLabel("New password").fill(login.password)
		await press(page, "Save password")
		await expect(page.getByText("You have no password yet.")).toBeHidden()
		await ok(nobody.post("/auth/login", login))
	})

	await test.step("the school's details", async () => {
		await press(page, "Open Setup")
		await expect(page.getByText("0 of 8 done")).toBeVisible()
		await expectAccessible(page)
		await press(page, "Next: confirm the details")
		await expect(row(page, "Time zone: America/Denver")).toBeVisible()
		await page.getByRole("textbox", { name: "Office phone" }).fill("555-0142")
		await expectAccessible(page)
		await save(page)
		await expect(row(page, "School details: done")).toContainText("555-0142 · Emergency 911 · America/Denver")
	})

	await test.step("a plan and three rooms", async () => {
		await press(page, "Next: add a floor plan")
		await press(page, "Add the first floor")
		await page.getByLabel("Name").fill("Ground floor")
		await save(page)
		await expectAccessible(page)
		await uploadPlan(page)
		for (const index of [0, 1, 2]) await drawRoom(page, `Room ${101 + index}`, index)
		await press(page, "Back")
		await expect(row(page, "Ground floor")).toContainText("3 rooms")
		await press(page, "Back")
	})

	await test.step("an import, and invitations", async () => {
		await press(page, "Next: import your staff")
		await importFiles(
			page,
			["staff", "students", "classes"].map((name) => importFixture(`flat/${name}.csv`)),
		)
		await press(page, "Next: invite your staff")
		expect(mailbox.messages).toHaveLength(1)
		await press(page, "Invite 3 people")
		await sendInvitations(page, "3 e-mails sent.")
		await press(page, "Back")
		await teacher.page.goto((await mailbox.next("imani.walker@birchwood.example")).link)
		await press(teacher.page, "Sign in on this browser")
		await expect(teacher.page.getByText("Room 101")).toBeVisible()
	})

	await test.step("a drill on the map", async () => {
		await press(page, "Next: run a drill")
		await hold(button(page, "Lockdown drill"))
		await teacher.page.getByRole("checkbox", { name: "Room secured" }).click()
		await expect.poll(() => teacher.spoken[0]).toMatch(/^This is a drill\. Lockdown/)
		await openTab(page, "Map")
		await expect(room(page, "Room 101: Secured")).toBeVisible()
		await expect(room(page, "Room 102: No reply")).toBeVisible()
	})

	expect([...office.unexpectedLogs(), ...teacher.unexpectedLogs()]).toEqual([])
	await Promise.all([office.context.close(), teacher.context.close()])
})
