import type { Notice } from "@musterbell/core/model/notice"
import { relayPushSender } from "@musterbell/server/adapters/relayPushSender"
import { expect, onTestFinished, test } from "vitest"
import { startRelay } from "../harness/relay"

const notice: Notice = {
	key: "alert:1",
	kind: "alert",
	schoolId: "1",
	title: "Lockdown",
	body: "Hide.",
	tone: "lockdown",
}
const pushTo = (token: string) => ({ userId: "1", token, notice, critical: true })

async function relayThat(answer?: Parameters<typeof startRelay>[0]) {
	const relay = await startRelay(answer)
	onTestFinished(relay.close)
	return { ...relay, ...relayPushSender(relay.url) }
}

test("the relay gets each token's platform, the notice, and what a critical alert needs", async () => {
	const { send, requests } = await relayThat()
	await Promise.all(["ios:a1", "android:b:2", "local:c3", "d4"].map(pushTo).map(send))
	const devices = [
		{ platform: "ios", token: "a1" },
		{ platform: "android", token: "b:2" },
		{ platform: null, token: "d4" },
	]
	expect(requests.map(({ body }) => body)).toEqual([
		{ devices, notice, sound: "lockdown.wav", channelId: "lockdown-v1", critical: true },
	])
})

test("a large school goes in requests of 250 devices, and different words never share one", async () => {
	const { send, requests } = await relayThat()
	const silent = { ...pushTo("ios:district"), notice: { ...notice, tone: null }, critical: false }
	await Promise.all([...Array.from({ length: 600 }, (_, index) => pushTo(`ios:${index}`)), silent].map(send))
	expect(requests.map(({ body }) => body.devices.length).sort()).toEqual([1, 100, 250, 250])
})

test("a password in the relay's address is sent as basic authentication", async () => {
	const { url, requests } = await relayThat()
	await relayPushSender(`${url.replace("//", "//bell:p%40ss@")}?site=1`).send(pushTo("ios:a"))
	expect(requests).toMatchObject([{ path: "/push?site=1", authorization: `Basic ${btoa("bell:p@ss")}` }])
})

test.each(["", "OK", "null", "[]", '{"dead":"a"}'])("any 2xx is success, even with the body %j", async (body) => {
	const { send } = await relayThat((response) => response.writeHead(202).end(body))
	expect(await send(pushTo("ios:a"))).toBe("accepted")
})

test("the relay can name the tokens that are dead, and those to try again", async () => {
	const { send } = await relayThat((response) => response.end(JSON.stringify({ dead: ["b"], retry: ["c"] })))
	const outcomes = await Promise.allSettled(["ios:a", "ios:b", "ios:c"].map(pushTo).map(send))
	expect(outcomes).toMatchObject([{ value: "accepted" }, { value: "deadToken" }, { status: "rejected" }])
})

test.each([302, 401, 404, 410, 429, 503])("%i is a failure to retry, and kills no token", async (status) => {
	const { send, requests } = await relayThat((response) => response.writeHead(status, { location: "/sign-in" }).end())
	await expect(send(pushTo("ios:a"))).rejects.toThrow(`The push relay answered ${status}`)
	expect(requests).toHaveLength(1)
})

test("a relay that is down is reported with the cause", async () => {
	const { send, close } = await relayThat()
	close()
	await expect(send(pushTo("ios:a"))).rejects.toThrow("ECONNREFUSED")
})
