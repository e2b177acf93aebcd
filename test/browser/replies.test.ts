import { statesByPlace } from "@musterbell/core/rules/roomState"
import { expect } from "@playwright/test"
import { expectAccessible } from "./harness/axe"
import { test } from "./harness/test"

test("check 4: Need assistance, then Medical, pushes to the nurse and turns the room red", async ({ world, open }) => {
	const school = await world.school()
	await school.nurse.patch("/me", { pushToken: "nurse-phone" })
	const [{ page }, nurse] = await Promise.all([open(school.teacher), open(school.nurse)])
	await school.admin.send("hold")
	const chip = page.getByRole("checkbox", { name: "Need assistance" })
	const requests = nurse.page.getByRole("group", { name: "Help requests" })

	await chip.click()
	await expectAccessible(page)
	await page.getByRole("button", { name: "Medical" }).click()

	await expect(chip).toHaveAccessibleName("Need assistance, Medical, Sent")
	await expect(page.getByText("Medical request sent at")).toBeVisible()
	await expect(requests).toContainText("Medical · Room 101")
	await expect(nurse.page.getByRole("region", { name: "Notices" })).toContainText("Medical help needed")
	await expect
		.poll(() => JSON.stringify(world.pushes.filter((push) => push.userId === school.nurse.id)))
		.toContain("Medical help needed")
	const live = await school.admin.live()
	expect(statesByPlace(live).get(school.teacher.homeRoomId!)).toBe("medical")

	await school.admin.post(`/help-requests/${live.helpRequests[0]!.id}/clear`)
	await expect(page.getByText("Medical request cleared by the office")).toBeVisible()
	await expect(chip).not.toBeChecked()
	await expect(requests).toContainText("Nobody is waiting")

	await school.colleague.send("codeBlue", { emergencyCallNeeded: true })
	await expect(requests).toContainText("Emergency call · Room 102")
	await expect(requests.getByRole("button", { name: "Call 911" })).toBeVisible()
	await expectAccessible(nurse.page)
})

test("check 5: tapping Room secured again removes the reply, and the room turns grey", async ({ world, open }) => {
	const { teacher, admin } = await world.school()
	await admin.send("lockdown")
	const { page } = await open(teacher)
	const chip = page.getByRole("checkbox", { name: "Room secured" })
	const roomState = async () => statesByPlace(await admin.live()).get(teacher.homeRoomId!)
	await chip.click()
	await expect(chip).toContainText("Sent")
	expect(await roomState()).toBe("secured")

	await chip.click()

	await expect(chip).not.toBeChecked()
	await expect.poll(roomState).toBe("noReply")
	expect((await admin.live()).replies).toMatchObject([{ kinds: [] }])
})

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
	for (const [typed, name] of Object.entries({ "BRANDT, zoe": "Zoë Brandt", "gomez an": "Ana Gómez" })) {
		await page.getByRole("searchbox").fill(typed)
		await expect(students).toHaveText([new RegExp(`${name}Grade 7 · Science 1`)])
		await students.click()
	}
	await expectAccessible(page)
	await page.getByRole("button", { name: "Report 2 students missing" }).click()
	await expect(page.getByText("Zoë Brandt is missing")).toBeVisible()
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
