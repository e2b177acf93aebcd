import { ApiError } from "@musterbell/mobile/services/apiError"
import { raiseDirectoryVersion } from "@musterbell/server/features/directory/queries"
import { expect, onTestFinished, test, vi } from "vitest"
import { proxyToServer } from "../harness/proxy"
import { suiteWorld } from "../harness/suiteWorld"
import { until } from "../harness/until"
import { fixtureRealtime } from "./fixtureRealtime"
import { signedInStores } from "./signedInStores"

const world = await suiteWorld()

async function teacherOnAFixture() {
	const school = await world.school()
	const realtime = fixtureRealtime()
	const app = await signedInStores(world.url, { login: school.teacher, realtime })
	return { school, realtime, app, shown: () => app.live.getState().schools[school.id] }
}

test("a snapshot that crosses a newer event does not undo it", async () => {
	const { school, realtime, app, shown } = await teacherOnAFixture()
	const alert = await school.teacher.send("hold")
	await app.live.refresh(school.id)

	const refetching = app.live.refresh(school.id)
	realtime.replay({ name: "alert:updated", schoolId: school.id, seq: 2, alert: { ...alert, type: "lockdown" } })
	await refetching

	expect(shown()?.alert?.type).toBe("lockdown")
})

test("a refetch that a newer one overtakes is not done until that one is", async () => {
	const { school, app, shown } = await teacherOnAFixture()
	vi.spyOn(app.api, "get").mockResolvedValueOnce(await school.teacher.live())
	const alert = await school.colleague.send("secure")

	const overtaken = app.live.refresh(school.id)
	void app.live.refresh(school.id)
	await overtaken

	expect(shown()?.alert).toEqual(alert)
})

test("a refetch that fails after a newer one has answered is no failure", async () => {
	const { school, app } = await teacherOnAFixture()
	let timeOut = () => {}
	vi.spyOn(app.api, "get").mockReturnValueOnce(new Promise((_, fail) => (timeOut = () => fail(new ApiError(null)))))

	const overtaken = app.live.refresh(school.id)
	await app.live.refresh(school.id)
	timeOut()

	expect(await overtaken).toBe(true)
})

test("a phone that wakes to a dead link is offline since it last heard the server, not since it woke", async () => {
	const { teacher } = await world.school()
	const proxy = await proxyToServer(world.url)
	onTestFinished(proxy.close)
	const { connection } = await signedInStores(proxy.url, { login: teacher })
	await until("the link", () => connection.getState().status === "live")
	const fellAsleepAt = Date.now()

	proxy.refuse()
	vi.useFakeTimers({ toFake: ["Date"], now: fellAsleepAt + 3_600_000 })
	onTestFinished(() => void vi.useRealTimers())

	const since = await until("the app to say that it is offline", () => connection.getState().offlineSince)
	expect(Date.parse(since)).toBeLessThanOrEqual(fellAsleepAt)
})

test("word that events were missed brings a fresh snapshot", async () => {
	const { school, realtime, shown } = await teacherOnAFixture()
	const alert = await school.colleague.send("secure")

	realtime.replay({ name: "live:stale", schoolId: school.id })

	expect(await until("the alert", () => shown()?.alert)).toEqual(alert)
})

test("a greeting vouches for the alert at once, but the lists count as whole only after the snapshot", async () => {
	const { school, realtime, app } = await teacherOnAFixture()
	await app.live.refresh(school.id)
	const alert = await school.colleague.send("secure")

	realtime.replay({ name: "alert:current", schoolId: school.id, seq: 1, alert })
	expect(app.live.getState()).toMatchObject({ confirmed: { [school.id]: true }, whole: { [school.id]: false } })

	await app.live.refresh(school.id)
	expect(app.live.getState().whole[school.id]).toBe(true)
})

test("an acknowledgement that was lost is sent again", async () => {
	const { school, realtime, app } = await teacherOnAFixture()
	const alert = await school.colleague.send("lockdown")

	await app.live.refresh(school.id)
	await app.live.refresh(school.id)

	expect(realtime.acknowledged).toEqual(Array(2).fill({ alertId: alert.id, opened: false }))
})

test("the roster is fetched again only when it has changed", async () => {
	const { school, app } = await teacherOnAFixture()
	const get = vi.spyOn(app.api, "get")
	const rosterFetches = () => get.mock.calls.filter(([path]) => path.endsWith("/directory")).length
	await app.live.refresh(school.id)
	await until("the roster", () => app.directory.getState().schools[school.id])

	app.connection.wake()
	await app.live.refresh(school.id)
	expect(rosterFetches()).toBe(1)

	await raiseDirectoryVersion(world.db, school.id)
	await app.live.refresh(school.id)
	expect(rosterFetches()).toBe(2)
})

test("a device that was cut off finds the alert by itself, and counts as reached", async () => {
	const { id, teacher, admin } = await world.school()
	const proxy = await proxyToServer(world.url)
	onTestFinished(proxy.close)
	const { connection, live } = await signedInStores(proxy.url, { login: teacher })
	await until("the link", () => connection.getState().status === "live")

	proxy.refuse()
	const alert = await admin.send("evacuate")
	proxy.restore()

	await until("the teacher to be reached", async () => (await teacher.live()).deliveries[0]?.deliveredAt)
	expect(live.getState().schools[id]?.alert?.id).toBe(alert.id)
})

test("a link that the server closes comes back", async () => {
	const { teacher } = await world.school()
	const { connection } = await signedInStores(world.url, { login: teacher })
	await until("the link", () => connection.getState().status === "live")
	const statuses: string[] = []
	connection.subscribe(({ status }) => statuses.push(status))

	world.server.io.local.disconnectSockets()

	await until("the link to return", () => statuses.includes("live"))
	expect(statuses[0]).toBe("connecting")
})
