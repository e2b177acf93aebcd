import { expect, jest, test } from "@jest/globals"
import { ServicesContext } from "@musterbell/mobile/contexts/ServicesContext"
import { Entrance } from "@musterbell/mobile/navigation/Entrance"
import { SignedInApp } from "@musterbell/mobile/navigation/SignedInApp"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { Text } from "react-native"
import { SafeAreaInsetsContext } from "react-native-safe-area-context"
import { createStore } from "zustand/vanilla"

jest.mock("@expo/vector-icons/Ionicons", () => () => null)
jest.mock("@musterbell/mobile/navigation/SignedInApp", () => ({ SignedInApp: jest.fn() }))
jest.setTimeout(60_000)

test("a throw outside any screen leaves a way back, not a blank page", () => {
	jest.spyOn(console, "error").mockImplementation(() => {})
	jest.mocked(SignedInApp).mockImplementation(() => {
		throw new Error("The tab bar broke")
	})
	render(
		<SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
			<ServicesContext value={{ device: { onLink() {} }, session: createStore(() => ({})) } as never}>
				<Entrance signedIn={createStore(() => ({ stores: { live: { onEvent() {} } } })) as never} />
			</ServicesContext>
		</SafeAreaInsetsContext>,
	)

	jest.mocked(SignedInApp).mockReturnValue(<Text>The Alert tab</Text>)
	fireEvent.press(screen.getByRole("button", { name: "Try again" }))
	expect(screen.getByText("The Alert tab")).toBeTruthy()
})
