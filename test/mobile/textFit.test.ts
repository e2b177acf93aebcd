import { pinnedScaleIn, splitAddresses, widestWord } from "@musterbell/mobile/helpers/textFit"
import { expect, test } from "vitest"

test("pinned text reaches 200% on a usual phone and in a short desk window, and stops sooner on a small phone", () => {
	expect(pinnedScaleIn({ width: 390, height: 844 })).toBeGreaterThanOrEqual(2)
	expect(pinnedScaleIn({ width: 1366, height: 600 })).toBeGreaterThanOrEqual(2)
	expect(pinnedScaleIn({ width: 320, height: 568 })).toBeCloseTo(1.5, 1)
})

test("an address may break before its @ and its dots, and a sentence's full stop stays with it", () => {
	expect(splitAddresses("Sent to lee.tran@school.example.")).toEqual(["Sent to lee", ".tran", "@school", ".example."])
	expect(splitAddresses("Hold for 1.5 seconds.")).toEqual(["Hold for 1.5 seconds."])
})

test("a name needs the width of its longest part", () => {
	expect(widestWord("Chris Abara-Papadopoulos", 16)).toBe(widestWord("Papadopoulos", 16))
	expect(widestWord("Venkatasubramanian", 16)).toBeGreaterThan(widestWord("Papadopoulos", 16))
})
