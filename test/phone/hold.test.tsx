import { expect, jest, test } from "@jest/globals"
import { HoldButton } from "@musterbell/mobile/components/send/HoldButton"
import { ServicesContext } from "@musterbell/mobile/contexts/ServicesContext"
import { StoresContext } from "@musterbell/mobile/contexts/StoresContext"
import { fireEvent, render, screen, userEvent } from "@testing-library/react-native"
import { OnAScreen } from "./OnAScreen"

jest.mock("@musterbell/mobile/components/send/HoldProgress", () => ({ HoldProgress: () => null }))
jest.mock("@expo/vector-icons/Ionicons", () => () => null)
jest.useFakeTimers()
// React Native loads Modal on first use, and with a cold cache Jest then compiles it inside the test.
jest.setTimeout(60_000)

function showButton() {
	const [onSend, haptic] = [jest.fn(), jest.fn()]
	render(
		<ServicesContext value={{ device: { haptic } } as never}>
			<StoresContext value={{ sending: { hold() {} } } as never}>
				<OnAScreen>
					<HoldButton type="lockdown" subject="Lockdown" onSend={onSend} />
				</OnAScreen>
			</StoresContext>
		</ServicesContext>,
	)
	return { onSend, haptic, button: screen.getByRole("button", { name: "Hold to send Lockdown" }) }
}

test("on a phone, a hold of 1.5 seconds sends once, with a nudge at each end", async () => {
	const { onSend, haptic, button } = showButton()

	await userEvent.longPress(button, { duration: 1500 })

	expect(onSend).toHaveBeenCalledTimes(1)
	expect(haptic.mock.calls).toEqual([["press"], ["success"]])
})

test("on a phone, a tap or a hold that is let go early neither sends nor asks", async () => {
	const { onSend, button } = showButton()

	await userEvent.press(button)
	await userEvent.longPress(button, { duration: 1400 })
	await userEvent.longPress(button, { duration: 1400 })

	expect(onSend).not.toHaveBeenCalled()
	expect(screen.queryByText("Send Lockdown?")).toBeNull()
})

test.each(["accessibilityTap", "accessibilityAction"])("a screen reader's %s asks first, then sends", async (event) => {
	const { onSend, button } = showButton()

	fireEvent(button, event)
	expect(onSend).not.toHaveBeenCalled()

	await userEvent.press(screen.getByRole("button", { name: "Send Lockdown" }))
	expect(onSend).toHaveBeenCalledTimes(1)
})
