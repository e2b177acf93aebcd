import { expect } from "@playwright/test"
import { button, heading } from "./controls"
import { expectAccessible } from "./harness/axe"
import { hold } from "./harness/hold"
import { test } from "./harness/test"

test("the focus starts at a screen's title, skips the tabs behind it, and enters and leaves a sheet", async ({
	world,
	open,
}) => {
	const { teacher } = await world.school()
	const { page } = await open(teacher, { at: "desk" })
	const settings = page.getByRole("tab", { name: "Settings" })

	await settings.press("Enter")
	await expect(heading(page, "Settings")).toBeFocused()
	await page.keyboard.press("Shift+Tab")
	await expect(settings).toBeFocused()
	expect(await page.getByText(teacher.email).innerText(), "An address is copied as it is").toBe(teacher.email)

	await teacher.send("codeYellow")
	await expect(heading(page, "Code Yellow")).toBeFocused()
	await button(page, "Add the purpose").press("Enter")
	const purpose = page.getByRole("dialog").getByRole("textbox", { name: "Purpose" })
	await expect(purpose).toBeFocused()
	await expect(purpose).toHaveAccessibleDescription(/^Everyone at the school sees this/)
	await expectAccessible(page)
	await page.keyboard.press("Escape")
	await expect(button(page, "Add the purpose")).toBeFocused()
})

test("with reduced motion a held tile fills in steps, and nothing spins while it is sent", async ({ world, open }) => {
	const { teacher } = await world.school()
	const { page } = await open(teacher, { reducedMotion: "reduce" })
	await page.route("**/alerts", () => {})
	await button(page, "Send alert").click()
	const widths = await button(page, "Secure").evaluateHandle((tile) => {
		const seen = new Set<string>()
		const note = ({ target }: MutationRecord) => seen.add((target as HTMLElement).style.width)
		new MutationObserver((changes) => changes.forEach(note)).observe(tile, {
			subtree: true,
			attributeFilter: ["style"],
		})
		return seen
	})

	await hold(button(page, "Secure"))

	await expect(page.getByRole("alert")).toContainText("Sending Secure…")
	await expect.poll(() => page.evaluate(() => document.getAnimations().length)).toBe(0)
	await expectAccessible(page)
	const filled = await widths.evaluate((seen) => [...seen].map(parseFloat))
	expect(filled.filter((percent) => percent % 25 > 0)).toEqual([])
})
