import type { Notice, Tone } from "@musterbell/core/model/notice"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { Device } from "../services/device"

export interface AlarmStore extends StoreApi<{ sounding: "alert" | "test" | null }> {
	/** Cuts off an earlier alert of the same school, and waits its turn behind another school's. */
	sound(notice: Notice): void
	/** Stops the alert with this notice key, whether it is sounding or waiting. */
	withdraw(key: string): void
	silence(): void
	/** Someone is looking at the screen, so the alarm need not repeat. */
	noteTouch(): void
	/** During an alarm it waits for the end, and is dropped if that alarm is silenced or replaced. */
	chime(): void
	test(): void
}

interface Call {
	key: string
	schoolId: string | null
	tone: Tone
	words: string
}

const TEST: Call = {
	key: "test",
	schoolId: null,
	tone: "alarm",
	words: "This is a test of your alarm. No alert has been sent.",
}

/** The one owner of the speaker: the tone, then the words, then both again unless the screen was touched. */
export function createAlarm({ sounds, speech }: Pick<Device, "sounds" | "speech">): AlarmStore {
	const store = createStore<ReturnType<AlarmStore["getState"]>>(() => ({ sounding: null }))
	let waiting: Call[] = []
	let current: { call: Call; stop: AbortController } | null = null
	let chiming: AbortController | null = null
	let chimeOwed = false
	let touched = false

	/** A player that throws must not leave the speaker taken for ever. */
	function play(tone: Tone, stop: AbortSignal): Promise<void> {
		return sounds.play(tone, stop).catch(() => {})
	}

	async function announce({ tone, words }: Call, stop: AbortSignal): Promise<void> {
		if (!stop.aborted) await play(tone, stop)
		if (!stop.aborted) await speech.say(words, stop)
	}

	async function soundAllWaiting(): Promise<void> {
		chiming?.abort()
		for (let call = waiting.shift(); call; call = waiting.shift()) {
			const stop = new AbortController()
			current = { call, stop }
			touched = false
			store.setState({ sounding: call === TEST ? "test" : "alert" })
			await announce(call, stop.signal)
			if (call !== TEST && !touched && waiting.length === 0) await announce(call, stop.signal)
		}
		current = null
		store.setState({ sounding: null })
		await (chimeOwed ? chime() : sounds.release())
	}

	function add(call: Call): void {
		waiting.push(call)
		if (!current) void soundAllWaiting()
	}

	function drop(matches: (call: Call) => boolean): void {
		chimeOwed = false
		waiting = waiting.filter((call) => !matches(call))
		if (current && matches(current.call)) current.stop.abort()
	}

	async function chime(): Promise<void> {
		chimeOwed = current !== null
		if (current || chiming) return
		chiming = new AbortController()
		await play("chime", chiming.signal)
		chiming = null
		if (!current) await sounds.release()
	}

	return {
		...store,
		sound({ key, schoolId, tone, body }) {
			if (!tone) return
			drop((call) => call === TEST || call.schoolId === schoolId)
			add({ key, schoolId, tone, words: body })
		},
		withdraw: (key) => drop((call) => call.key === key),
		silence() {
			chiming?.abort()
			drop(() => true)
		},
		noteTouch: () => void (touched = true),
		chime: () => void chime(),
		test() {
			if (!current) add(TEST)
		},
	}
}
