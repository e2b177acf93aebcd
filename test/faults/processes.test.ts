import { randomUUID } from "node:crypto"
import { transaction } from "@musterbell/server/db/transaction"
import { lockSchool } from "@musterbell/server/features/incidents/locks"
import { expect, onTestFinished, test } from "vitest"
import { apiClient, ok } from "../harness/client"
import { startServerProcess } from "../harness/production"
import { throwawayDatabase } from "../harness/throwawayDatabase"
import { until } from "../harness/until"
import { expectAllToShow, openApp, recovery, twoProcesses } from "./scene"

test("an alert whose server is killed between commit and broadcast reaches everyone, once", async () => {
	const { steady, frail, startFrail, wire, throughFrail, teacher, colleague, admin } = await twoProcesses()
	const [phone, office] = [await openApp(frail.url, colleague), await openApp(steady.url, admin)]
	const send = { id: randomUUID(), seenAlertId: null, emergencyCallNeeded: false }

	const committed = wire.withholdAnswerTo(new RegExp(`${send.id}[^]*commit`))
	const unanswered = expect(throughFrail(teacher).trySend("codeBlue", send)).rejects.toThrow("fetch failed")
	await committed
	await frail.stop()
	await unanswered
	await expectAllToShow([office], send.id)

	await startFrail({ PORT: new URL(frail.url).port })
	await expectAllToShow([phone], send.id)
	await teacher.send("codeBlue", send)
	await expect.poll(office.shows, recovery).toMatchObject({ seq: 1, helpRequests: [{ kind: "medical" }] })
})

test("when one of two processes is lost, what it stored and never published reaches the office", async () => {
	const { steady, frail, wire, throughFrail, teacher, admin } = await twoProcesses()
	const office = await openApp(steady.url, admin)
	const alert = await throughFrail(teacher).send("lockdown")
	await expectAllToShow([office], alert.id)

	const tap = { id: randomUUID() }
	const committed = wire.withholdAnswerTo(new RegExp(`${tap.id}[^]*commit`))
	const unanswered = expect(throughFrail(teacher).reply(alert, "injured", tap)).rejects.toThrow("fetch failed")
	await committed
	await frail.stop()
	await unanswered

	await expect.poll(() => office.shows().helpRequests, recovery).toMatchObject([{ kind: "medical" }])
	await teacher.reply(alert, "injured", tap)
	expect((await admin.live()).helpRequests).toHaveLength(1)
	await expectAllToShow([office], (await teacher.send("evacuate")).id)
})

test("large events, sign-outs and limits on guessing cross processes", async () => {
	const { throughFrail, teacher, colleague, admin, students } = await twoProcesses()
	const [office, phone] = [await throughFrail(admin).connect(), await throughFrail(colleague).connect()]

	await teacher.mark(await teacher.send("hold"), students, "present")
	expect((await office.next("attendance:marked")).entries).toHaveLength(40)

	await ok(colleague.post("/auth/logout"))
	await expect.poll(() => phone.socket.connected, recovery).toBe(false)

	const guess = { email: teacher.email, password: "a guess" }
	for (let count = 0; count < 10; count++) await teacher.post("/auth/login", guess)
	expect((await throughFrail(teacher).post("/auth/login", guess)).status).toBe(429)
})

test("SIGTERM lets a send under way finish and reach the other process", async () => {
	const { id, steady, frail, throughFrail, teacher, admin } = await twoProcesses()
	const [office, phone] = [await admin.connect(), await throughFrail(teacher).connect()]
	const waitsForLock = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'"

	const [sending, stopping] = await transaction(steady.db, async (tx) => {
		await lockSchool(tx, id)
		const sending = throughFrail(teacher).send("lockdown")
		await until("the send to be under way", async () => (await steady.db.execute(waitsForLock)).rowCount)
		const stopping = frail.stop("SIGTERM")
		await until("the device to be sent elsewhere", () => !phone.socket.connected)
		return [sending, stopping]
	})

	expect((await office.next("alert:started")).alert).toEqual(await sending)
	expect(await stopping).toBe(0)
})

test("two processes can start and migrate at once", async () => {
	const { url, drop } = await throwawayDatabase()
	onTestFinished(drop)
	const settings = { DATABASE_URL: url, SMTP_URL: "smtp://127.0.0.1", MAIL_FROM: "alerts@district.example" }
	for (const server of await Promise.all([startServerProcess(settings), startServerProcess(settings)])) {
		onTestFinished(async () => void (await server.stop()))
		expect((await apiClient(server.url).get("/healthz")).status).toBe(200)
	}
})
