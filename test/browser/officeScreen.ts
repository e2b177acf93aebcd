import type { Locator, Page } from "@playwright/test"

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
