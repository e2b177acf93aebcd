import type { Notice } from "@musterbell/core/model/notice"
import { createAlarm } from "@musterbell/mobile/stores/alarm"
import { afterEach, beforeEach, expect, test, vi } from "vitest"
import { recordingSpeaker } from "./recordingSpeaker"

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

const lockdown: Notice = {
	key: "alert:1",
	kind: "alert",
	schoolId: "alder",
	title: "",
	body: "Lockdown.",
	tone: "lockdown",
}
const evacuate: Notice = { ...lockdown, key: "alert:2", body: "Evacuate.", tone: "alarm" }
const elsewhere: Notice = { ...evacuate, key: "alert:3", schoolId: "birch", body: "Evacuate at Birchwood." }

function setUp() {
	const speaker = recordingSpeaker(2000)
	return { ...speaker, alarm: createAlarm(speaker) }
}

test("an alert is its tone and then its words, both once more, and then quiet", async () => {
	const { alarm, heard, sounds } = setUp()
	alarm.sound(lockdown)
	await vi.advanceTimersByTimeAsync(1999)
	expect(heard).toEqual(["lockdown"])

	await vi.runAllTimersAsync()
	expect(heard).toEqual(["lockdown", "Lockdown.", "lockdown", "Lockdown."])
	expect(alarm.getState().sounding).toBeNull()
	expect(sounds.release).toHaveBeenCalledTimes(1)
})

test("a touch spares the repeat, but not the words", async () => {
	const { alarm, heard } = setUp()
	alarm.sound(lockdown)
	alarm.noteTouch()
	await vi.runAllTimersAsync()

	expect(heard).toEqual(["lockdown", "Lockdown."])
})

test("a touch from before the alert spares nothing", async () => {
	const { alarm, heard } = setUp()
	alarm.noteTouch()
	alarm.sound(lockdown)
	await vi.runAllTimersAsync()

	expect(heard).toHaveLength(4)
})

test.each([
	["tone", 500, ["lockdown"]],
	["words", 2500, ["lockdown", "Lockdown."]],
])("Silence during the %s stops everything at once, and whatever was waiting", async (_, afterMs, heardSoFar) => {
	const { alarm, heard, isAudible } = setUp()
	alarm.sound(lockdown)
	alarm.sound(elsewhere)
	alarm.chime()
	await vi.advanceTimersByTimeAsync(afterMs)
	alarm.silence()
	await vi.advanceTimersByTimeAsync(0)
	expect(isAudible()).toBe(false)

	await vi.runAllTimersAsync()
	expect(heard).toEqual(heardSoFar)
})

test("Silence does not mute the next alert", async () => {
	const { alarm, heard } = setUp()
	alarm.sound(lockdown)
	alarm.silence()
	alarm.sound(evacuate)
	await vi.runAllTimersAsync()

	expect(heard).toEqual(["lockdown", "alarm", "Evacuate.", "alarm", "Evacuate."])
})

test("a changed alert cuts off the old one, whose words are never spoken", async () => {
	const { alarm, heard } = setUp()
	alarm.sound(lockdown)
	alarm.sound(evacuate)
	await vi.runAllTimersAsync()

	expect(heard).toEqual(["lockdown", "alarm", "Evacuate.", "alarm", "Evacuate."])
})

test("alerts at two schools are both spoken, in turn", async () => {
	const { alarm, heard } = setUp()
	alarm.sound(lockdown)
	alarm.sound(elsewhere)
	await vi.runAllTimersAsync()

	expect(heard.slice(0, 4)).toEqual(["lockdown", "Lockdown.", "alarm", "Evacuate at Birchwood."])
})

test("an alert cuts off a test, and a chime waits for the end of an alert", async () => {
	const { alarm, heard } = setUp()
	alarm.test()
	alarm.sound(lockdown)
	await vi.advanceTimersByTimeAsync(100)
	alarm.test()
	alarm.chime()
	await vi.runAllTimersAsync()

	expect(heard).toEqual(["alarm", "lockdown", "Lockdown.", "lockdown", "Lockdown.", "chime"])
})

test("a burst of notices is one chime", async () => {
	const { alarm, heard } = setUp()
	alarm.chime()
	alarm.chime()
	await vi.runAllTimersAsync()

	expect(heard).toEqual(["chime"])
})

test("a player that throws costs neither the words nor the next alarm", async () => {
	const { alarm, heard, sounds } = setUp()
	vi.spyOn(sounds, "play").mockRejectedValueOnce(new Error("Released"))
	alarm.sound(lockdown)
	alarm.noteTouch()
	await vi.runAllTimersAsync()
	alarm.sound(evacuate)
	await vi.runAllTimersAsync()

	expect(heard.slice(0, 3)).toEqual(["Lockdown.", "alarm", "Evacuate."])
})
