import type { Locator } from "@playwright/test"

/** Presses the control until the app ends the hold. With `letGoAfterMs`, it lets go early. */
export async function hold(control: Locator, letGoAfterMs?: number) {
	const page = control.page()
	const holding = page.getByText("Keep holding…")
	await control.hover()
	await page.mouse.down()
	await holding.waitFor()
	await (letGoAfterMs === undefined ? holding.waitFor({ state: "hidden" }) : page.waitForTimeout(letGoAfterMs))
	await page.mouse.up()
}
