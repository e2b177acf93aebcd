import type { Directory } from "@musterbell/core/model/directory"
import { expect, type Page } from "@playwright/test"
import { ok } from "../harness/client"
import type { World } from "../harness/world"
import { expectAccessible } from "./harness/axe"
import { test } from "./harness/test"
import { chooseFiles } from "./steps/import"
import { dragOnPlan, onPlan, planPicture, saveRoom, uploadPlan } from "./steps/plan"

const press = (page: Page, name: string | RegExp) => page.getByRole("button", { name }).click()

async function schoolWithBareFloor(world: World) {
	const { id, admin } = await world.school()
	await ok(admin.post(`/schools/${id}/floors`, { label: "Upper floor" }))
	await ok(admin.post(`/schools/${id}/rooms`, { name: "Library" }))

	/** The stored corners of each room off the ground floor, in tenths of the picture. */
	async function outlines() {
		const { floors, rooms } = await ok<Directory>(admin.get(`/schools/${id}/directory`))
		const [ground, { width, height }] = [floors[0]!, floors[1]!]
		const corner = ({ x = 0, y = 0 }) => `${Math.round((x / width) * 10)},${Math.round((y / height) * 10)}`
		const upstairs = rooms.filter(({ floorId }) => floorId !== ground.id)
		return Object.fromEntries(upstairs.map(({ name, polygon }) => [name, polygon.map(corner).join(" ")]))
	}
	return { admin, outlines }
}

async function openEditor(page: Page) {
	await page.getByRole("tab", { name: "More" }).click()
	await press(page, /^Setup/)
	await press(page, /^Floors/)
	await press(page, /^Plan.*Upper floor/)
	await uploadPlan(page)
}

test("with a mouse, the office draws rooms, moves a corner, undoes, and replaces the picture", async ({
	world,
	open,
}) => {
	const { admin, outlines } = await schoolWithBareFloor(world)
	const { page, setOffline } = await open(admin, { at: "desk" })
	await openEditor(page)

	await dragOnPlan(page, [0.1, 0.1], [0.3, 0.4])
	await page.getByLabel("Room name").fill("Room 201")
	await expectAccessible(page)
	await saveRoom(page)
	await dragOnPlan(page, [0.8, 0.1], [1.1, 0.4])
	await expect(page.getByLabel("Room name")).toHaveValue("Room 202")
	await saveRoom(page)
	expect(await outlines()).toEqual({ Library: "", "Room 201": "1,1 3,1 3,4 1,4", "Room 202": "8,1 10,1 10,4 8,4" })

	await page.getByRole("checkbox", { name: "Room 201" }).click()
	await setOffline(true)
	await dragOnPlan(page, [0.3, 0.4], [0.5, 0.6])
	await expect(page.getByRole("alert")).toContainText("Not saved")
	await setOffline(false)
	await press(page, "Try again")
	await expect.poll(outlines).toMatchObject({ "Room 201": "1,1 3,1 5,6 1,4" })

	await press(page, "Undo")
	await press(page, "Undo")
	const drawn = { Library: "", "Room 201": "1,1 3,1 3,4 1,4" }
	await expect.poll(outlines).toEqual(drawn)

	await chooseFiles(page, "Replace the picture", await planPicture(2000, 1500))
	await expect(page.getByRole("dialog")).toContainText("are kept")
	await expectAccessible(page)
	const newPicture = page.waitForResponse(/plan\?v=/)
	await page.getByRole("dialog").getByRole("button", { name: "Replace" }).click()
	await newPicture
	await expect(page.getByRole("img", { name: "Room 201" })).toBeVisible()
	expect(await outlines()).toEqual(drawn)
})

test("with a finger, the office taps out an undrawn room, and drags another while zoomed in", async ({
	world,
	open,
}) => {
	const { admin, outlines } = await schoolWithBareFloor(world)
	const { page, context } = await open(admin, { hasTouch: true })
	const screen = await context.newCDPSession(page)
	const calls: string[] = []
	page.on("request", (call) => calls.push(call.url()))
	await openEditor(page)

	async function tap(across: number, down: number) {
		const { x, y } = await onPlan(page, across, down)
		await page.touchscreen.tap(x, y)
	}

	await page.getByRole("radio", { name: "Shape" }).tap()
	await tap(0.1, 0.1)
	await tap(0.9, 0.9)
	await press(page, "Undo")
	await tap(0.5, 0.1)
	await expect(page.getByRole("button", { name: "Finish" })).toBeDisabled()
	await tap(0.1, 0.5)
	await tap(0.1, 0.1)
	await page.getByRole("radio", { name: "Library" }).tap()
	await expectAccessible(page)
	await saveRoom(page)

	await page.getByRole("radio", { name: "Rectangle" }).tap()
	const fitted = await onPlan(page, 0, 0)
	await press(page, "Zoom in")
	await expect.poll(async () => (await onPlan(page, 0, 0)).x).toBeLessThan(fitted.x - 50)
	for (const share of [0.4, 0.45, 0.5, 0.55, 0.6]) {
		const type = share === 0.4 ? "touchStart" : "touchMove"
		await screen.send("Input.dispatchTouchEvent", { type, touchPoints: [await onPlan(page, share, share)] })
	}
	await screen.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] })
	await page.getByLabel("Room name").fill("Art")
	await saveRoom(page)
	expect(await outlines()).toEqual({ Library: "1,1 5,1 1,5", Art: "4,4 6,4 6,6 4,6" })

	await tap(0.5, 0.5)
	await press(page, "Rename")
	await page.getByLabel("Room name").fill("Studio")
	await saveRoom(page)
	await press(page, "Erase the outline")
	await expect.poll(outlines).toEqual({ Library: "1,1 5,1 1,5", Studio: "" })
	const downloads = calls.filter((url) => url.includes("/plan?"))
	expect(downloads, "The close-ups share the plan's picture").toHaveLength(1)
})

test("with keys alone, the office places, sizes and names rooms, and a lost answer makes no twin", async ({
	world,
	open,
}) => {
	const { admin, outlines } = await schoolWithBareFloor(world)
	const { page, expectLog } = await open(admin, { at: "desk" })
	await openEditor(page)

	async function enterOn(name: string) {
		await expect(page.getByRole("button", { name, exact: true })).toBeFocused()
		await page.keyboard.press("Enter")
	}

	/** Presses the key until the editor says that the outline is there. */
	async function nudgeUntil(key: string, words: RegExp) {
		while (!(await page.getByText(words).isVisible())) await page.keyboard.press(key)
	}

	await page.getByRole("radio", { name: "Arrows" }).press("Space")
	await enterOn("New room")
	await page.getByRole("button", { name: "Size" }).press("Space")
	await nudgeUntil("ArrowRight", /^2\d% wide/)
	await nudgeUntil("ArrowDown", /3\d% tall/)
	await page.getByRole("button", { name: "Position" }).press("Space")
	await nudgeUntil("ArrowLeft", /^1[0-2]% across/)
	await nudgeUntil("ArrowUp", /1[5-7]% down/)
	await expectAccessible(page)
	await page.getByRole("button", { name: "Done" }).press("Enter")

	expectLog(/ERR_FAILED/)
	await page.route("**/rooms", (call) => call.fetch().then(() => call.abort()), { times: 1 })
	await page.keyboard.type("Room 201\n")
	await expect(page.getByRole("alert")).toContainText("No connection")
	await page.keyboard.press("Enter")

	await enterOn("New room")
	await enterOn("Done")
	await page.keyboard.press("Enter")
	await expect
		.poll(outlines)
		.toEqual({ Library: "", "Room 201": "0,0 2,0 2,3 0,3", "Room 202": expect.stringMatching(/^2,0 .* 2,3$/) })
})
