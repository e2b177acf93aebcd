import { fileURLToPath } from "node:url"
import type { SignedIn } from "@musterbell/core/contract/auth"
import type { Browser, BrowserContext, BrowserContextOptions, Page } from "@playwright/test"
import { apiClient, ok } from "../../harness/client"
import { until } from "../../harness/until"

export const screens = {
	small: { width: 320, height: 568 },
	phone: { width: 390, height: 844 },
	tablet: { width: 820, height: 1180 },
	desk: { width: 1366, height: 820 },
}

export type Login = { email: string; password: string }
export type AppOptions = BrowserContextOptions & { at?: keyof typeof screens }
export type App = Awaited<ReturnType<typeof openApp>>

/** What the app keeps after a sign-in, so that a test need not type one. */
async function signedInStorage(url: string, { email, password }: Login) {
	const { token, user } = await ok<SignedIn>(apiClient(url).post("/auth/login", { email, password }))
	const localStorage = [
		{ name: "musterbell.session", value: token },
		{ name: "musterbell.user", value: JSON.stringify(user) },
	]
	return { cookies: [], origins: [{ origin: url, localStorage }] }
}

/** The page reports to us, since asking it anything would count as a tap and so allow sound. */
async function watchDevice(context: BrowserContext) {
	const seen = {
		/** "alarm", "lockdown" or "chime", once the browser has really started it. */
		played: [] as string[],
		spoken: [] as string[],
		notified: [] as { title: string; body: string; tag: string }[],
		/** The text of each page. */
		printed: [] as string[],
	}
	await context.exposeFunction("tellTest", (kind: keyof typeof seen, value: never) => void seen[kind].push(value))
	await context.addInitScript({ path: fileURLToPath(new URL("watchDevice.js", import.meta.url)) })
	return seen
}

function watchConsole(page: Page) {
	const logged: string[] = []
	const expected: RegExp[] = []
	page.on("pageerror", (error) => logged.push(error.stack ?? error.message))
	page.on("console", (message) => {
		if (["error", "warning"].includes(message.type())) logged.push(`${message.text()} (${message.location().url})`)
	})
	return {
		/** Chromium itself logs every refused call: `expectLog(/status of 404/)`. */
		expectLog: (pattern: RegExp) => void expected.push(pattern),
		unexpectedLogs: () => logged.filter((line) => !expected.some((pattern) => pattern.test(line))),
	}
}

/** Socket.IO's packet 40 is the server's yes to the handshake. */
function socketAccepted(page: Page) {
	let accepted = false
	page.on("websocket", (socket) => socket.on("framereceived", ({ payload }) => (accepted ||= payload.includes("40{"))))
	return until("the app to connect", () => accepted, 60_000)
}

/** The app in a browser of its own, under a new session of this person's. With nobody, it shows Sign-in. */
export async function openApp(browser: Browser, url: string, person: Login | null, options: AppOptions = {}) {
	const { at = "phone", ...contextOptions } = options
	const context = await browser.newContext({
		baseURL: url,
		viewport: screens[at],
		permissions: ["notifications"],
		// Not the school's, so that a time in the wrong zone shows.
		timezoneId: "Europe/Lisbon",
		storageState: person ? await signedInStorage(url, person) : undefined,
		...contextOptions,
	})
	const device = await watchDevice(context)
	const page = await context.newPage()
	const logs = watchConsole(page)

	await Promise.all([page.goto(url), person && socketAccepted(page)])
	await (person ? page.getByRole("tab", { name: "Alert" }) : page.getByLabel("School e-mail")).waitFor()

	async function setOffline(offline: boolean) {
		logs.expectLog(/ERR_INTERNET_DISCONNECTED|WebSocket/)
		await context.setOffline(offline)
	}

	return { page, context, ...device, ...logs, setOffline }
}
