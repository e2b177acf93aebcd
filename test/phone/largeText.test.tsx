import { expect, test } from "@jest/globals"
import { Pinned, Text } from "@musterbell/mobile/components/ui/Text"
import { TextScaleProvider } from "@musterbell/mobile/contexts/TextScale"
import { theme } from "@musterbell/mobile/helpers/theme"
import { act, render, screen } from "@testing-library/react-native"
import { DeviceEventEmitter, Dimensions, StyleSheet } from "react-native"

const fontScale = 2

function showOnAPhone() {
	Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } })
	render(
		<TextScaleProvider>
			<Pinned>
				<Text>Attendance</Text>
			</Pinned>
			<Text>Maya Ortiz</Text>
			<Text>Aaliyah Venkatasubramanian</Text>
			<Text>roster_export_for_the_whole_year_final.csv</Text>
		</TextScaleProvider>,
	)
}

/** The phone multiplies the size that it is given. */
function scaleOf(text: string) {
	return (StyleSheet.flatten(screen.getByText(text).props.style).fontSize * fontScale) / theme.fontSize.md
}

test("text doubles, and gives up at most a third to keep a long word whole", () => {
	showOnAPhone()
	expect(scaleOf("Maya Ortiz")).toBe(2)
	expect(scaleOf("Aaliyah Venkatasubramanian")).toBeLessThan(2)
	expect(scaleOf("roster_export_for_the_whole_year_final.csv")).toBeCloseTo(4 / 3)
})

test("pinned text doubles too, until the keyboard takes its room", () => {
	showOnAPhone()
	expect(scaleOf("Attendance")).toBe(2)

	act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: 336 } }))
	expect(scaleOf("Attendance")).toBeLessThan(2)
	expect(scaleOf("Maya Ortiz")).toBe(2)
})
