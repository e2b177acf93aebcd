import { expect, type Locator, type Page } from "@playwright/test"
import sharp from "sharp"

export const card = (page: Page, name: string) => page.getByRole("group", { name, exact: true })

/** A room on the plan, as "Room 101" or, with its state, "Room 101: Medical". */
export const room = (page: Page, name: string) => page.getByRole("img", { name: new RegExp(`^${name}`) })

export async function middleOf(part: Locator) {
	const { x, y, width, height } = (await part.boundingBox())!
	return { x: x + width / 2, y: y + height / 2 }
}

/** The plan takes the tap and finds the room under it, so there is no element to click. */
export async function tapRoom(page: Page, name: string) {
	const { x, y } = await middleOf(room(page, name))
	await page.mouse.click(x, y)
}

/** Waits out the jump to the Alert tab, which would otherwise undo the tap. */
export async function openTab(page: Page, name: "Map" | "Overview") {
	await page.getByRole("button", { name: "End alert" }).waitFor()
	await page.getByRole("tab", { name }).click()
}

const colours = { red: "c62828", orange: "f59e1b", purple: "7238b8", green: "1b7a3d", grey: "c3cad6" }

/** Reads the pixel itself, at the room's left side, where there is no label. */
export async function expectColour(page: Page, name: string, colour: keyof typeof colours) {
	async function painted() {
		const { x, y, height } = (await room(page, name).boundingBox())!
		const picture = await page.screenshot({ clip: { x: x + 8, y: y + height / 2, width: 1, height: 1 } })
		return (await sharp(picture).raw().toBuffer()).toString("hex", 0, 3)
	}
	await expect.poll(painted).toBe(colours[colour])
}
