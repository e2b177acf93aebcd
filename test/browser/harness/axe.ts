import { AxeBuilder } from "@axe-core/playwright"
import { expect, type Page } from "@playwright/test"

/** Fails on anything that axe rates serious or critical. */
export async function expectAccessible(page: Page) {
	async function findings() {
		// Legacy mode needs no second page, and so takes half the time.
		const { violations } = await new AxeBuilder({ page })
			.setLegacyMode()
			.options({ resultTypes: ["violations"], iframes: false })
			.analyze()
		return violations
			.filter(({ impact }) => impact === "serious" || impact === "critical")
			.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}\n${node.failureSummary}`))
	}
	// A sheet that is still fading in has too little contrast.
	await expect.poll(findings, { intervals: [500] }).toEqual([])
}
