import { once } from "node:events"
import { createServer, type ServerResponse } from "node:http"
import type { AddressInfo } from "node:net"
import { json } from "node:stream/consumers"
import type { Notice } from "@musterbell/core/model/notice"

interface RelayBody {
	devices: { platform: string | null; token: string }[]
	notice: Notice
	critical: boolean
}

type Answer = (response: ServerResponse, body: RelayBody) => unknown

export const accept: Answer = (response) => response.writeHead(204).end()

/** A district's push relay on loopback. Replace `answer` to have it refuse, dawdle or hang. */
export async function startRelay(answer = accept) {
	const requests: { path?: string; authorization?: string; body: RelayBody }[] = []
	const accepted: RelayBody[] = []

	const server = createServer(async (request, response) => {
		const body = (await json(request)) as RelayBody
		requests.push({ path: request.url, authorization: request.headers.authorization, body })
		response.on("finish", () => response.statusCode < 300 && accepted.push(body))
		relay.answer(response, body)
	})
	await once(server.listen(0, "127.0.0.1"), "listening")

	const relay = {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/push`,
		answer,
		requests,
		/** The notices for this token that the relay answered with a 2xx. */
		acceptedFor: (token: string) =>
			accepted.filter(({ devices }) => devices.some((device) => device.token === token)).map(({ notice }) => notice),
		close() {
			server.close()
			server.closeAllConnections()
		},
	}
	return relay
}
