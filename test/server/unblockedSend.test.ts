import { createLanes } from "@musterbell/server/db/lanes"
import { transaction } from "@musterbell/server/db/transaction"
import { raiseDirectoryVersion } from "@musterbell/server/features/directory/queries"
import { lockSchool } from "@musterbell/server/features/incidents/locks"
import { refusalFor } from "@musterbell/server/http/answerFailure"
import pg from "pg"
import { expect, onTestFinished, test, vi } from "vitest"
import { findPostgres } from "../../dev/postgres"
import { suiteWorld } from "../harness/suiteWorld"
import { until } from "../harness/until"

const world = await suiteWorld()
const alertPool = world.database.alertDb.$client

async function allowNewConnections(isAllowed: boolean) {
	const postgres = new pg.Client(await findPostgres())
	await postgres.connect()
	await postgres.query(`alter database ${new pg.Client(world.databaseUrl).database} allow_connections ${isAllowed}`)
	await postgres.end()
}

test("a server's first alert goes out while the database takes no more connections", async () => {
	const { teacher } = await world.school()
	await allowNewConnections(false)
	onTestFinished(() => allowNewConnections(true))

	expect((await teacher.trySend("lockdown")).status).toBe(201)
})

test("an alert goes out while other work holds every connection that it may", async () => {
	const { teacher } = await world.school()
	const pools = [world.database.db.$client, world.database.bulkDb.$client]
	const held = await Promise.all(
		pools.flatMap((pool) => Array.from({ length: pool.options.max }, () => pool.connect())),
	)
	onTestFinished(() => held.forEach((connection) => connection.release()))

	expect((await teacher.trySend("lockdown")).status).toBe(201)
})

test("sends that wait for one school's lock hold up no other school", async () => {
	const [stuck, other] = [await world.school({ teachers: 12, classSize: 0 }), await world.school()]
	let sessionsChecked = 0
	alertPool.on("release", () => sessionsChecked++)

	const { waiting } = await transaction(world.db, async (tx) => {
		await lockSchool(tx, stuck.id)
		const waiting = Promise.all(stuck.teachers.map((teacher) => teacher.send("lockdown", { seenAlertId: null })))
		await until("every send to be waiting", () => sessionsChecked >= stuck.teachers.length)
		expect((await other.teacher.trySend("lockdown")).status).toBe(201)
		return { waiting }
	})

	expect(new Set((await waiting).map(({ id }) => id)).size).toBe(1)
})

test("a send that has queued for longer than the app waits is refused, and never starts", async () => {
	const lanes = createLanes()
	const work = vi.fn()
	vi.useFakeTimers({ toFake: ["performance"] })
	onTestFinished(() => void vi.useRealTimers())

	const queued = lanes.ofSchool("a school", work).catch(refusalFor)
	vi.advanceTimersByTime(10_000)

	expect(await queued).toMatchObject({ status: 503 })
	expect(work).not.toHaveBeenCalled()
})

test("an import whose process goes silent cannot keep a school locked", async () => {
	const { rows } = await transaction(world.database.bulkDb, async (tx) => {
		await raiseDirectoryVersion(tx, (await world.school()).id)
		return tx.execute("show idle_in_transaction_session_timeout")
	})
	expect(rows).toEqual([{ idle_in_transaction_session_timeout: "5s" }])
})
