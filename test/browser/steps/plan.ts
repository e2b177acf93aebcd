import { expect, type Page } from "@playwright/test"
import sharp from "sharp"
import { chooseFiles } from "./import"

export async function planPicture(width = 1000, height = 800) {
	const buffer = await sharp({ create: { width, height, channels: 3, background: "white" } })
		.png()
		.toBuffer()
	return { name: "plan.png", mimeType: "image/png", buffer }
}

/** Starts in the plan editor, on a floor with no picture. */
export async function uploadPlan(page: Page) {
	await chooseFiles(page, "Choose a picture", await planPicture())
	await expect(page.getByRole("img", { name: "Floor plan" })).toBeVisible()
}

/** Where on the screen a point of the picture is, from its shares of the width and the height. */
export async function onPlan(page: Page, across: number, down: number) {
	const box = (await page.getByTestId("plan").filter({ visible: true }).boundingBox())!
	return { x: box.x + box.width * across, y: box.y + box.height * down }
}

export async function dragOnPlan(page: Page, from: [number, number], to: [number, number]) {
	const [start, end] = [await onPlan(page, ...from), await onPlan(page, ...to)]
	await page.mouse.move(start.x, start.y)
	await page.mouse.down()
	await page.mouse.move(end.x, end.y, { steps: 6 })
	await page.mouse.up()
}

export async function saveRoom(page: Page) {
	await page.getByRole("button", { name: "Save room" }).click()
	await expect(page.getByLabel("Room name")).toBeHidden()
}

/** Draws one of up to five rooms along the top of the plan. */
export async function drawRoom(page: Page, name: string, index: number) {
	await dragOnPlan(page, [0.02 + index * 0.2, 0.1], [0.18 + index * 0.2, 0.4])
	await page.getByLabel("Room name").fill(name)
	await saveRoom(page)
}
