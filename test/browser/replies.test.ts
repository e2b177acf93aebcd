import { expect } from "@playwright/test"
import { expectAccessible } from "./harness/axe"
import { screens } from "./harness/openApp"
import { test } from "./harness/test"

const smallWithKeyboard = { width: 320, height: 310 }

test("offline, a teacher moves, calls for help and reports students, and is told that it is not sent", async ({
	world,
	open,
}) => {
	const { colleague, admin, rooms } = await world.school()
	await admin.send("lockdown")
	const { page, setOffline } = await open(colleague)
	await expect(page.getByText("Room 102")).toBeVisible()
	await setOffline(true)

	await page.getByRole("button", { name: "Change room" }).click()
	await page.getByRole("radio", { name: "Room 101" }).click()
	await page.getByRole("checkbox", { name: "Injured" }).click()
	await expect(page.getByRole("checkbox", { name: "Injured, Pending" })).toBeChecked()
	await expect(page.getByText("Pending: not sent")).toBeVisible()
	await expect(page.getByRole("button", { name: "Call the office: 555-0100" })).toBeVisible()

	await page.getByRole("checkbox", { name: "Students missing" }).click()
	const students = page.getByRole("dialog").getByRole("checkbox")
	await expect(students.first()).toContainText("Science 2")
	await page.setViewportSize(smallWithKeyboard)
	await expect(students.nth(2)).toBeInViewport({ ratio: 0.9 })
	for (const [typed, name] of Object.entries({ "BRANDT, zoe": "Zoë Brandt", "gomez an": "Ana Gómez" })) {
		await page.getByRole("searchbox").fill(typed)
		await expect(students).toHaveText([new RegExp(`${name}Grade 7 · Science 1`)])
		await students.click()
	}
	await expectAccessible(page)
	await page.setViewportSize(screens.phone)
	await page.getByRole("button", { name: "Report 2 students missing" }).click()
	await expect(page.getByText("Zoë Brandt is missing")).toBeVisible()
	// Only here does the Alert tab hold pending replies and missing students.
	await expectAccessible(page)

	await setOffline(false)
	await expect(page.getByRole("checkbox", { name: "Students missing, Sent" })).toBeChecked()
	const roomId = rooms[0]!.id
	expect(await admin.live()).toMatchObject({
		helpRequests: [{ roomId, kind: "medical" }],
		attendance: Array(2).fill({ roomId, status: "missing" }),
	})
})

test("a missing student is found by With me, or by saying so when the chip is withdrawn", async ({ world, open }) => {
	const { teacher, colleague, admin, students } = await world.school()
	const alert = await admin.send("lockdown")
	await colleague.mark(alert, students.slice(0, 1), "missing")
	await teacher.mark(alert, students.slice(1, 3), "missing")
	await teacher.reply(alert, "studentsMissing")
	const { page } = await open(teacher)
	const chip = page.getByRole("checkbox", { name: "Students missing" })
	const missing = async () =>
		(await admin.live()).attendance.flatMap(({ status, studentName }) => (status === "missing" ? studentName : []))

	await page.getByRole("button", { name: "With me: Maya Ortiz" }).click()
	await expectAccessible(page)
	await page.getByRole("button", { name: "Yes, with me" }).click()
	await expect.poll(missing).toEqual(["Ben Adler", "Zoë Brandt"])

	await chip.click()
	await page.getByRole("checkbox", { name: "Ben Adler" }).click()
	await expectAccessible(page)
	await page.getByRole("button", { name: "Yes, found" }).click()
	await expect.poll(missing).toEqual(["Zoë Brandt"])
	await expect(chip).toBeChecked()

	await chip.click()
	await expect(page.getByRole("button", { name: "Yes, found" })).toBeDisabled()
	await page.getByRole("button", { name: "Withdraw the reply only" }).click()
	await expect(chip).toHaveAccessibleName("Students missing")
	expect(await missing()).toEqual(["Zoë Brandt"])
})
