import { alertLook, attendanceLook, helpLook, roomLook } from "@musterbell/mobile/helpers/alertLook"
import { theme } from "@musterbell/mobile/helpers/theme"
import { expect, test } from "vitest"

/** WCAG's relative luminance. */
function luminance(hex: string) {
	const [red, green, blue] = [...Buffer.from(hex.slice(1), "hex")]
		.map((byte) => byte / 255)
		.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
	return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!
}

test("every ink keeps a contrast of 4.5 on its fill", () => {
	for (const table of [theme.tints, alertLook, roomLook, helpLook, attendanceLook]) {
		for (const [name, { fill, ink }] of Object.entries(table)) {
			const shades = [luminance(fill) + 0.05, luminance(ink) + 0.05]
			expect(Math.max(...shades) / Math.min(...shades), name).toBeGreaterThanOrEqual(4.5)
		}
	}
})
