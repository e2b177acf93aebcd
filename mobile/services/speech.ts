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
			const start = async (done: () => void): Promise<void> => {
				// `speak` queues behind whatever is being said.
				await stopSpeaking()
				if (stop.aborted) return
				speak(text, {
					language: "en-US",
					// On a session of its own, the ringer switch would mute the voice.
					useApplicationAudioSession: true,
					onDone: done,
					onStopped: done,
					onError: done,
				})
			}
			stop.addEventListener("abort", hush)
			await untilDone(start, stop, TIMEOUT_MS_TO_START + text.length * TIMEOUT_MS_PER_CHARACTER)
			stop.removeEventListener("abort", hush)
		},
	}
}
