import { afterEach, expect, jest, test } from "@jest/globals"
import type { DateFieldProps } from "@musterbell/mobile/services/dateField"
import { PhoneDateField } from "@musterbell/mobile/services/phone/PhoneDateField"
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { Platform } from "react-native"
import { OnAScreen } from "./OnAScreen"

jest.mock("@musterbell/mobile/components/ui/Icon", () => ({ Icon: () => null }))

// The first render compiles most of React Native.
jest.setTimeout(60_000)
afterEach(() => void jest.restoreAllMocks())

function openField(mode: DateFieldProps["mode"], value: string, shown: string) {
	const onChange = jest.fn()
	const field = () => <PhoneDateField label="When" mode={mode} value={value} onChange={onChange} />
	render(field(), { wrapper: OnAScreen })
	fireEvent.press(screen.getByLabelText(`When: ${shown}`))
	return { onChange, drawAgain: () => screen.rerender(field()) }
}

test("on iOS the wheels show the wall time, and Done takes what they were turned to", () => {
	const { onChange } = openField("time", "14:05", "2:05 PM")
	const wheels = screen.UNSAFE_getByType(DateTimePicker)
	expect(wheels.props).toMatchObject({ timeZoneName: "GMT", value: new Date("2000-01-01T14:05Z") })

	fireEvent(wheels, "valueChange", {}, new Date("2000-01-01T09:30Z"))
	expect(onChange).not.toHaveBeenCalled()
	fireEvent.press(screen.getByLabelText("Done"))
	expect(onChange.mock.calls).toEqual([["09:30"]])
})

test("on Android the system's dialog opens once, however often the form is drawn", () => {
	jest.replaceProperty(Platform, "OS", "android")
	const open = jest.spyOn(DateTimePickerAndroid, "open").mockReturnValue()
	jest.spyOn(DateTimePickerAndroid, "dismiss").mockResolvedValue(true)
	const { onChange, drawAgain } = openField("date", "2030-03-11", "Mon 11 Mar 2030")
	drawAgain()
	expect(open.mock.calls.flat()).toMatchObject([
		{ mode: "date", timeZoneName: "GMT", value: new Date("2030-03-11T00:00Z") },
	])

	act(() => open.mock.calls[0]![0].onValueChange?.({} as never, new Date("2030-03-12T00:00Z")))
	expect(onChange.mock.calls).toEqual([["2030-03-12"]])
})
