import { expect, type Page } from "@playwright/test"
import { records } from "../harness/records"
import { expectAccessible } from "./harness/axe"
import { test } from "./harness/test"
import { pick, press, row, save, sendInvitations, sheet, toggle } from "./steps/setup"

async function openSetup(page: Page, list: string) {
	await page.getByRole("tab", { name: "More" }).click()
	await row(page, "Setup").click()
	await row(page, list).click()
}

async function switchList(page: Page, list: string) {
	await press(page, "Back")
	await row(page, list).click()
}

async function remove(page: Page, name: string, effects: string, whileAsked?: (page: Page) => Promise<void>) {
	await row(page, name).click()
	await press(page, "Delete")
	await expect(page.getByRole("dialog", { name: `Delete ${name}?` })).toContainText(effects)
	await whileAsked?.(page)
	await press(page, "Delete")
	await expect(page.getByText(`Deleted ${name}.`)).toBeVisible()
	await expect(row(page, name)).toBeHidden()
}

/** Each kind is renamed once, so its list and its form are checked here. */
async function rename(page: Page, from: string, to: string) {
	await expect(row(page, from)).toBeVisible()
	await expectAccessible(page)
	await row(page, from).click()
	await page.getByLabel("Name").fill(to)
	await expectAccessible(page)
}

test("each kind of record is edited, and deleted after being told what that affects", async ({ world, open }) => {
	const { admin } = await world.school({ classSize: 3 })
	const { page } = await open(admin)

	await openSetup(page, "Students")
	await page.getByRole("searchbox").fill("zoe")
	await expect(row(page, "Maya Ortiz")).toBeHidden()
	await rename(page, "Zoë Brandt", "Zoë Lund")
	await toggle(page, "Classes", "Science 2")
	await save(page)
	await remove(page, "Zoë Lund", "They will be taken out of 2 classes.", expectAccessible)

	await switchList(page, "Classes")
	await rename(page, "Science 2", "Physics")
	await page.getByLabel("Period").fill("4")
	await pick(page, "Teacher", "Jo Lindqvist")
	await toggle(page, "Students", "Maya Ortiz", "Ben Adler", "Kofi Darko")
	await row(page, "Students:").click()
	await expectAccessible(page)
	await row(page, "Done").click()
	await save(page)
	await expect(row(page, "Physics")).toContainText("Period 4 · Jo Lindqvist · Room 102 · 4 students")
	await remove(page, "Physics", "2 students will be in no class.")

	await switchList(page, "Rooms")
	await rename(page, "Room 101", "Lab")
	await save(page)
	await remove(page, "Lab", "1 person will have no home room. 1 class will have no room.")
	await expect(page.getByRole("heading", { name: "Rooms" })).toBeFocused()

	await switchList(page, "Staff")
	await expect(row(page, "Lee Tran")).toContainText("No room")
	await rename(page, "Lee Tran", "Lee Moss")
	await save(page)
	await remove(page, "Lee Moss", "1 class will have no teacher.")

	await switchList(page, "Floors")
	await rename(page, "Ground floor", "Main floor")
	await save(page)
	await remove(page, "Main floor", "3 rooms will stay")
})

test("a save that fails says why and loses nothing, and so does an invitation", async ({ world, open }) => {
	const { admin, teacher } = await world.school({ classSize: 0 })
	const { page, expectLog, setOffline } = await open(admin, { at: "small" })
	const email = "ada@substitutes.example"
	expectLog(/status of 409/)

	await openSetup(page, "Staff")
	await press(page, "Add person")
	await press(page, "Save")
	await expect(sheet(page)).toContainText("Enter their name.")
	await page.getByLabel("Name").fill("Ada Moss")
	await page.getByRole("textbox", { name: "E-mail" }).fill(teacher.email.toUpperCase())
	await page.getByRole("switch", { name: "Substitute" }).click()
	await page.getByLabel("Last day").fill("2099-06-30")
	await press(page, "Save")
	await expect(sheet(page)).toContainText("This e-mail address already has an account.")

	await page.getByRole("textbox", { name: "E-mail" }).fill(email)
	await press(page, "Close")
	await press(page, "Keep editing")
	await setOffline(true)
	await press(page, "Save")
	await expect(sheet(page)).toContainText("No connection")
	await page.getByLabel("Name").focus()
	await expect(sheet(page), "the field gets its room back").not.toContainText("No connection")
	await setOffline(false)
	await save(page)

	world.mailbox.faults.refuses.add(email)
	await press(page, "Send")
	await expect(sheet(page)).toContainText(new RegExp(`1 e-mail not sent.*${email}`))
	await expectAccessible(page)
	await press(page, "Not now")
	await expect(row(page, "Ada Moss")).not.toContainText("E-mailed")
	world.mailbox.faults.refuses.clear()
	await press(page, "Invite 1 person")
	await sendInvitations(page, "1 e-mail sent.")
	await expect(row(page, "Ada Moss")).toContainText(/E-mailed.*Until 30 Jun 2099/)

	await row(page, "Morgan Hale").click()
	await page.getByRole("radio", { name: "Nurse" }).click()
	await press(page, "Save")
	await expect(sheet(page)).toContainText("Make someone else an administrator first.")
	expect(await records(admin, "users").find(admin)).toMatchObject({ role: "schoolAdmin" })
})
