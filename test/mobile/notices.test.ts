import type { AlertType } from "@musterbell/core/model/alert"
import type { Notice } from "@musterbell/core/model/notice"
import { expect, test } from "vitest"
import { ok } from "../harness/client"
import { suiteWorld } from "../harness/suiteWorld"
import { warnedDevice } from "./warnedDevice"

const world = await suiteWorld()
const medical = { assistanceType: "medical" }

async function schoolIn(type: AlertType, isDrill = false) {
	const school = await world.school()
	return { ...school, alert: await school.admin.send(type, { isDrill }) }
}

function reminderAt(schoolId: string): Notice {
	return { key: "drill:1", kind: "drillReminder", schoolId, title: "Drill soon", body: "", tone: "chime" }
}

const chimes = (device: { heard: string[] }) => device.heard.filter((sound) => sound === "chime").length

test("each role is told of its own concerns, most urgent first, also after a gap", async () => {
	const { alert, teacher, colleague, nurse, admin, students } = await schoolIn("evacuate")
	const devices = await Promise.all([admin, nurse, colleague].map((person) => warnedDevice(world.url, person)))
	for (const device of devices) device.deafen()
	await colleague.reply(alert, "needAssistance", { assistanceType: "admin" })
	await teacher.mark(alert, students.slice(0, 2), "missing")
	await teacher.reply(alert, "needAssistance", medical)
	await Promise.all(devices.map((device) => device.catchUp()))

	expect(devices.map((device) => device.titles())).toEqual([
		["Medical help needed", "2 students are missing", "Admin help needed"],
		["Medical help needed"],
		[],
	])
})

test.each([
	["a real Lockdown", "phone", 0],
	["a real Lockdown", "browser", 1],
	["a Lockdown drill", "phone", 1],
] as const)("in %s a %s chimes %d times", async (situation, kind, times) => {
	const { alert, teacher, nurse } = await schoolIn("lockdown", situation === "a Lockdown drill")
	const device = await warnedDevice(world.url, nurse, { kind })
	await teacher.reply(alert, "needAssistance", medical)
	await device.catchUp()

	expect(device.banners()).toHaveLength(1)
	expect(chimes(device)).toBe(times)
})

test("what comes by socket and by push is shown once, and stays dismissed after a restart", async () => {
	const { alert, teacher, nurse } = await schoolIn("hold")
	const phone = await warnedDevice(world.url, nurse)
	await teacher.reply(alert, "needAssistance", medical)
	await phone.catchUp()
	const push = phone.banners()[0] as Notice
	phone.receive(push)
	await phone.catchUp()
	expect([phone.banners().length, chimes(phone)]).toEqual([1, 1])

	phone.notices.dismiss(push.key)
	await phone.catchUp()
	phone.stop()
	expect((await warnedDevice(world.url, nurse, { memory: phone.memory })).banners()).toEqual([])
})

test("a banner goes when someone else clears its request", async () => {
	const { alert, teacher, nurse, admin } = await schoolIn("hold")
	await teacher.reply(alert, "injured")
	const phone = await warnedDevice(world.url, nurse)
	expect(phone.titles()).toEqual(["Medical help needed"])

	await ok(admin.post(`/help-requests/${(await admin.live()).helpRequests[0]?.id}/clear`))
	await expect.poll(phone.titles).toEqual([])
})

test("a nurse who sends a Code Blue is told to call, and not of their own request", async () => {
	const { nurse } = await world.school()
	await nurse.send("codeBlue", { emergencyCallNeeded: true })

	expect((await warnedDevice(world.url, nurse)).titles()).toEqual(["Call emergency services"])
})

test("the office is told of a student who is reported missing after End", async () => {
	const { alert, teacher, admin, students } = await schoolIn("evacuate")
	const desk = await warnedDevice(world.url, admin)
	await admin.end(alert)
	await teacher.mark(alert, students.slice(0, 1), "missing")

	await expect
		.poll(desk.banners)
		.toMatchObject([{ title: "A student is missing", body: expect.stringContaining("after the alert ended") }])
})

test("at the end of a real Lockdown staff are told to stay, without a sound, until another alert starts", async () => {
	const { alert, teacher, admin } = await schoolIn("lockdown")
	const phone = await warnedDevice(world.url, teacher)
	await admin.end(alert)
	await phone.catchUp()
	expect(phone.banners()).toMatchObject([{ body: "Stay where you are until your door is opened.", tone: null }])

	await admin.send("lockdown")
	await phone.catchUp()
	expect(phone.banners()).toEqual([])
})

test("a drill reminder shows once, whether the device or the server fires it", async () => {
	const school = await world.school()
	const phone = await warnedDevice(world.url, school.teacher)
	phone.receive(reminderAt(school.id))
	await phone.catchUp()
	phone.receive(reminderAt(school.id))
	await phone.catchUp()

	expect([phone.titles(), chimes(phone)]).toEqual([["Drill soon"], 1])
})

test("no drill reminder shows or sounds during a real alert", async () => {
	const school = await schoolIn("hold")
	const phone = await warnedDevice(world.url, school.teacher)
	phone.receive(reminderAt(school.id))
	await phone.catchUp()

	expect([phone.titles(), chimes(phone)]).toEqual([[], 0])
})
