import { readFile } from "node:fs/promises"
import { pageSize } from "@musterbell/core/contract/paging"
import { durationWords } from "@musterbell/core/reports/duration"
import { incidents } from "@musterbell/server/db/schema/incidents"
import { expect } from "@playwright/test"
import { ok } from "../harness/client"
import { notesPath, readReport, reportWithRoll, untilReached } from "../harness/reports"
import { expectAccessible } from "./harness/axe"
import { hold } from "./harness/hold"
import { test } from "./harness/test"

test("check 12: Activity starts empty, then lists a sent alert with its time at the school", async ({
	world,
	open,
}) => {
	const { teacher, timeZone } = await world.school()
	const { page } = await open(teacher)
	await page.getByRole("tab", { name: "Activity" }).click()
	await expect(page.getByText("No activity yet.")).toBeVisible()

	await page.getByRole("tab", { name: "Alert" }).click()
	await page.getByRole("button", { name: "Send alert" }).click()
	await hold(page.getByRole("button", { name: "Lockdown" }))
	await expect(page.getByRole("heading", { name: "Lockdown" })).toBeVisible()
	await page.getByRole("tab", { name: "Activity" }).click()

	const sentAt = new Date(String((await teacher.live()).alert?.startedAt))
	const time = sentAt.toLocaleTimeString("en-US", { timeZone, timeStyle: "short" })
	await expect(page.getByRole("group").filter({ hasText: "Sent Lockdown" })).toContainText(`${time} · Room 101`)
	await expectAccessible(page)
})

test("the district pages back through a school's History, and reads its notes", async ({ world, open }) => {
	const { admin, districtAdmin, name } = await world.school()
	const oldest = await admin.end(await admin.send("secure"))
	await ok(admin.patch(notesPath(oldest), { conditions: "A loose dog" }))
	for (let count = 0; count < pageSize; count++) await admin.end(await admin.send("hold", { isDrill: true }))

	const { page } = await open(districtAdmin, { at: "desk" })
	await page.getByRole("tab", { name: "Schools" }).click()
	for (const button of [`${name} No alert`, "History", "Show older", "Secure"])
		await page.getByRole("button", { name: button }).click()
	await expect(page.getByRole("group", { name: "Notes" })).toContainText("A loose dog")
	await expect(page.getByRole("button", { name: "Edit notes" })).toBeHidden()
})

test("in a drill the one person offline is e-mailed, and the report and the log say so", async ({ world, open }) => {
	const { admin, teacher, colleague, nurse, students } = await world.school()
	const [{ page, expectLog }, offline] = await Promise.all([
		open(admin, { at: "desk" }),
		open(colleague),
		open(teacher),
	])
	const nursesPhone = await nurse.connect()
	await offline.setOffline(true)

	const drill = await admin.send("evacuate", { isDrill: true })
	nursesPhone.acknowledge(drill.id)
	const { deliveries } = await untilReached(admin, 3).then(admin.live)
	world.clock.advance(10_000)
	expect((await world.mailbox.next(colleague.email)).subject).toContain("DRILL: Evacuate")
	await teacher.reply(drill, "needAssistance", { assistanceType: "admin" })
	world.clock.advance(80_000)
	const { attendance } = await teacher.mark(drill, students, "present")
	const request = await ok(admin.post(`/help-requests/${(await admin.live()).helpRequests[0]?.id}/clear`))
	const { endedAt } = await admin.end(drill)
	expect((await world.mailbox.next(colleague.email)).subject).toContain("has ended")
	expect(world.mailbox.messages.map(({ to }) => to)).toEqual([colleague.email, colleague.email])

	const sinceStart = (at?: string | null) => Date.parse(String(at)) - Date.parse(drill.startedAt)
	const others = deliveries.filter(({ userId }) => [teacher.id, nurse.id].includes(userId))
	const timesMs = [0, ...others.map(({ deliveredAt }) => sinceStart(deliveredAt)).sort((a, b) => a - b)]
	const everyStudentMs = sinceStart(attendance[0].markedAt)
	expect(await readReport(admin, drill)).toMatchObject({
		staff: { total: 4, reached: 3, timesMs, halfMs: timesMs[1], nineInTenMs: null, allMs: null },
		students: { total: 40, accountedFor: 40, allMs: everyStudentMs },
	})

	const card = (name: string) => page.getByRole("group", { name, exact: true })
	await page.getByRole("tab", { name: "More" }).click()
	await page.getByRole("button", { name: "History" }).click()
	await expect(page.getByRole("button", { name: "Evacuate drill" })).toContainText(durationWords(sinceStart(endedAt)))
	await expectAccessible(page)
	await page.getByRole("button", { name: "Evacuate drill" }).click()
	await expect(card("Staff reached")).toContainText(`3 of 4Half${durationWords(Number(timesMs[1]))}`)
	await expect(card("Students accounted for")).toContainText(`Every student after ${durationWords(everyStudentMs)}`)
	await expect(card("Help requests")).toContainText(
		`Cleared after ${durationWords(sinceStart(request.clearedAt) - sinceStart(request.openedAt))}`,
	)
	await expect(card("Staff not reached")).toContainText(/Dana Reyes.*E-mailed at/)
	await expect(card("Rooms that never replied")).toContainText("Room 102")
	await expectAccessible(page)

	expectLog(/status of 400/)
	await page.getByRole("button", { name: "Add notes" }).click()
	await page.getByRole("textbox", { name: "Problems" }).fill("Maya Ortiz went back for a coat")
	await page.getByRole("button", { name: "Save notes" }).click()
	await expect(page.getByText("Leave out “Maya Ortiz”")).toBeVisible()
	await expectAccessible(page)
	await page.getByRole("textbox", { name: "Problems" }).fill("No wifi in the café")
	await page.getByRole("button", { name: "Save notes" }).click()
	await expect(card("Notes")).toContainText("No wifi in the café")

	await page.getByRole("button", { name: "Back" }).click()
	await page.getByRole("button", { name: "Back" }).click()
	await page.getByRole("button", { name: "Drill log" }).click()
	await expect(card("Drills held")).toContainText("3 of 4 staff · 40 of 40 students")
	await expectAccessible(page)
	const [download] = await Promise.all([
		page.waitForEvent("download"),
		page.getByRole("button", { name: "CSV" }).click(),
	])
	expect(await readFile(await download.path(), "utf8")).toMatch(/^\uFEFF"Date".*"Morgan Hale",3,4,40,40,.*café/s)
})

test("markup, a line break or another script in a name is printed as it was typed", async ({ world, open }) => {
	const name = "</td><img src=x> &amp; 李明 أحمد Дарья"
	const { id, admin, students } = await world.school({ name: "</title><b>Birch</b>\nAnnex" })
	for (const record of [`users/${admin.id}`, `students/${students[0]?.id}`])
		await ok(admin.patch(`/schools/${id}/${record}`, { name }))
	await reportWithRoll(admin, await admin.end(await admin.send("hold", { isDrill: true })), 4)
	await world.db.update(incidents).set({ startedAt: "2020-10-01T15:00:00Z" })

	const { page, printed } = await open(admin)
	await page.getByRole("tab", { name: "More" }).click()
	await page.getByRole("button", { name: "Drill log" }).click()
	await page.getByRole("button", { name: "School year" }).click()
	await expectAccessible(page)
	await page.getByRole("radio", { name: "2020–21" }).click()
	await page.getByRole("button", { name: "Print" }).click()
	await expect.poll(() => printed[0]).toContain("Signature")
	await page.getByRole("button", { name: "Hold drill" }).click()
	await page.getByRole("group", { name: "Timeline" }).waitFor()
	await page.getByRole("button", { name: "Print" }).click()
	await expect.poll(() => printed[1]).toContain("Timeline")

	for (const text of printed) {
		expect(text).toContain(name)
		expect(text).toContain("</title><b>Birch</b>\nAnnex")
	}
})
