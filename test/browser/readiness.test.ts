import { schools } from "@musterbell/server/db/schema/schools"
import { expect } from "@playwright/test"
import { apiClient, ok } from "../harness/client"
import { records } from "../harness/records"
import { expectAccessible } from "./harness/axe"
import { test } from "./harness/test"
import { card } from "./officeScreen"
import { drawRoom, uploadPlan } from "./steps/plan"
import { pick, press, row, save, sendInvitations, toggle } from "./steps/setup"

test("each line of Readiness is raised, and goes once its own fix is made", async ({ world, open }) => {
	const { admin, teacher, colleague, nurse, rooms } = await world.school({ classSize: 1 })
	await world.db.update(schools).set({ officePhone: null })
	await ok(nurse.patch("/me", { pushToken: "local:nurse" }))
	world.clock.advance(8 * 24 * 60 * 60_000)
	await ok(teacher.patch("/me", { pushToken: "local:teacher", notificationsAllowed: false }))
	const newcomer = await ok(records(admin, "users").add({ name: "Ada Moss", email: "ada@alder.example" }))
	await ok(records(admin, "users").edit(nurse, { role: "staff" }))
	await ok(records(admin, "rooms").edit(rooms[0]!, { polygon: [] }))
	await ok(records(admin, "students").add({ name: "Noor Sato" }))

	const { page } = await open(admin)
	await page.getByRole("tab", { name: "Overview" }).click()
	const readiness = card(page, "Readiness")
	await expect(readiness.getByRole("button")).toHaveCount(9)
	await expectAccessible(page)

	async function mend(line: string, fix: () => Promise<void>) {
		await readiness.getByRole("button", { name: line }).click()
		await fix()
		await expect(readiness).toBeVisible()
		await expect(readiness.getByRole("button", { name: line })).toBeHidden()
	}

	async function edit(name: string, change: () => Promise<void>) {
		await row(page, name).click()
		await change()
		await save(page)
		await press(page, "Back")
	}

	/** The person does as the e-mail asks. */
	async function mailTo({ email }: { email: string }) {
		await row(page, "(Invite|Remind) 1 person").click()
		await sendInvitations(page, "1 e-mail sent.")
		const { token } = await ok(world.nobody.post("/auth/link", await world.mailbox.next(email)))
		await ok(apiClient(world.url, token).patch("/me", { pushToken: `local:${email}`, notificationsAllowed: true }))
		await press(page, "Back")
	}

	await mend("Never signed in · 1 Ada Moss", () => mailTo(newcomer))
	await mend("No device · 1 Dana Reyes", () => mailTo(colleague))
	await mend("Notifications denied · 1 Lee Tran", () => mailTo(teacher))
	await mend("Not seen lately · 1 Jo Lindqvist", () => mailTo(nurse))
	await mend("No room · 1 Ada Moss", () => edit("Ada Moss", () => pick(page, "Home room", "Room 102")))
	await mend("No nurse", () => edit("Jo Lindqvist", () => page.getByRole("radio", { name: "Nurse" }).click()))
	await mend("Students in no class · 1", () => edit("Noor Sato", () => toggle(page, "Classes", "Science 1")))
	await mend("Rooms not drawn · 1 Room 101", async () => {
		await press(page, "Draw on the plan")
		await uploadPlan(page)
		await drawRoom(page, "Room 101", 0)
		await press(page, "Back")
		await press(page, "Done")
	})
	await mend("School details not confirmed", async () => {
		await page.getByRole("textbox", { name: "Office phone" }).fill("555-0142")
		await row(page, "Time zone").click()
		await expect(page.getByRole("radio").first()).toBeChecked()
		await page.getByRole("searchbox").fill("eastern york")
		await expectAccessible(page)
		await page.getByRole("radio", { name: "America/New York" }).click()
		await save(page)
	})

	await expect(readiness).toContainText(/5 of 5.*Ready/)
})
