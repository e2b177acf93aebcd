import {
	type AudioMode,
	type AudioPlayer,
	createAudioPlayer,
	setAudioModeAsync,
	setIsAudioActiveAsync,
} from "expo-audio"
import { AppState, Platform } from "react-native"
import { createStore } from "zustand/vanilla"
import type { Sounds } from "../device"
import { SOUND_TIMEOUT_MS, soundFiles } from "../soundFiles"
import { untilDone } from "../untilDone"

// The playback session, which ignores the ringer switch. A field left out goes back to its default.
const PLAYBACK_MODE: AudioMode = {
	playsInSilentMode: true,
	interruptionMode: "doNotMix",
	allowsRecording: false,
	shouldPlayInBackground: false,
	shouldRouteThroughEarpiece: false,
}

export function phoneSounds(): Sounds {
	return {
		async play(tone, stop) {
			// A phone that refuses the mode, as in a call, may still play the sound.
			await setAudioModeAsync(PLAYBACK_MODE).catch(() => {})
			let player: AudioPlayer | undefined
			const start = (done: () => void): void => {
				// Speech follows on this session, so it must outlive the sound.
				player = createAudioPlayer(soundFiles[tone], { keepAudioSessionActive: true })
				player.addListener("playbackStatusUpdate", (status) => {
					if (status.didJustFinish) done()
				})
				player.play()
			}
			await untilDone(start, stop, SOUND_TIMEOUT_MS)
			// A player that was kept would resume when the app next came to the front.
			player?.pause()
			player?.remove()
			player?.release()
		},

		async release() {
			// On Android this call would switch off all later playback.
			if (Platform.OS === "ios") await setIsAudioActiveAsync(false).catch(() => {})
		},

		canPlayNow: () => Platform.OS === "android" || AppState.currentState !== "background",

		blocked: createStore<boolean>(() => false),
		unblock: () => {},
	}
}
