import type { Sounds, Speech } from "@musterbell/mobile/services/device"
import { untilDone } from "@musterbell/mobile/services/untilDone"
import { vi } from "vitest"
import { createStore } from "zustand/vanilla"

/** Lists each tone and each sentence in `heard` as it starts. */
export function recordingSpeaker(eachLastsMs: number) {
	const heard: string[] = []
	let playing = 0

	async function emit(what: string, stop: AbortSignal) {
		heard.push(what)
		playing++
		await untilDone(() => {}, stop, eachLastsMs)
		playing--
	}

	const sounds: Sounds = {
		play: emit,
		release: vi.fn(async () => {}),
		canPlayNow: () => true,
		blocked: createStore<boolean>(() => false),
		unblock: () => {},
	}
	const speech: Speech = { say: emit }
	return { sounds, speech, heard, isAudible: () => playing > 0 }
}
