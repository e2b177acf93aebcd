import type { Drill } from "@musterbell/core/model/drill"
import type { Notice } from "@musterbell/core/model/notice"
import { reminderNotice } from "@musterbell/core/rules/drillReminder"
import { startDrillReminders } from "@musterbell/mobile/stores/drillReminders"
import { startDrills } from "@musterbell/mobile/stores/drills"
import { expect, test, vi } from "vitest"
import { ok } from "../harness/client"
import type { Person } from "../harness/person"
import { suiteWorld } from "../harness/suiteWorld"
import type { deviceMemory } from "./deviceMemory"
import { warnedDevice } from "./warnedDevice"

const world = await suiteWorld()

const start = Date.now()
const at = (minutes: number) => new Date(start + minutes * 60_000)

async function openApp(login: Person, memory?: ReturnType<typeof deviceMemory>) {
	const scheduled = new Map<string, Date>()
	const gateway = {
		schedule: async (at: Date, { key }: Notice) => void scheduled.set(key, at),
		cancel: async (key: string) => void scheduled.delete(key),
		scheduledKeys: async () => [...scheduled.keys()],
	}
	const device = await warnedDevice(world.url, login, { gateway, memory })
	const expectReminders = (...minutes: number[]) => expect.poll(() => [...scheduled.values()]).toEqual(minutes.map(at))
	const stores = { ...device, drills: startDrills(device) }
	startDrillReminders(stores, { push: device.gateway })
	return { ...stores, expectReminders }
}

async function teacherWithDrill() {
	const school = await world.school()
	const app = await openApp(school.teacher)
	const list = `/schools/${school.id}/drills`
	const schedule = (minutes: number) => ok<Drill>(school.admin.post(list, { type: "hold", scheduledAt: at(minutes) }))
	const drill = await schedule(20)
	await app.expectReminders(5)
	return {
		...school,
		app,
		drill,
		schedule,
		path: `${list}/${drill.id}`,
		notice: reminderNotice(drill, school.timeZone),
	}
}

test("an edit moves the device's reminder, and a delete cancels it", async () => {
	const { app, admin, path } = await teacherWithDrill()
	await ok(admin.patch(path, { scheduledAt: at(90), reminderMinutes: 60 }))
	await app.expectReminders(30)
	await ok(admin.delete(path))
	await app.expectReminders()
})

test("a real alert takes the reminders off the device, and its end puts them back", async () => {
	const { app, admin } = await teacherWithDrill()
	const alert = await admin.send("secure")
	await app.expectReminders()
	await admin.end(alert)
	await app.expectReminders(5)
})

test("signing out cancels the reminders", async () => {
	const { app } = await teacherWithDrill()
	await app.session.signOut()
	await app.expectReminders()
})

test("starting a drill takes away its reminder and its banner, and leaves the next drill's", async () => {
	const { app, admin, drill, notice, schedule } = await teacherWithDrill()
	await schedule(75)
	await app.expectReminders(5, 60)
	app.receive(notice)
	await expect.poll(app.titles).toEqual(["Drill reminder: Hold"])

	await admin.send("hold", { isDrill: true, drillId: drill.id })
	await app.expectReminders(60)
	await expect.poll(app.titles).toEqual([])
})

test("a reminder that has come from the server does not fire again, even after a restart", async () => {
	const { app, teacher, notice, schedule } = await teacherWithDrill()
	app.receive(notice)
	await schedule(75)
	await app.expectReminders(60)
	app.stop()

	await (await openApp(teacher, app.memory)).expectReminders(60)
})

test("a reminder whose moment has passed fires now, but not into a real alert that the app has yet to hear of", async () => {
	const { app, admin, schedule } = await teacherWithDrill()
	app.deafen()
	await schedule(10)
	const alert = await admin.send("lockdown")
	const handedOver = vi.spyOn(app.gateway, "schedule")
	await app.drills.refresh()
	await app.expectReminders()
	expect(handedOver).not.toHaveBeenCalledWith(at(-5), expect.anything())

	await admin.end(alert)
	await app.catchUp()
	await app.expectReminders(-5, 5)
})
