import { speak, stop as stopSpeaking } from "expo-speech"
import type { Speech } from "./device"
import { untilDone } from "./untilDone"

// About half the pace of an ordinary voice, so only one that has stalled runs out of time.
const TIMEOUT_MS_PER_CHARACTER = 140
const TIMEOUT_MS_TO_START = 3000

/** The system's own voice, on a phone and in a browser alike. */
export function systemSpeech(): Speech {
	return {
		async say(text, stop) {
			const hush = (): void => void stopSpeaking().catch(() => {})
			let isOver = false
			const start = async (done: () => void): Promise<void> => {
				// `speak` queues behind whatever is being said.
				await stopSpeaking()
				if (isOver || stop.aborted) return
				speak(text, {
					// Android's module does not understand a region, and would fall back on the phone's own language.
					language: "en",
					// On a session of its own, the ringer switch would mute the voice.
					useApplicationAudioSession: true,
					// Android holds words back while its voice loads, where `stop` cannot reach them.
					onStart: () => void (isOver && hush()),
					onDone: done,
					onStopped: done,
					onError: done,
				})
			}
			stop.addEventListener("abort", hush)
			await untilDone(start, stop, TIMEOUT_MS_TO_START + text.length * TIMEOUT_MS_PER_CHARACTER)
			stop.removeEventListener("abort", hush)
			isOver = true
			// A voice that stalled must not come back to life once Silence has left the screen.
			if (!stop.aborted) hush()
		},
	}
}
