import { expect, jest, test } from "@jest/globals"
import type { Notice } from "@musterbell/core/model/notice"
import { phonePushGateway } from "@musterbell/mobile/services/phone/phonePushGateway"
import * as Notifications from "expo-notifications"
import { Platform } from "react-native"

jest.mock("expo", () => ({ ...jest.requireActual<object>("expo"), isRunningInExpoGo: () => false }))
jest.mock("expo-notifications")
jest.mock("expo-crypto", () => ({
	getRandomValues: (array: Uint8Array<ArrayBuffer>) => crypto.getRandomValues(array),
}))
const library = jest.mocked(Notifications)

const lockdown: Notice = {
	key: "alert:1",
	kind: "alert",
	schoolId: "school",
	title: "Lockdown",
	body: "Lockdown. From Room 104.",
	tone: "lockdown",
}

const carrying = (data: object) => ({ request: { content: { data } } }) as Notifications.Notification
const tapOn = (data: object) => ({ notification: carrying(data), actionIdentifier: "default" })

function gatewayOn(os: "ios" | "android") {
	jest.replaceProperty(Platform, "OS", os)
	return phonePushGateway(Promise.resolve(Notifications))
}

async function listen() {
	const handler = jest.fn()
	gatewayOn("ios").onReceive(handler)
	await new Promise(setImmediate)
	return handler
}

test("with no relay the token is a random local id, and the system is not asked for one", async () => {
	const gateway = gatewayOn("ios")
	const token = await gateway.register({ hasRelay: false })

	expect(token).toMatch(/^local:./)
	expect(await gateway.register({ hasRelay: false })).not.toBe(token)
	expect(library.getDevicePushTokenAsync).not.toHaveBeenCalled()
})

test("with a relay the token is the device's own, never one from Expo's hosted service", async () => {
	library.getDevicePushTokenAsync.mockResolvedValueOnce({ type: "ios", data: "a1b2" })

	expect(await gatewayOn("ios").register({ hasRelay: true })).toBe("ios:a1b2")
	expect(library.getExpoPushTokenAsync).not.toHaveBeenCalled()
})

test("a phone that can get no token of its own still counts as a device", async () => {
	library.getDevicePushTokenAsync.mockRejectedValueOnce(new Error("No credentials"))

	expect(await gatewayOn("android").register({ hasRelay: true })).toMatch(/^local:./)
})

test("alerts, sound, badges and critical alerts are asked for in one request", async () => {
	library.requestPermissionsAsync.mockResolvedValueOnce({ granted: true } as never)

	expect(await gatewayOn("ios").requestPermission()).toBe("granted")
	expect(library.requestPermissionsAsync.mock.calls).toEqual([
		[{ ios: { allowAlert: true, allowSound: true, allowBadge: true, allowCriticalAlerts: true } }],
	])
})

test.each([
	[true, "undecided"],
	[false, "denied"],
])("Android says denied before it has asked, so what counts is whether it can ask: %s", async (canAskAgain, state) => {
	library.getPermissionsAsync.mockResolvedValueOnce({ status: "denied", granted: false, canAskAgain } as never)

	expect(await gatewayOn("android").permission()).toBe(state)
})

test("Android gets a versioned channel of the highest importance for each sound, before it is asked", async () => {
	let channelsWhenAsked: unknown[] = []
	library.requestPermissionsAsync.mockImplementationOnce(async () => {
		channelsWhenAsked = library.setNotificationChannelAsync.mock.calls.map(([id, set]) => [
			id,
			set.sound,
			set.importance,
		])
		return { granted: true } as never
	})
	await gatewayOn("android").requestPermission()

	const { MAX } = Notifications.AndroidImportance
	expect(channelsWhenAsked).toEqual([
		["lockdown-v1", "lockdown.wav", MAX],
		["alarm-v1", "alarm.wav", MAX],
		["chime-v1", "chime.wav", MAX],
		["quiet-v1", null, MAX],
	])
})

test("a notice is scheduled by date, silently in case a Lockdown has begun by then, and cancelled by its key", async () => {
	const gateway = gatewayOn("android")
	const date = new Date(Date.now() + 60_000)
	await gateway.schedule(date, lockdown)
	await gateway.cancel(lockdown.key)

	expect(library.scheduleNotificationAsync.mock.calls[0]?.[0]).toMatchObject({
		identifier: "alert:1",
		content: { title: "Lockdown", sound: false, data: lockdown },
		trigger: { type: "date", date, channelId: "quiet-v1" },
	})
	expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith("alert:1")
})

test("a moment that has passed fires now with our own sound, where a date would be dropped", async () => {
	await gatewayOn("android").schedule(new Date(Date.now() - 1000), lockdown)

	const { trigger, content } = library.scheduleNotificationAsync.mock.calls[0]![0]
	expect([trigger, content.sound]).toEqual([{ channelId: "lockdown-v1" }, "lockdown.wav"])
})

test("a push to an open app is handed on, and the system neither shows nor sounds it", async () => {
	const handler = await listen()
	library.addNotificationReceivedListener.mock.calls[0]?.[0](carrying(lockdown))

	expect(handler.mock.calls).toEqual([[lockdown, { tapped: false }]])
	expect(await library.setNotificationHandler.mock.calls[0]?.[0]?.handleNotification(carrying(lockdown))).toEqual({
		shouldShowBanner: false,
		shouldShowList: false,
		shouldPlaySound: false,
		shouldSetBadge: false,
	})
})

test("a tap is handed on, and a push that holds no notice is ignored", async () => {
	const handler = await listen()
	const tap = library.addNotificationResponseReceivedListener.mock.calls[0]![0]
	tap(tapOn({ from: "someone else" }))
	tap(tapOn(lockdown))

	expect(handler.mock.calls).toEqual([[lockdown, { tapped: true }]])
})

test("the tap that launched the app is handed on, and then forgotten", async () => {
	library.getLastNotificationResponse.mockReturnValueOnce(tapOn(lockdown))
	const handler = await listen()

	expect(handler.mock.calls).toEqual([[lockdown, { tapped: true }]])
	expect(library.clearLastNotificationResponse).toHaveBeenCalled()
})

test("what waits in the notification tray has already sounded", async () => {
	library.getPresentedNotificationsAsync.mockResolvedValueOnce([carrying(lockdown), carrying({})])

	expect(await gatewayOn("ios").soundedKeys()).toEqual(["alert:1"])
})
