import { afterEach, beforeEach, expect, jest, test } from "@jest/globals"
import { phoneSounds } from "@musterbell/mobile/services/phone/phoneSounds"
import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio"
import { AppState, Platform } from "react-native"

jest.mock("expo-audio", () => ({
	createAudioPlayer: jest.fn(),
	setAudioModeAsync: jest.fn(async () => {}),
	setIsAudioActiveAsync: jest.fn(async () => {}),
}))
jest.mock("@musterbell/mobile/assets/sounds/alarm.wav", () => "alarm.wav")
jest.mock("@musterbell/mobile/assets/sounds/lockdown.wav", () => "lockdown.wav")

beforeEach(() => void jest.useFakeTimers())
afterEach(() => void jest.useRealTimers())

async function startPlaying(name: "alarm" | "lockdown" = "alarm") {
	const player = {
		addListener: jest.fn<(event: string, listener: (status: object) => void) => void>(),
		play: jest.fn(),
		pause: jest.fn(),
		remove: jest.fn(),
		release: jest.fn(),
	}
	jest.mocked(createAudioPlayer).mockReturnValueOnce(player as never)
	const silence = new AbortController()
	const ended = jest.fn()
	void phoneSounds().play(name, silence.signal).then(ended)
	await jest.advanceTimersByTimeAsync(0)
	const report = async (status: object) => {
		player.addListener.mock.calls[0]?.[1](status)
		await jest.advanceTimersByTimeAsync(0)
	}
	return { player, silence, ended, report }
}

test("every sound sets the whole playback mode first, so it is heard with the ringer off", async () => {
	await startPlaying()
	const { player } = await startPlaying()

	const mode = {
		playsInSilentMode: true,
		interruptionMode: "doNotMix",
		allowsRecording: false,
		shouldPlayInBackground: false,
		shouldRouteThroughEarpiece: false,
	}
	const { calls, invocationCallOrder } = jest.mocked(setAudioModeAsync).mock
	expect(calls).toEqual([[mode], [mode]])
	expect(invocationCallOrder[1]).toBeLessThan(player.play.mock.invocationCallOrder[0]!)
})

test("each sound gets a player of its own, which keeps the session active for the speech", async () => {
	await startPlaying("alarm")
	await startPlaying("lockdown")

	expect(jest.mocked(createAudioPlayer).mock.calls).toEqual([
		["alarm.wav", { keepAudioSessionActive: true }],
		["lockdown.wav", { keepAudioSessionActive: true }],
	])
})

test("a player is released when it finishes, and not before", async () => {
	const { player, ended, report } = await startPlaying()
	await report({ didJustFinish: false })
	expect(ended).not.toHaveBeenCalled()

	await report({ didJustFinish: true })
	expect(ended).toHaveBeenCalled()
	expect(player.release).toHaveBeenCalled()
})

test("a player that never reports its end is given its two seconds, and then released", async () => {
	const { player, ended } = await startPlaying()
	await jest.advanceTimersByTimeAsync(2000)
	expect(ended).not.toHaveBeenCalled()

	await jest.advanceTimersByTimeAsync(1000)
	expect(ended).toHaveBeenCalled()
	expect(player.release).toHaveBeenCalled()
})

test("Silence stops the player at once", async () => {
	const { player, silence } = await startPlaying()
	silence.abort()
	await jest.advanceTimersByTimeAsync(0)

	expect(player.pause).toHaveBeenCalled()
	expect(player.release).toHaveBeenCalled()
})

test("a sound that is silenced while the mode is being set never starts", async () => {
	const silence = new AbortController()
	const playing = phoneSounds().play("alarm", silence.signal)
	silence.abort()
	await playing

	expect(createAudioPlayer).not.toHaveBeenCalled()
})

test("the alarm is still tried when the phone refuses the mode", async () => {
	jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error("In a call"))
	const { player } = await startPlaying()

	expect(player.play).toHaveBeenCalled()
})

test("a player that cannot be made does not hold up the speech", async () => {
	jest.mocked(createAudioPlayer).mockImplementationOnce(() => {
		throw new Error("No audio")
	})

	await expect(phoneSounds().play("alarm", new AbortController().signal)).resolves.toBeUndefined()
})

test.each<["ios" | "android", boolean[][]]>([
	["ios", [[false]]],
	["android", []],
])("the session is deactivated on iOS only: %s", async (os, calls) => {
	jest.replaceProperty(Platform, "OS", os)
	await phoneSounds().release()

	expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual(calls)
})

test.each<["ios" | "android", string, boolean]>([
	["ios", "active", true],
	["ios", "background", false],
	["android", "background", true],
])("only an iPhone waits to be in front before it sounds: %s, %s", (os, state, canPlay) => {
	jest.replaceProperty(Platform, "OS", os)
	Object.assign(AppState, { currentState: state })

	expect(phoneSounds().canPlayNow()).toBe(canPlay)
})
