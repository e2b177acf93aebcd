import { chromium } from "@playwright/test"
import which from "which"

const usualNames = ["chromium", "chromium-browser", "google-chrome"]

const disabledFeatures = [
	// Each new window would spend a second drawing an address bar that nobody sees.
	"WebUIOmniboxPopup",
	"WebUIOmniboxAimPopup",
	// Playwright turns these off too, but its list gives way to this one.
	"AvoidUnnecessaryBeforeUnloadCheckSync",
	"DestroyProfileOnBrowserClose",
	"MediaRouter",
	"PaintHolding",
]

/** Throws with what to install or set, if there is no browser. */
export function findChromium() {
	const names = process.env.CHROMIUM ? [process.env.CHROMIUM] : usualNames
	const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
	if (path) return path
	throw new Error(
		`Could not find Chromium. Tried: ${names.join(", ")}.\nInstall it, or set CHROMIUM to the path of Chromium or Chrome.`,
	)
}

export function chromiumOptions() {
	return {
		executablePath: findChromium(),
		args: [
			"--disable-gpu",
			"--disable-quic",
			`--disable-features=${disabledFeatures.join()}`,
			"--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
		],
	}
}

export const launchChromium = () => chromium.launch(chromiumOptions())
