import type { Tone } from "@musterbell/core/model/notice"
import { Asset } from "expo-asset"
import { createStore } from "zustand/vanilla"
import type { Sounds } from "../device"
import { SOUND_TIMEOUT_MS, soundFiles } from "../soundFiles"
import { untilDone } from "../untilDone"

/** Audio elements, because expo-audio's web player hides the refusal that says a tap is needed. */
export function browserSounds(): Sounds {
	const elements = { alarm: preload("alarm"), lockdown: preload("lockdown"), chime: preload("chime") }
	const blocked = createStore<boolean>(() => !navigator.userActivation?.hasBeenActive)

	function unblock(): void {
		if (!blocked.getState() || navigator.userActivation?.hasBeenActive === false) return
		// Safari allows each element separately, once it has been loaded during a tap.
		for (const element of Object.values(elements)) if (element.paused) element.load()
		blocked.setState(false)
	}
	// Any tap or key will do. On release, so that the screen does not move under a finger that is still down.
	window.addEventListener("click", unblock, true)
	window.addEventListener("keyup", unblock, true)

	return {
		async play(tone, stop) {
			const element = elements[tone]
			const start = async (done: () => void): Promise<void> => {
				if (element.error) element.load()
				element.currentTime = 0
				element.onended = done
				try {
					await element.play()
					blocked.setState(false)
				} catch (error) {
					if (error instanceof DOMException && error.name === "NotAllowedError") blocked.setState(true)
					done()
				}
			}
			const pause = (): void => element.pause()
			stop.addEventListener("abort", pause)
			await untilDone(start, stop, SOUND_TIMEOUT_MS)
			stop.removeEventListener("abort", pause)
			if (!stop.aborted) pause()
		},

		release: async () => {},

		canPlayNow: () => true,

		blocked,
		unblock,
	}
}

function preload(tone: Tone): HTMLAudioElement {
	return new Audio(Asset.fromModule(soundFiles[tone]).uri)
}
