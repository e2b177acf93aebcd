import { afterEach, beforeEach, expect, jest, test } from "@jest/globals"
import { systemSpeech } from "@musterbell/mobile/services/speech"
import { speak, stop } from "expo-speech"

jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }))

beforeEach(() => void jest.useFakeTimers())
afterEach(() => void jest.useRealTimers())

const WORDS = "Lockdown. From Room 104."

async function startSaying() {
	const silence = new AbortController()
	const ended = jest.fn()
	void systemSpeech().say(WORDS, silence.signal).then(ended)
	await jest.advanceTimersByTimeAsync(0)
	return { silence, ended }
}

function holdUpStop() {
	let finish = () => {}
	jest.mocked(stop).mockReturnValueOnce(new Promise((resolve) => (finish = resolve)))
	return async () => {
		finish()
		await jest.advanceTimersByTimeAsync(0)
	}
}

test("speech has a language, and uses the app's audio session so the ringer switch cannot mute it", async () => {
	await startSaying()

	expect(speak).toHaveBeenCalledWith(
		WORDS,
		expect.objectContaining({ language: "en", useApplicationAudioSession: true }),
	)
})

test("earlier words are stopped before new ones are queued", async () => {
	const finishStopping = holdUpStop()
	await startSaying()
	expect(speak).not.toHaveBeenCalled()

	await finishStopping()
	expect(speak).toHaveBeenCalledTimes(1)
})

test("words that are silenced while earlier ones stop are never spoken", async () => {
	const finishStopping = holdUpStop()
	const { silence } = await startSaying()
	silence.abort()
	await finishStopping()

	expect(speak).not.toHaveBeenCalled()
})

test("Silence stops the voice at once", async () => {
	const { silence } = await startSaying()
	jest.mocked(stop).mockClear()
	silence.abort()

	expect(stop).toHaveBeenCalledTimes(1)
})

test("words that Android held back while its voice loaded are stopped as they start, if silenced since", async () => {
	const { silence } = await startSaying()
	const reportStart = jest.mocked(speak).mock.calls[0]?.[1]?.onStart as () => void
	silence.abort()
	await jest.advanceTimersByTimeAsync(0)
	jest.mocked(stop).mockClear()
	reportStart()

	expect(stop).toHaveBeenCalledTimes(1)
})

test.each(["onDone", "onStopped", "onError"] as const)("the alarm moves on after %s", async (callback) => {
	const { ended } = await startSaying()
	expect(ended).not.toHaveBeenCalled()

	const report = jest.mocked(speak).mock.calls[0]?.[1]?.[callback] as () => void
	report()
	await jest.advanceTimersByTimeAsync(0)
	expect(ended).toHaveBeenCalled()
})

test("a voice that never answers is given up on, and cannot speak later when Silence has gone", async () => {
	const { ended } = await startSaying()
	jest.mocked(stop).mockClear()
	await jest.advanceTimersByTimeAsync(10_000)

	expect(ended).toHaveBeenCalled()
	expect(stop).toHaveBeenCalledTimes(1)
})
