import { readFileSync } from "node:fs"
import { createRequire } from "node:module"
import { expect, type Page } from "@playwright/test"

declare const axe: typeof import("axe-core")

const axeSource = readFileSync(createRequire(import.meta.url).resolve("axe-core/axe.min.js"), "utf8")

/** Runs in the page. */
async function seriousFindings() {
	const { violations } = await axe.run({ resultTypes: ["violations"], iframes: false })
	return violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}\n${node.failureSummary}`))
}

/** Fails on anything that axe rates serious or critical. */
export async function expectAccessible(page: Page) {
	// Loading axe takes longer than running it, so each page does so once.
	if (await page.evaluate(() => typeof axe === "undefined")) await page.evaluate(axeSource)
	// A sheet that is still fading in has too little contrast.
	await expect.poll(() => page.evaluate(seriousFindings), { intervals: [500] }).toEqual([])
}
