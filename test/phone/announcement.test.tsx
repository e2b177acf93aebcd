import { expect, jest, test } from "@jest/globals"
import { emptyLiveState } from "@musterbell/core/live/liveState"
import type { Alert } from "@musterbell/core/model/alert"
import { Message } from "@musterbell/mobile/components/ui/Message"
import { TextField } from "@musterbell/mobile/components/ui/TextField"
import { SchoolContext } from "@musterbell/mobile/contexts/SchoolContext"
import { StoresContext } from "@musterbell/mobile/contexts/StoresContext"
import { AlertScreen } from "@musterbell/mobile/screens/alert/AlertScreen"
import { act, render } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"
import { createStore } from "zustand/vanilla"
import { sampleAlert } from "../core/sampleAlert"

// What the screen draws is tested in a browser. Only what it says to a phone's screen reader is left here.
jest.mock("@expo/vector-icons/Ionicons", () => () => null)
jest.mock("@musterbell/mobile/components/ui/Screen", () => ({ Screen: () => null, screenStyles: {} }))
jest.mock("@musterbell/mobile/screens/alert/IdleAlert", () => ({ IdleAlert: () => null }))
jest.mock("@musterbell/mobile/hooks/useMarkOpened", () => ({ useMarkOpened() {} }))
jest.setTimeout(60_000)

function showAlertTab() {
	const user = { id: "teacher", role: "staff" }
	const live = createStore(() => ({ schools: { school: emptyLiveState } }))
	render(
		<StoresContext value={{ user, live, session: createStore(() => ({ user })) } as never}>
			<SchoolContext value="school">
				<AlertScreen />
			</SchoolContext>
		</StoresContext>,
	)
	return (alert: Alert) => act(() => live.setState({ schools: { school: { ...emptyLiveState, alert } } }))
}

const announced = () => jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat()

test("a phone's screen reader is told what and where, once, however often the alert is fetched", () => {
	const putInForce = showAlertTab()
	const lockdown = sampleAlert("lockdown")
	putInForce(lockdown)
	putInForce({ ...lockdown })

	expect(announced()).toEqual(["Lockdown. From Room 104. Lock the door. Stay hidden and quiet."])
})

test("a phone's screen reader is told of a drill as a drill, and of the real alert that breaks it", () => {
	const putInForce = showAlertTab()
	putInForce(sampleAlert("evacuate", { isDrill: true }))
	putInForce(sampleAlert("lockdown", { brokeDrill: true }))

	expect(announced()).toEqual([
		expect.stringMatching(/^This is a drill\. Evacuate/),
		expect.stringMatching(/^This is not a drill\. Lockdown/),
	])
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
