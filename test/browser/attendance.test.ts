import { expect, type Page } from "@playwright/test"
import { expectAccessible } from "./harness/axe"
import { test } from "./harness/test"

const press = (page: Page, name: string) => page.getByRole("button", { name, exact: true }).click()
const status = (page: Page, name: string) => page.getByRole("radio", { name })

test("check 7: attendance sent offline shows as pending, outlasts a restart, and syncs on reconnect", async ({
	world,
	open,
}) => {
	const { teacher, admin } = await world.school({ classSize: 20 })
	await admin.send("lockdown")
	const { page, context, setOffline } = await open(teacher)
	await press(page, "Attendance")
	await press(page, "Mark all present")
	await setOffline(true)

	await press(page, "Send attendance")
	await expect(page.getByText("Present · Pending")).toHaveCount(20)

	// A phone has the app's own files with it. Only the server is out of reach.
	await context.route(/:\d+\/($|_expo\/|assets\/|favicon)/, async (route) =>
		route.fulfill({ response: await route.fetch() }),
	)
	await page.reload()
	await expect(page.getByRole("heading", { name: "Lockdown" })).toBeVisible()
	await expect(page.getByText("Attendance for 20 students")).toBeVisible()
	await press(page, "Attendance")
	await expect(page.getByText("Present · Pending")).toHaveCount(20)
	expect((await admin.live()).attendance).toEqual([])

	await setOffline(false)
	await expect(page.getByText("Present · Sent")).toHaveCount(20)
	expect((await admin.live()).attendance).toMatchObject(Array(20).fill({ status: "present", version: 1 }))
})

test("a class of 30 with one missing takes three taps, and Students accounted for turns on when it is sent", async ({
	world,
	open,
}) => {
	const { teacher, admin } = await world.school({ classSize: 30 })
	await admin.send("evacuate")
	const { page } = await open(teacher)

	await page.getByRole("checkbox", { name: "Students accounted for" }).click()
	await status(page, "Missing: Maya Ortiz").click()
	expect((await admin.live()).replies).toEqual([])
	await press(page, "Send attendance")

	await expect.poll(async () => (await admin.live()).replies).toMatchObject([{ kinds: ["accountedFor"] }])
	const statuses = (await admin.live()).attendance.map((entry) => entry.status)
	expect(statuses.sort()).toEqual(["missing", ...Array(29).fill("present")])
})

test("a small phone shows every reply and the field in use, and arrow keys change no mark", async ({ world, open }) => {
	const { teacher, admin } = await world.school({ classSize: 4 })
	await admin.send("lockdown")
	const { page } = await open(teacher, { at: "small" })
	// Any tap turns the sound on, and so takes away the prompt for it.
	await page.getByRole("heading", { name: "Lockdown" }).click()
	await expect(page.getByRole("group", { name: "Your reply" })).toBeInViewport({ ratio: 1 })

	await press(page, "Attendance")
	await status(page, "Missing: Maya Ortiz").press("Space")
	await page.keyboard.press("ArrowLeft")
	await expect(status(page, "Absent: Maya Ortiz")).toBeFocused()
	await page.keyboard.press("Tab")
	await expect(status(page, "Present: Zoë Brandt")).toBeFocused()
	await expect(status(page, "Missing: Maya Ortiz")).toBeChecked()

	await page.keyboard.press("ArrowLeft")
	await page.keyboard.press("Space")
	const where = page.getByRole("textbox", { name: "Where is Zoë Brandt?" })
	await expect(where).toBeFocused()
	await page.setViewportSize({ width: 320, height: 310 })
	await expect(where).toBeInViewport({ ratio: 1 })
})

test("a half-filled sheet of another's class survives a change of alert, a restart and End", async ({
	world,
	open,
}) => {
	const { nurse, admin, students } = await world.school({ classSize: 3 })
	await admin.send("lockdown")
	const { page } = await open(nurse)
	await press(page, "Attendance")
	await expectAccessible(page)
	await page.getByRole("radio", { name: "Science 1" }).click()
	await press(page, "Add a student")
	await page.getByRole("checkbox", { name: "Kofi Darko" }).click()
	await expectAccessible(page)
	await press(page, "Done")
	await status(page, "Missing: Maya Ortiz").click()
	await status(page, "Elsewhere: Ben Adler").click()
	await press(page, "Send attendance")
	await expect(page.getByText("Ben Adler: Say where the student is.")).toBeVisible()
	await expectAccessible(page)
	await page.getByLabel("Where is Ben Adler?").pressSequentially("The gym")

	const evacuate = await admin.send("evacuate")
	await expect(page.getByText("Attendance not sent. Science 1")).toBeVisible()
	await page.reload()
	await press(page, "Continue")
	await expect(page.getByLabel("Where is Ben Adler?")).toHaveValue("The gym")
	await expect(status(page, "Present: Kofi Darko")).toBeChecked()
	expect((await admin.live()).attendance).toEqual([])

	await admin.end(evacuate)
	await expect(page.getByText("The alert has ended.")).toBeVisible()
	await press(page, "Send attendance")
	await expect
		.poll(async () => (await admin.live()).late.attendance)
		.toMatchObject([{ studentId: students[0]!.id, status: "missing" }])
})
