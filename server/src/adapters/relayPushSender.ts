import { setImmediate as nextTurn } from "node:timers/promises"
import { urlToHttpOptions } from "node:url"
import { channelFor, isLocalToken } from "@musterbell/core/model/notice"
import { z } from "zod"
import type { Push, PushSender } from "../ports/pushSender"

interface RelayDevice {
	platform: string | null
	token: string
}

const patienceMs = 10_000
/** Keeps a request under the 100 KB that many web frameworks accept by default. */
const devicesPerRequest = 250

const tokenList = z.array(z.string()).catch([])
/** Any 2xx is success, whatever its body. */
const relayAnswer = z.object({ dead: tokenList, retry: tokenList }).catch({ dead: [], retry: [] })
type RelayAnswer = z.infer<typeof relayAnswer>

/** Pushes of one notice that are handed over together travel in one request, so a slow relay is waited for once. */
export function relayPushSender(url: string): PushSender {
	const gathering = new Map<string, { devices: RelayDevice[]; answer: Promise<RelayAnswer> }>()

	function join(push: Push, device: RelayDevice): Promise<RelayAnswer> {
		const words = JSON.stringify([push.notice, push.critical])
		const request = gathering.get(words)
		if (request && request.devices.length < devicesPerRequest) {
			request.devices.push(device)
			return request.answer
		}
		const devices = [device]
		const answer = nextTurn().then(() => {
			gathering.delete(words)
			return post(new URL(url), push, devices)
		})
		gathering.set(words, { devices, answer })
		return answer
	}

	return {
		async send(push) {
			if (isLocalToken(push.token)) return "accepted"
			const device = deviceOf(push.token)
			const { dead, retry } = await join(push, device)
			if (retry.includes(device.token)) throw new Error("The push relay asked for a retry")
			return dead.includes(device.token) ? "deadToken" : "accepted"
		},
	}
}

function deviceOf(pushToken: string): RelayDevice {
	const [, platform = null, token = pushToken] = /^(ios|android):(.+)$/.exec(pushToken) ?? []
	return { platform, token }
}

async function post(url: URL, { notice, critical }: Push, devices: RelayDevice[]): Promise<RelayAnswer> {
	// fetch refuses an address that holds a password.
	const { auth, path } = urlToHttpOptions(url)
	const sound = notice.tone && `${notice.tone}.wav`
	const response = await fetch(url.origin + path, {
		method: "POST",
		headers: {
			"content-type": "application/json",
			...(auth && { authorization: `Basic ${Buffer.from(auth).toString("base64")}` }),
		},
		body: JSON.stringify({ devices, notice, sound, channelId: channelFor(notice.tone), critical }),
		// Following one to a proxy's sign-in page would pass for success.
		redirect: "manual",
		signal: AbortSignal.timeout(patienceMs),
	}).catch((error: Error) => {
		throw error.cause ?? error
	})
	const body = await response.json().catch(() => null)
	if (!response.ok) throw new Error(`The push relay answered ${response.status}`)
	return relayAnswer.parse(body)
}
