import { withHazard } from "@musterbell/mobile/helpers/sendDraft"
import { sendComesFirst } from "@musterbell/mobile/stores/sending"
import { expect, onTestFinished, test, vi } from "vitest"
import { proxyToServer } from "../harness/proxy"
import { suiteWorld } from "../harness/suiteWorld"
import { fixtureRealtime } from "./fixtureRealtime"
import { signedInStores } from "./signedInStores"

const world = await suiteWorld()

/** The server stores a Lockdown, and its answer never arrives. */
async function sendWithLostAnswer() {
	const school = await world.school()
	const proxy = await proxyToServer(world.url)
	onTestFinished(proxy.close)
	const realtime = fixtureRealtime()
	const app = await signedInStores(proxy.url, { login: school.teacher, realtime })
	const sent = vi.fn()
	app.sending.onSent(sent)

	void proxy.withholdAnswerTo(/POST \S+\/alerts/).then(proxy.restore)
	await app.sending.send(school.id, { type: "lockdown", seenAlertId: null })
	void proxy.withholdAnswerTo(/$nothing/)

	expect(app.sending.getState().attempt?.error?.status).toBeNull()
	return { ...app, school, realtime, sent, stored: (await school.admin.live()).alert! }
}

test("a retry after a lost answer makes one alert", async () => {
	const { sending, school, sent, stored } = await sendWithLostAnswer()

	await sending.retry()

	expect(sent).toHaveBeenCalledExactlyOnceWith({ outcome: "started", alert: stored })
	expect(await school.admin.live()).toMatchObject({ seq: 1, alert: { joins: [] } })
})

test("a retry after the alert was replaced neither restarts it nor hides the new one", async () => {
	const { sending, live, school } = await sendWithLostAnswer()
	const evacuate = await school.admin.send("evacuate")

	await sending.retry()
	expect(live.getState().schools[school.id]?.lastEnded).toBeUndefined()

	await live.refresh(school.id)
	expect(live.getState().schools[school.id]?.alert).toEqual(evacuate)
})

test("the alert itself, heard over the link, settles a send whose answer was lost", async () => {
	const { sending, realtime, school, sent, stored } = await sendWithLostAnswer()

	realtime.replay({ name: "alert:current", schoolId: school.id, seq: 1, alert: stored })

	expect(sent).toHaveBeenCalledOnce()
	expect(sending.getState().attempt).toBeNull()
})

test("a send that crossed another holds the screen for that alert, and for no later one", async () => {
	const school = await world.school()
	const { sending } = await signedInStores(world.url, { login: school.teacher, realtime: fixtureRealtime() })
	const secure = await school.colleague.send("secure")

	await sending.send(school.id, { type: "hold", seenAlertId: null })

	expect(sending.getState().attempt).toMatchObject({ error: { code: "alertInForce" }, inForce: secure })
	expect(sendComesFirst(sending.getState(), secure.id)).toBe(true)
	expect(sendComesFirst(sending.getState(), (await school.admin.send("lockdown")).id)).toBe(false)
})

test("another hazard brings its own strategy, unless the sender wrote one", () => {
	const tornado = withHazard({ isDrill: false, asking: "shelter" }, "tornado")

	expect(withHazard(tornado, "hazmat").strategy).toBe("Seal the room")
	expect(withHazard({ ...tornado, strategy: "Go to the gym" }, "hazmat").strategy).toBe("Go to the gym")
})
