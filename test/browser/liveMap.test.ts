import { expect } from "@playwright/test"
import sharp from "sharp"
import { ok } from "../harness/client"
import { formWith } from "../harness/uploads"
import { expectAccessible } from "./harness/axe"
import { screens } from "./harness/openApp"
import { test } from "./harness/test"
import { card, middleOf, openTab, tapRoom } from "./officeScreen"

test("the map opens on the origin's floor, and leaves out nobody on another floor or on none", async ({
	world,
	open,
}) => {
	const { id, admin, teacher, colleague, nurse } = await world.school({ teachers: 10, classSize: 1 })
	const upper = await ok(admin.post(`/schools/${id}/floors`, { label: "Upper floor" }))
	const polygon = [
		{ x: 0, y: 0 },
		{ x: 900, y: 0 },
		{ x: 0, y: 900 },
	]
	const library = await ok(admin.post(`/schools/${id}/rooms`, { name: "Library", floorId: upper.id, polygon }))
	await ok(admin.post(`/schools/${id}/rooms`, { name: "Portable B" }))
	await ok(admin.patch(`/schools/${id}/users/${nurse.id}`, { homeRoomId: null }))
	const alert = await teacher.send("lockdown", { originRoomId: library.id })
	await colleague.send("lockdown", { originRoomId: colleague.homeRoomId })
	await colleague.reply(alert, "injured")
	await nurse.reply(alert, "needAssistance", { assistanceType: "admin" })
	const { page } = await open(admin, { at: "desk" })
	await openTab(page, "Map")

	await expect(page.getByRole("img", { name: "Sent from Library" })).toBeVisible()
	await page.getByRole("tab", { name: "Ground floor: Medical" }).click()
	await expect(page.getByRole("img", { name: "Sent from Room 102" })).toBeVisible()
	await expect(page.getByRole("button", { name: "Portable B: No reply" })).toBeVisible()
	await page.getByRole("button", { name: "Jo Lindqvist: Admin help · No room" }).click()
	await expect(card(page, "Jo Lindqvist")).toContainText("Needs admin help")
	await expectAccessible(page)

	const list = card(page, "All rooms")
	await expect(list.getByRole("button", { name: /^Library.*Origin/ })).toBeVisible()
	await list.getByRole("button").first().press("Enter")

	// Turning a tablet keeps the sheet, the chosen room and the floor.
	await page.setViewportSize(screens.tablet)
	await expect(page.getByText("Lockdown · Alder Creek Middle")).toBeHidden()
	await expect(page.getByRole("dialog", { name: "Room 102" })).toContainText(/Dana Reyes\s*Injured/)
	await expectAccessible(page)
	await page.keyboard.press("Escape")
	await expect(card(page, "Jo Lindqvist")).toBeVisible()
	await expect(page.getByRole("img", { name: "Sent from Room 102" })).toBeVisible()
})

test("a plan that fails to load still shows its rooms, which zoom, pan and take taps", async ({ world, open }) => {
	const { id, floor, admin, teacher } = await world.school()
	const blank = sharp({ create: { width: 1280, height: 880, channels: 3, background: "white" } })
	await ok(
		admin.put(`/schools/${id}/floors/${floor.id}/plan`, formWith("plan", { "plan.png": await blank.png().toBuffer() })),
	)
	await teacher.reply(await teacher.send("lockdown"), "roomSecured")
	const { page, context, expectLog } = await open(admin, { at: "desk", hasTouch: true })
	expectLog(/ERR_FAILED/)
	await page.route("**/plan?*", (route) => route.abort())
	await openTab(page, "Map")

	await expect(page.getByText("The plan's picture did not load.")).toBeVisible()
	await tapRoom(page, "Room 101: Secured")
	await expect(card(page, "Room 101")).toContainText(/Lee Tran\s*Room secured/)
	await page.unrouteAll()
	await page.getByRole("button", { name: "Try again" }).click()
	await expect(page.getByRole("img", { name: "Floor plan" })).toHaveJSProperty("naturalWidth", 1280)

	const plan = async () => (await page.getByTestId("plan").boundingBox())!
	const fitted = await plan()
	const zoom = async () => (await plan()).width / fitted.width
	const { x, y } = await middleOf(page.getByTestId("plan"))

	await page.getByRole("button", { name: "Zoom in" }).click()
	await expect.poll(zoom).toBeCloseTo(1.6)
	await page.mouse.move(x, y)
	await page.mouse.wheel(0, -120)
	await expect.poll(zoom).toBeGreaterThan(2)

	const zoomed = await plan()
	await page.mouse.down()
	await page.mouse.move(x - 250, y + 150, { steps: 10 })
	await page.mouse.up()
	await expect.poll(async () => zoomed.x - (await plan()).x).toBeGreaterThan(200)
	await tapRoom(page, "Room 102")
	await expect(card(page, "Room 102")).toContainText("Dana Reyes")

	await page.getByRole("button", { name: "Fit the plan" }).click()
	await expect.poll(zoom).toBeCloseTo(1)
	const screen = await context.newCDPSession(page)
	for (const apart of [40, 60, 80, 100, 120, 140]) {
		const touchPoints = [
			{ x: x - apart, y },
			{ x: x + apart, y },
		]
		await screen.send("Input.dispatchTouchEvent", { type: apart === 40 ? "touchStart" : "touchMove", touchPoints })
	}
	await expect.poll(zoom).toBeGreaterThan(1.5)
	const pinched = await middleOf(page.getByTestId("plan"))
	expect(Math.hypot(pinched.x - x, pinched.y - y), "drift from between the fingers").toBeLessThan(40)
})
