import type { LiveEvent } from "@musterbell/core/contract/events"
import { applyEvent } from "@musterbell/core/live/applyEvent"
import { emptyLiveState } from "@musterbell/core/live/liveState"
import { expect, test } from "vitest"
import { sampleAlert } from "./sampleAlert"

const hold = sampleAlert("hold")
const after = (...events: object[]) => (events as LiveEvent[]).reduce(applyEvent, emptyLiveState)
const started = (seq: number, alert = hold) => ({ name: "alert:started", seq, alert, directoryVersion: 1 })
const ended = { name: "alert:ended", seq: 2, alert: { ...hold, status: "ended" } }
const replied = { name: "reply:updated", reply: { id: "reply", alertId: hold.id, version: 1 } }
const help = (changes = {}) => ({
	name: "help:opened",
	request: { id: "request", incidentId: hold.incidentId, status: "open", version: 1, ...changes },
})

test("a start that arrives after its end does not bring the alert back", () => {
	expect(after(ended, started(1))).toMatchObject({ seq: 2, alert: null, lastEnded: { id: hold.id } })
})

test("an old copy of a request does not reopen it", () => {
	expect(after(started(1), help({ status: "cleared", version: 2 }), help()).helpRequests).toMatchObject([
		{ status: "cleared" },
	])
})

test("a changed alert keeps the incident's requests and starts its replies afresh", () => {
	const state = after(started(1), help(), replied, started(2, sampleAlert("lockdown")), replied)
	expect(state).toMatchObject({ helpRequests: [{ id: "request" }], replies: [] })
})

test("a new incident keeps nothing of the last", () => {
	expect(after(started(1), help(), started(2, sampleAlert("lockdown", { incidentId: "next" }))).helpRequests).toEqual(
		[],
	)
})

test("a call for help that comes after End is kept apart, as late", () => {
	const state = after(started(1), ended, help({ late: true }))
	expect(state).toMatchObject({ helpRequests: [], late: { helpRequests: [{ id: "request" }] } })
})
