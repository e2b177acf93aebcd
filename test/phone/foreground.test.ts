import { expect, jest, test } from "@jest/globals"
import { onPhoneForeground } from "@musterbell/mobile/services/phone/phoneForeground"
import NetInfo from "@react-native-community/netinfo"
import { AppState } from "react-native"

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }))

const netInfoSettings = jest.mocked(NetInfo.configure).mock.calls[0]?.[0]

test("the phone polls no outside host to learn whether it is online", () => {
	expect(netInfoSettings?.reachabilityShouldRun?.()).toBe(false)
})

test("the app catches up when it returns to the front and when the network returns, and not otherwise", () => {
	const catchUp = jest.fn()
	onPhoneForeground(catchUp)
	const setAppState = jest.mocked(AppState.addEventListener).mock.calls[0]![1]
	const setNetwork = jest.mocked(NetInfo.addEventListener).mock.calls[0]![0]

	setAppState("background")
	for (const isConnected of [true, true, false]) setNetwork({ isConnected } as never)
	expect(catchUp).not.toHaveBeenCalled()

	setAppState("active")
	setNetwork({ isConnected: true } as never)
	expect(catchUp).toHaveBeenCalledTimes(2)
})

test("the app catches up when the phone steps from wifi to mobile data, as in an evacuation", () => {
	const catchUp = jest.fn()
	onPhoneForeground(catchUp)
	const setNetwork = jest.mocked(NetInfo.addEventListener).mock.calls[0]![0]

	for (const type of ["wifi", "wifi", "cellular"]) setNetwork({ isConnected: true, type } as never)
	expect(catchUp).toHaveBeenCalledTimes(1)
})
