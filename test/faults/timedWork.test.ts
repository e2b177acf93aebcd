import { isReached } from "@musterbell/core/model/delivery"
import { alerts } from "@musterbell/server/db/schema/alerts"
import { deliveries } from "@musterbell/server/db/schema/deliveries"
import { rounds } from "@musterbell/server/db/schema/rounds"
import { eq, isNull, sql } from "drizzle-orm"
import { expect, onTestFinished, test } from "vitest"
import { startProduction } from "../harness/production"
import { proxyToDatabase } from "../harness/proxy"
import { accept, startRelay } from "../harness/relay"
import type { SchoolShape } from "../harness/seedSchool"
import { givePhones } from "../harness/timedWork"
import { until } from "../harness/until"

async function productionWithRelay(shape?: SchoolShape) {
	const relay = await startRelay()
	const production = await startProduction({ PUSH_RELAY_URL: relay.url })
	onTestFinished(() => production.close().finally(relay.close))
	const { db, mailbox } = production
	const school = await production.school(shape)
	await givePhones(...school.teachers, school.nurse)

	return {
		...production,
		...school,
		relay,
		/** A real process has a real clock, so the alert is made older instead. */
		tenSecondsPass: () => db.update(alerts).set({ startedAt: sql`${alerts.startedAt} - interval '10 seconds'` }),
		finished: (count: number) =>
			until("the rounds", async () => (await db.$count(rounds, isNull(rounds.freeAt))) >= count),
		emailed: () => mailbox.messages.map(({ to }) => to).sort(),
	}
}

test("a server killed within the ten seconds loses no chase and no roll, and chases nobody whose act it had stored", async () => {
	const { db, server, addProcess, teacher, colleague, nurse, admin, students, tenSecondsPass, finished, emailed } =
		await productionWithRelay()
	const replaced = await admin.send("hold")
	const alert = await admin.send("lockdown")
	await Promise.all([teacher.reply(alert, "roomSecured"), colleague.mark(alert, students, "present")])
	await server.stop()
	// The worst moment for the kill: before anything that waited in memory was written.
	await Promise.all([db.delete(deliveries), db.delete(rounds), tenSecondsPass()])

	await addProcess({ PORT: new URL(server.url).port })
	await finished(5)
	expect(emailed()).toEqual([nurse.email])
	expect((await admin.live()).deliveries.filter((each) => !isReached(each))).toMatchObject([{ userId: nurse.id }])
	expect(await db.$count(deliveries, eq(deliveries.alertId, replaced.id))).toBe(4)
})

test("a push that a killed process had claimed is sent by another when its lease runs out", async () => {
	const { server, addProcess, relay, teacher, nurse } = await productionWithRelay()
	relay.answer = () => {}
	await teacher.send("codeBlue")
	await until("both pushes to hang", () => relay.requests.length === 2)
	await server.stop()

	relay.answer = accept
	await addProcess()
	await expect.poll(() => relay.acceptedFor(teacher.id)).toMatchObject([{ title: "Code Blue" }])
	await expect.poll(() => relay.acceptedFor(nurse.id).map(({ title }) => title)).toContain("Medical help needed")
})

test("three processes send each push and each e-mail once, even to a relay that is slower than a lease", async () => {
	const { addProcess, relay, teachers, nurse, admin, tenSecondsPass, finished, emailed } = await productionWithRelay({
		teachers: 30,
		classSize: 1,
	})
	await Promise.all([addProcess(), addProcess()])
	relay.answer = (response, body) => setTimeout(accept, 7000, response, body)
	await admin.send("evacuate")
	await tenSecondsPass()
	await finished(4)

	const unreached = [...teachers, nurse]
	expect(emailed()).toEqual(unreached.map(({ email }) => email).sort())
	expect(relay.requests.map(({ body }) => body.devices.length)).toEqual([unreached.length, unreached.length])
})

test("a push that was accepted while the database was away is not sent again", async () => {
	const { db, databaseUrl, server, addProcess, relay, admin, finished } = await productionWithRelay()
	const wire = await proxyToDatabase(databaseUrl)
	onTestFinished(wire.close)
	await server.stop()
	const { logLines } = await addProcess({ DATABASE_URL: wire.url, PORT: new URL(server.url).port })
	relay.answer = (response, body) => {
		wire.refuse()
		accept(response, body)
	}
	await admin.send("hold")
	await until("the outage to be felt", () => logLines.some((line) => line.includes("Background work failed")))

	relay.answer = accept
	await db
		.update(rounds)
		.set({ freeAt: sql`now()` })
		.where(eq(rounds.kind, "alertPush"))
	wire.restore()
	await finished(2)
	expect(await db.select().from(rounds).where(eq(rounds.kind, "alertPush"))).toMatchObject([
		{ attempt: 1, freeAt: null },
	])
})
