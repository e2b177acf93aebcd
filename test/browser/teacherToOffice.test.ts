import { expect } from "@playwright/test"
import { button } from "./controls"
import { expectAccessible } from "./harness/axe"
import type { App } from "./harness/openApp"
import { test } from "./harness/test"
import { card, expectColour, openTab } from "./officeScreen"

// Only through this entry does a push reach a browser.
test.use({ entry: "dev" })

const banners = ({ page }: App) => page.getByRole("region", { name: "Notices" }).getByRole("alert")
const pushes = ({ notified }: App, title: string) => notified.filter((push) => push.title === title)
const registered = ({ page }: App) => page.waitForFunction(() => JSON.parse(localStorage["musterbell.user"]).pushToken)

test("checks 4 and 8: Medical pushes to the nurse and turns the room red, until the office clears it", async ({
	world,
	open,
}) => {
	const school = await world.school()
	await school.admin.send("hold")
	const [{ page }, nurse, { page: office }] = await Promise.all([
		open(school.teacher),
		open(school.nurse),
		open(school.admin, { at: "desk" }),
	])
	await Promise.all([registered(nurse), openTab(office, "Overview")])
	const chip = page.getByRole("checkbox", { name: "Need assistance" })
	const nursesRequests = card(nurse.page, "Help requests")

	await chip.click()
	await expectAccessible(page)
	await page.getByRole("button", { name: "Medical" }).click()

	await expect.poll(() => pushes(nurse, "Medical help needed")).toMatchObject([{ body: "Room 101, from Lee Tran." }])
	await expect(banners(nurse)).toHaveText(/Medical help needed/)
	await expect(banners(nurse)).not.toContainText("more")
	await expect(nursesRequests).toContainText("Medical · Room 101")
	await expectColour(office, "Room 101: Medical", "red")
	await expect(chip).toHaveAccessibleName("Need assistance, Medical, Sent")
	await expect(page.getByText("Medical request sent at")).toBeVisible()

	await office.getByRole("button", { name: "Clear Medical" }).click()

	for (const list of [card(office, "Help requests"), nursesRequests])
		await expect(list).toContainText("Nobody is waiting")
	expect((await school.admin.live()).helpRequests).toMatchObject([{ status: "cleared" }])
	await expect(page.getByText("Medical request cleared by the office")).toBeVisible()
	await expect(chip).not.toBeChecked()

	await school.colleague.send("codeBlue", { emergencyCallNeeded: true })
	await expect(nursesRequests).toContainText("Emergency call · Room 102")
	await expect(nursesRequests.getByRole("button", { name: "Call 911" })).toBeVisible()
	await expectAccessible(nurse.page)
})

test("check 5: tapping Room secured again removes the reply, and the room turns grey", async ({ world, open }) => {
	const { teacher, admin } = await world.school()
	await admin.send("lockdown")
	const [{ page }, { page: office }] = await Promise.all([open(teacher), open(admin)])
	await openTab(office, "Map")
	const chip = page.getByRole("checkbox", { name: "Room secured" })
	await chip.click()
	await expect(chip).toContainText("Sent")
	await expectColour(office, "Room 101: Secured", "green")

	await chip.click()

	await expect(chip).not.toBeChecked()
	await expectColour(office, "Room 101: No reply", "grey")
	expect((await admin.live()).replies).toMatchObject([{ kinds: [] }])
})

test("check 6: the one missing student of twenty pushes to the office, and is first in its Overview", async ({
	world,
	open,
}) => {
	const { teacher, colleague, admin, students } = await world.school({ classSize: 20 })
	await colleague.mark(await admin.send("evacuate"), students.slice(20, 21), "absent")
	const [{ page }, office] = await Promise.all([open(teacher), open(admin)])
	await registered(office)
	const tray = await office.page.evaluateHandle(() => {
		const byTitle: Record<string, Notification> = {}
		window.Notification = new Proxy(Notification, {
			construct: (type, args) => (byTitle[args[0]] = Reflect.construct(type, args)),
		})
		return byTitle
	})

	await button(page, "Attendance").click()
	await button(page, "Mark all present").click()
	await page.getByRole("radio", { name: "Missing: Maya Ortiz" }).click()
	await button(page, "Mark all present").click()
	await button(page, "Send attendance").click()

	await expect(page.getByText("Sent to the office")).toBeVisible()
	await expect(page.getByText("Present · Sent")).toHaveCount(19)
	await expect.poll(() => pushes(office, "A student is missing")).toMatchObject([{ body: "Room 101, from Lee Tran." }])

	await tray.evaluate((byTitle) => byTitle["A student is missing"]?.dispatchEvent(new Event("click")))
	await expect(card(office.page, "Students needing attention")).toContainText(/Maya Ortiz · Missing.* · Absent/)
	await expect(office.page.getByRole("button", { name: "Students marked: 21 of 40" })).toBeVisible()
	await expect(banners(office)).toHaveCount(0)
})
