import { expect, test } from "@jest/globals"
import { tones } from "@musterbell/core/model/notice"
import { execFileSync } from "node:child_process"
import { readFileSync } from "node:fs"
import { basename, join } from "node:path"

const mobile = join(__dirname, "../../mobile")
const CRITICAL_ALERTS = "com.apple.developer.usernotifications.critical-alerts"

/** The config as a phone build would get it, after every plugin has run. */
function resolveConfig(criticalAlerts: string) {
	const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", MUSTERBELL_CRITICAL_ALERTS: criticalAlerts }
	const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"]
	const config = JSON.parse(execFileSync(process.execPath, command, { cwd: mobile, env, encoding: "utf8" }))
	const { ios, android } = config._internal.modResults
	const declared: { $: Record<string, string> }[] = android.manifest.manifest["uses-permission"]
	const permissions = (removed: boolean) =>
		declared
			.filter(({ $ }) => ($["tools:node"] === "remove") === removed)
			.map(({ $ }) => $["android:name"]?.replace("android.permission.", ""))
	const sounds: string[] = Object.fromEntries(config.plugins)["expo-notifications"].sounds
	return { ios, sounds, asked: permissions(false), removed: permissions(true) }
}

const { ios, sounds, asked, removed } = resolveConfig("")

test("every tone is bundled for notifications", () => {
	expect(sounds.map((path) => basename(path, ".wav")).sort()).toEqual([...tones].sort())
})

test.each([
	["alarm", 2],
	["lockdown", 2],
	["chime", 1],
])("%s.wav is 16-bit PCM, and lasts %d s", (tone, seconds) => {
	const wav = readFileSync(
		join(
			mobile,
			sounds.find((path) => path.endsWith(`${tone}.wav`))!,
		),
	)

	expect({
		kind: wav.toString("ascii", 8, 12),
		isPcm: wav.readUInt16LE(20) === 1,
		bits: wav.readUInt16LE(34),
		seconds: (wav.length - 44) / wav.readUInt32LE(28),
	}).toEqual({ kind: "WAVE", isPcm: true, bits: 16, seconds })
})

test("the critical-alert entitlement is there only when the build asks for it", () => {
	expect(ios.entitlements[CRITICAL_ALERTS]).toBeUndefined()
	expect(resolveConfig("true").ios.entitlements[CRITICAL_ALERTS]).toBe(true)
})

test("the app asks for no microphone, camera or location", () => {
	const askedOnIos = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"))

	expect(askedOnIos).toEqual(["NSPhotoLibraryUsageDescription"])
	expect(asked.join()).not.toMatch(/RECORD_AUDIO|MICROPHONE|CAMERA|LOCATION/)
	// The libraries' own manifests would otherwise add these at build time.
	expect(removed).toEqual(expect.arrayContaining(["RECORD_AUDIO", "CAMERA"]))
})

test("the app claims no background playback", () => {
	expect(ios.infoPlist.UIBackgroundModes).toBeUndefined()
	expect(asked.join()).not.toMatch(/FOREGROUND_SERVICE/)
})

test("Android may fire a reminder at the exact time", () => {
	expect(asked).toContain("SCHEDULE_EXACT_ALARM")
})

test("the app opens musterbell:// links", () => {
	expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("musterbell")
})
