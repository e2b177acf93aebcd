import { randomUUID } from "node:crypto"
import type { Me } from "@musterbell/core/model/user"
import { ApiError } from "@musterbell/mobile/services/apiError"
import type { KeyValueStorage } from "@musterbell/mobile/services/device"
import { createListeners } from "@musterbell/mobile/stores/listeners"
import { type QueueItem, startQueue } from "@musterbell/mobile/stores/queue"
import fc from "fast-check"
import { beforeEach, expect, test, vi } from "vitest"
import { deviceMemory } from "./deviceMemory"

beforeEach(() => {
	vi.useFakeTimers()
	return () => vi.useRealTimers()
})

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms))
const nameOf = (item: QueueItem) => (item.type === "move" ? item.roomId : "")
const refusal = (status: number) => new ApiError(status, { code: "refused", message: "No." })
const offline = () => Promise.reject(new ApiError(null))

function startApp(storage: KeyValueStorage, deliver: (name: string) => Promise<unknown>, refused: string[] = []) {
	const stopping = createListeners()
	const queue = startQueue(
		{ user: { id: "lee" } as Me, storage, newId: randomUUID, onStop: stopping.listen },
		{ deliver: async (item) => void (await deliver(nameOf(item))), onRefused: (item) => refused.push(nameOf(item)) },
	)
	return {
		queue,
		add: (name: string) => queue.add({ type: "move", roomId: name, until: "" }),
		pending: () => queue.getState().value.map(nameOf),
		stop: stopping.tell,
	}
}

test("through lost calls, lost answers, refusals and restarts, each item takes effect once, in order", async () => {
	const steps = fc.array(fc.oneof(fc.constantFrom("add", "add", "addRefused", "restart", "reconnect"), fc.nat(1500)), {
		maxLength: 40,
		size: "max",
	})
	const faults = fc.array(fc.constantFrom("none", "callLost", "answerLost", "serverFault"), {
		maxLength: 40,
		size: "max",
	})

	const property = fc.asyncProperty(steps, faults, async (steps, [...faults]) => {
		const { storage } = deviceMemory()
		const [added, arrived, refused]: [string[], string[], string[]] = [[], [], []]

		async function deliver(name: string) {
			const fault = faults.shift()
			await pause(100)
			if (fault === "callLost") return offline()
			if (fault === "serverFault") throw refusal(503)
			arrived.push(name)
			await pause(100)
			if (fault === "answerLost") return offline()
			if (name.startsWith("addRefused")) throw refusal(403)
		}

		let app = startApp(storage, deliver, refused)
		for (const step of steps) {
			if (typeof step === "number") await vi.advanceTimersByTimeAsync(step)
			else if (step === "reconnect") app.queue.flush()
			else if (step === "restart") {
				app.stop()
				await app.queue.settled()
				app = startApp(storage, deliver, refused)
			} else app.add(added[added.push(step + added.length) - 1]!)
		}
		await vi.runAllTimersAsync()

		// A repeat that follows at once has no effect. One that came after a later item might undo it.
		expect(arrived.filter((name, index) => name !== arrived[index - 1])).toEqual(added)
		expect(refused).toEqual(added.filter((name) => name.startsWith("addRefused")))
		expect(app.pending()).toEqual([])
	})
	await fc.assert(property, { seed: 20270112, numRuns: 200 })
})

test("an item shows at once, and is stored before it is sent", async () => {
	const { storage, items } = deviceMemory()
	const slow = { ...storage, setItem: (key: string, json: string) => pause(500).then(() => storage.setItem(key, json)) }
	const storedAtSend: unknown[] = []
	const app = startApp(slow, async () => storedAtSend.push(items.get("musterbell.queue.lee")))

	app.add("library")

	expect(app.pending()).toEqual(["library"])
	await vi.runAllTimersAsync()
	expect(storedAtSend).toEqual([expect.stringContaining("library")])
})

test.each([
	...[400, 403, 404, 409, 413].map((status) => [`the server's ${status}`, "drops", refusal(status)] as const),
	...[401, 408, 429, 500, 503].map((status) => [`the server's ${status}`, "keeps", refusal(status)] as const),
	["a proxy's 413", "drops", new ApiError(413)],
	["a proxy's 404", "keeps", new ApiError(404)],
	["a web filter's 403", "keeps", new ApiError(403)],
] as const)("%s %s the item", async (_answer, outcome, error) => {
	const refused: string[] = []
	const app = startApp(deviceMemory().storage, async (name) => name === "first" && Promise.reject(error), refused)

	app.add("first")
	app.add("second")
	await vi.advanceTimersByTimeAsync(60_000)

	expect([refused, app.pending()]).toEqual(outcome === "drops" ? [["first"], []] : [[], ["first", "second"]])
})

test("it backs off to a try every five to ten seconds, and tries at once when the link is back", async () => {
	const deliver = vi.fn(offline)
	const app = startApp(deviceMemory().storage, deliver)
	app.add("first")
	await vi.advanceTimersByTimeAsync(60_000)

	deliver.mockClear()
	await vi.advanceTimersByTimeAsync(100_000)
	expect(deliver.mock.calls.length).toSatisfy((tries) => tries >= 10 && tries <= 20)

	deliver.mockClear()
	app.queue.flush()
	await vi.advanceTimersByTimeAsync(0)
	expect(deliver).toHaveBeenCalledOnce()
})

test("two tabs of one browser keep each other's items", async () => {
	const { storage } = deviceMemory()
	const tabs = [startApp(storage, offline), startApp(storage, offline)]
	for (const [index, tab] of tabs.entries()) {
		tab.add(`tab ${index}`)
		await tab.queue.settled()
		tab.stop()
	}

	const reopened = startApp(storage, offline)
	await reopened.queue.settled()

	expect(reopened.pending()).toEqual(["tab 0", "tab 1"])
})

test("with storage full, an item is still sent, and is known to be at risk until then", async () => {
	const full = { ...deviceMemory().storage, setItem: () => Promise.reject(new Error("Full")) }
	const deliver = vi.fn().mockImplementationOnce(offline)
	const app = startApp(full, deliver)

	app.add("first")
	await vi.advanceTimersByTimeAsync(0)
	expect([app.pending(), app.queue.getState().atRisk]).toEqual([["first"], true])

	await vi.runAllTimersAsync()
	expect([app.pending(), deliver.mock.calls.length]).toEqual([[], 2])
})
