import { chromium } from "@playwright/test"
import which from "which"

const usualNames = ["chromium", "chromium-browser", "google-chrome"]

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
			"--no-first-run",
			"--disable-background-networking",
			"--disable-component-update",
			"--disable-sync",
		],
	}
}

export const launchChromium = () => chromium.launch(chromiumOptions())
