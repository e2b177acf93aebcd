import { announce } from "@musterbell/core/rules/announcement"
import { expect, test } from "vitest"
import { sampleAlert } from "./sampleAlert"

test("an alert says what, where and what to do", () => {
	expect(announce(sampleAlert("lockdown")).text).toBe("Lockdown. From Room 104. Lock the door. Stay hidden and quiet.")
})

test("a Shelter names its hazard and strategy", () => {
	const { text } = announce(sampleAlert("shelter", { hazard: "earthquake", strategy: "Get under a desk" }))
	expect(text).toContain("Hazard: Earthquake. Get under a desk.")
})

test("a Code Yellow's purpose, which may name a student, is shown but never spoken or sent", () => {
	const { details, text } = announce(sampleAlert("codeYellow", { purpose: "Maya will not come in" }))
	expect(details).toEqual(["Purpose: Maya will not come in"])
	expect(text).toBe("Code Yellow. From Room 104. A colleague needs help.")
})

test("with no room, it names the sender", () => {
	expect(announce(sampleAlert("hold", { originRoomName: null })).text).toContain("From Lee Tran, location not given.")
})

test("a drill begins and ends by saying so, and never speaks of an emergency call", () => {
	const { text } = announce(sampleAlert("codeBlue", { isDrill: true, emergencyCallNeeded: true }))
	expect(text).toMatch(/^This is a drill\. Code Blue\. .* This is a drill\.$/)
	expect(text).not.toContain("call")
})

test("an alert that breaks a drill first says that it is not one", () => {
	expect(announce(sampleAlert("lockdown", { brokeDrill: true })).text).toMatch(/^This is not a drill\. Lockdown\./)
})

test("the end of a real Lockdown tells staff to stay until their door is opened", () => {
	const { text } = announce(sampleAlert("lockdown", { status: "ended", outcome: "resolved" }))
	expect(text).toBe("Lockdown has ended. Stay where you are until your door is opened.")
})
