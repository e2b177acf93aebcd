import { expect, jest, test } from "@jest/globals"
import { onPhoneLink } from "@musterbell/mobile/services/phone/phoneLinks"
import { addEventListener, getInitialURL } from "expo-linking"

jest.mock("expo-linking", () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }))

test("a phone hears the link that opened the app, and one that comes while it is open", async () => {
	const opening = Promise.resolve("musterbell://sign-in#token=first")
	jest.mocked(getInitialURL).mockReturnValue(opening)
	const heard: string[] = []

	onPhoneLink((url) => heard.push(url))
	await opening
	jest.mocked(addEventListener).mock.calls[0]![1]({ url: "musterbell://sign-in#token=second" })

	expect(heard).toEqual(["musterbell://sign-in#token=first", "musterbell://sign-in#token=second"])
})
