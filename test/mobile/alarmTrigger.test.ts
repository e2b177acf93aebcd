import type { Alert } from "@musterbell/core/model/alert"
import { alertKey, alertNotice } from "@musterbell/core/rules/notices"
import { expect, test, vi } from "vitest"
import { suiteWorld } from "../harness/suiteWorld"
import { warnedDevice } from "./warnedDevice"

const world = await suiteWorld()

const WORDS = "Lockdown. From Room 101. Lock the door. Stay hidden and quiet."
const ONE_ALARM = ["lockdown", WORDS, "lockdown", WORDS]
const pushOf = (alert: Alert) => alertNotice(alert, "staff")

async function colleagueListening() {
	const school = await world.school()
	const phone = await warnedDevice(world.url, school.colleague)
	return { school, phone, lockdown: () => school.teacher.send("lockdown", { originRoomId: school.teacher.homeRoomId }) }
}

test("an alert sounds once, through a push, a second sender, a refetch and a restart", async () => {
	const { school, phone, lockdown } = await colleagueListening()
	phone.receive(pushOf(await lockdown()))
	await school.nurse.send("lockdown")
	await phone.catchUp()
	expect(phone.heard).toEqual(ONE_ALARM)

	phone.stop()
	const restarted = await warnedDevice(world.url, school.colleague, { memory: phone.memory })
	expect(restarted.heard).toEqual([])
})

test("an alert that was missed sounds when a refetch finds it", async () => {
	const { phone, lockdown } = await colleagueListening()
	phone.deafen()
	await lockdown()
	await phone.catchUp()

	expect(phone.heard).toEqual(ONE_ALARM)
})

test("an alert that came while the phone could not play sounds once it can", async () => {
	const { phone, lockdown } = await colleagueListening()
	phone.sounds.canPlayNow = () => false
	await lockdown()
	await phone.catchUp()
	expect(phone.heard).toEqual([])

	phone.sounds.canPlayNow = () => true
	await phone.catchUp()
	expect(phone.heard).toEqual(ONE_ALARM)
})

test("with no relay, a phone that hears of an alert but may not play has the system sound it, once", async () => {
	const { phone, lockdown } = await colleagueListening()
	phone.sounds.canPlayNow = () => false
	const schedule = vi.spyOn(phone.gateway, "schedule")
	const alert = await lockdown()
	await phone.catchUp()
	await phone.catchUp()

	expect(schedule.mock.calls).toEqual([[expect.any(Date), pushOf(alert)]])
})

test("an ended alert never sounds, from the cache or from a late push", async () => {
	const { school, phone, lockdown } = await colleagueListening()
	phone.sounds.canPlayNow = () => false
	const alert = await lockdown()
	await phone.catchUp()
	phone.stop()
	await school.admin.end(alert)

	const restarted = await warnedDevice(world.url, school.colleague, { memory: phone.memory })
	restarted.receive(pushOf(alert))
	await restarted.catchUp()
	expect(restarted.heard).toEqual([])
})

test("a late push does not sound an alert that is known to be over, even with the server out of reach", async () => {
	const { school, phone, lockdown } = await colleagueListening()
	phone.deafen()
	const alert = await lockdown()
	await school.admin.end(alert)
	await phone.catchUp()

	vi.spyOn(phone.live, "refresh").mockResolvedValueOnce(false)
	phone.receive(pushOf(alert))
	await phone.catchUp()
	expect(phone.heard).toEqual([])
})

test("End stops an alarm that is still sounding", async () => {
	const { school, phone, lockdown } = await colleagueListening()
	const endlessTone = vi.spyOn(phone.sounds, "play")
	endlessTone.mockImplementation((_, stop) => new Promise((done) => stop.addEventListener("abort", () => done())))
	const alert = await lockdown()
	await vi.waitFor(() => expect(endlessTone).toHaveBeenCalled())
	await school.admin.end(alert)
	await phone.catchUp()

	expect(phone.heard).not.toContain(WORDS)
})

test("a push that was tapped has sounded already, and asks for its screen", async () => {
	const { phone, lockdown } = await colleagueListening()
	phone.deafen()
	const push = pushOf(await lockdown())
	phone.receive(push, true)
	await phone.catchUp()

	expect(phone.heard).toEqual([])
	expect(phone.notices.getState().toOpen).toEqual(push)
})

test("a push that waits in the tray has sounded already", async () => {
	const school = await world.school()
	const alert = await school.teacher.send("lockdown")
	const phone = await warnedDevice(world.url, school.colleague, {
		gateway: { soundedKeys: async () => [alertKey(alert)] },
	})

	expect(phone.heard).toEqual([])
})

test("a tray that never answers does not cost the alarm", async () => {
	const { phone, lockdown } = await colleagueListening()
	phone.gateway.soundedKeys = () => new Promise(() => {})
	await lockdown()

	await expect.poll(() => phone.heard, { timeout: 5000 }).toEqual(ONE_ALARM)
})

test("with the server out of reach a push sounds by itself, and not again when the server is back", async () => {
	const { phone, lockdown } = await colleagueListening()
	phone.deafen()
	vi.spyOn(phone.live, "refresh").mockResolvedValueOnce(false)
	phone.receive(pushOf(await lockdown()))
	await expect.poll(phone.titles).toEqual(["Lockdown"])

	await phone.catchUp()
	expect(phone.heard).toEqual(ONE_ALARM)
	expect(phone.titles()).toEqual([])
})

test("a district administrator hears a real alert with the school's name", async () => {
	const school = await world.school()
	const desk = await warnedDevice(world.url, school.districtAdmin)
	await school.teacher.send("secure")
	await desk.catchUp(school.id)

	expect(desk.heard.slice(0, 2)).toEqual(["alarm", expect.stringMatching(/^Secure at Alder Creek Middle\./)])
})

test("a district administrator sees drills and Codes without a sound, and is not told of their own send", async () => {
	const school = await world.school()
	const desk = await warnedDevice(world.url, school.districtAdmin)
	const sends = [
		[() => school.admin.send("evacuate", { isDrill: true }), ["DRILL: Evacuate at Alder Creek Middle"]],
		[() => school.teacher.send("codeYellow"), ["Code Yellow at Alder Creek Middle"]],
		[() => school.districtAdmin.send("lockdown"), []],
	] as const

	for (const [send, titles] of sends) {
		const alert = await send()
		await desk.catchUp(school.id)
		expect(desk.titles()).toEqual(titles)
		await school.admin.end(alert)
	}
	expect(desk.heard).toEqual([])
})
