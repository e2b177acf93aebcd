import { expect, jest, test } from "@jest/globals"
import { emptyLiveState } from "@musterbell/core/live/liveState"
import type { Alert } from "@musterbell/core/model/alert"
import { Message } from "@musterbell/mobile/components/ui/Message"
import { TextField } from "@musterbell/mobile/components/ui/TextField"
import { StoresContext } from "@musterbell/mobile/contexts/StoresContext"
import { useAlertAnnouncement } from "@musterbell/mobile/hooks/useAlertAnnouncement"
import { act, render, renderHook } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"
import { createStore } from "zustand/vanilla"
import { sampleAlert } from "../core/sampleAlert"

jest.mock("@expo/vector-icons/Ionicons", () => () => null)
jest.setTimeout(60_000)

function listenForAlerts(role = "staff") {
	const live = createStore(() => ({ schools: { school: emptyLiveState } }))
	renderHook(useAlertAnnouncement, {
		wrapper: ({ children }) => (
			<StoresContext value={{ live, user: { id: "listener", role } } as never}>{children}</StoresContext>
		),
	})
	return (alert: Alert) => act(() => live.setState({ schools: { school: { ...emptyLiveState, alert } } }))
}

const announced = () => jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat()

test("a phone's screen reader is told what and where, once, however often the alert is fetched", () => {
	const putInForce = listenForAlerts()
	const lockdown = sampleAlert("lockdown")
	putInForce(lockdown)
	putInForce({ ...lockdown })

	expect(announced()).toEqual(["Lockdown. From Room 104. Lock the door. Stay hidden and quiet."])
})

test("a phone's screen reader is told of a drill as a drill, and of the real alert that breaks it", () => {
	const putInForce = listenForAlerts()
	putInForce(sampleAlert("evacuate", { isDrill: true }))
	putInForce(sampleAlert("lockdown", { brokeDrill: true }))

	expect(announced()).toEqual([
		expect.stringMatching(/^This is a drill\. Evacuate/),
		expect.stringMatching(/^This is not a drill\. Lockdown/),
	])
})

test("a district administrator's screen reader is told which school", () => {
	listenForAlerts("districtAdmin")(sampleAlert("lockdown", { schoolName: "Cedar Ridge" }))

	expect(announced()).toEqual([expect.stringMatching(/^Lockdown at Cedar Ridge\./)])
})

test("a phone's screen reader is told how something turned out, and not of every note", () => {
	render(
		<>
			<Message kind="info" text="Pre-marked present." />
			<Message kind="success" title="Check your e-mail." text="We sent a link." />
			<TextField label="Password" value="" error="Enter your password." />
		</>,
	)

	expect(announced()).toEqual(["Check your e-mail. We sent a link.", "Password: Enter your password."])
})
