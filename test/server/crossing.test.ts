import { transaction } from "@musterbell/server/db/transaction"
import { sql, type SQL } from "drizzle-orm"
import { expect, test } from "vitest"
import { suiteWorld } from "../harness/suiteWorld"
import { until } from "../harness/until"

const world = await suiteWorld()

async function schoolInLockdown() {
	const school = await world.school()
	return { ...school, alert: await school.admin.send("lockdown"), maya: school.students[0]!, ben: school.students[1]! }
}

function untilStuck(calls: number) {
	const stuck = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
	return until("the call to wait for a lock", async () => (await world.db.execute(stuck)).rows.length >= calls)
}

/** Starts each call once the one before it is stuck in the database, behind `lock`, and then lets them all go. */
async function crossed(lock: SQL, ...calls: (() => Promise<unknown>)[]) {
	const started: Promise<unknown>[] = []
	await transaction(world.db, async (tx) => {
		await tx.execute(lock)
		for (const call of calls) {
			started.push(call())
			await untilStuck(started.length)
		}
	})
	await Promise.all(started)
}

test("replies start afresh with a changed alert, but for chips whose request or missing student is open", async () => {
	const { teacher, colleague, nurse, admin, alert, maya, ben } = await schoolInLockdown()
	await teacher.mark(alert, [maya], "missing")
	for (const kind of ["roomSecured", "studentsMissing", "needAssistance"] as const) {
		await teacher.reply(alert, kind, { assistanceType: "admin" })
	}
	const { attendance } = await colleague.mark(alert, [ben], "missing")
	await colleague.reply(alert, "studentsMissing")
	await nurse.mark(alert, [ben], "present", { resolves: [attendance[0].id] })
	await nurse.reply(alert, "accountedFor")
	const phone = await teacher.connect()

	const evacuate = await admin.send("evacuate")

	const stayedOn = { alertId: evacuate.id, kinds: ["studentsMissing", "needAssistance"], assistanceType: "admin" }
	expect((await admin.live()).replies).toMatchObject([stayedOn])
	expect((await phone.next("reply:updated")).reply).toMatchObject(stayedOn)
})

test("a late tap that asks for help, or withdraws it, counts for the alert in force, and Room secured does not", async () => {
	const { teacher, admin, alert } = await schoolInLockdown()
	await teacher.reply(alert, "injured")
	await admin.send("evacuate")

	await teacher.reply(alert, "roomSecured")
	await teacher.reply(alert, "needAssistance", { assistanceType: "medical" })
	await teacher.reply(alert, "injured", { selected: false })

	const { replies, helpRequests } = await admin.live()
	expect(replies).toMatchObject([{ kinds: ["needAssistance"] }])
	expect(helpRequests.filter(({ status }) => status === "open")).toMatchObject([
		{ source: "needAssistance", late: false },
	])
})

test("a call for help that is being stored as the alert changes stays on", async () => {
	const { teacher, admin, alert } = await schoolInLockdown()
	await teacher.reply(alert, "roomSecured")

	await crossed(
		sql`select from replies where user_id = ${teacher.id} for update`,
		() => teacher.reply(alert, "injured"),
		() => admin.send("evacuate"),
	)

	expect(await admin.live()).toMatchObject({ alert: { type: "evacuate" }, replies: [{ kinds: ["injured"] }] })
})

test("a call for help that arrives while a change is being stored goes to the new alert", async () => {
	const { teacher, admin, alert } = await schoolInLockdown()

	await crossed(
		sql`lock table incident_log in share mode`,
		() => admin.send("evacuate"),
		() => teacher.reply(alert, "injured"),
	)

	expect(await admin.live()).toMatchObject({ alert: { type: "evacuate" }, replies: [{ kinds: ["injured"] }] })
})

test("a missing mark and a call for help that arrive while End is being stored are late", async () => {
	const { teacher, colleague, admin, alert, maya } = await schoolInLockdown()

	await crossed(
		sql`select from alerts where id = ${alert.id} for no key update`,
		() => admin.end(alert),
		() => teacher.mark(alert, [maya], "missing"),
		() => colleague.reply(alert, "injured"),
	)

	expect((await admin.live()).late).toMatchObject({
		attendance: [{ studentId: maya.id, status: "missing" }],
		helpRequests: [{ userId: colleague.id, status: "open" }],
	})
})

test("a change of alert does not wait for a sheet that is being stored", async () => {
	const { teacher, admin, alert, maya } = await schoolInLockdown()

	const { sheet } = await transaction(world.db, async (tx) => {
		await tx.execute(sql`select from incidents where id = ${alert.incidentId} for no key update`)
		const sheet = teacher.mark(alert, [maya], "missing")
		await untilStuck(1)
		expect((await admin.send("evacuate")).type).toBe("evacuate")
		return { sheet }
	})

	expect((await sheet).attendance).toMatchObject([{ status: "missing", late: false }])
})

test("what was meant for a drill that a real alert broke stays out of the real count", async () => {
	const { teacher, admin, students } = await world.school()
	const drill = await admin.send("lockdown", { isDrill: true })
	await teacher.reply(drill, "injured")
	await teacher.send("evacuate", { realEmergency: true })

	await teacher.mark(drill, students, "present")

	expect(await admin.live()).toMatchObject({ replies: [], helpRequests: [], attendance: [] })
})
