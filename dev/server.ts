import type { Socket } from "node:net"
import { createServer } from "@musterbell/server/createServer"
import { openDatabase } from "@musterbell/server/db/database"
import { createLog } from "@musterbell/server/log"
import { systemClock } from "@musterbell/server/ports/clock"
import { createProxyMiddleware } from "http-proxy-middleware"
import type { Addresses } from "./addresses"
import { socketPushSender } from "./standIns/socketPushSender"
import { terminalMailer } from "./standIns/terminalMailer"

// The server as `npm run dev` starts it. What is not the API goes on to Expo, so there is one address, as in production.

const { host, port, publicUrl, expoPort }: Addresses = JSON.parse(String(process.env.DEV_ADDRESSES))
const log = createLog("warn")
const pushSender = socketPushSender()
const expo = createProxyMiddleware({
	target: `http://localhost:${expoPort}`,
	pathFilter: (path) => !path.startsWith("/socket.io"),
})

const server = await createServer({
	database: openDatabase(String(process.env.DATABASE_URL), log),
	mailer: terminalMailer,
	pushSender,
	clock: systemClock,
	log,
	importProgram: new URL("../server/src/features/imports/importWorker.ts", import.meta.url),
	serveConsole(request, response, next) {
		// Fast Refresh evaluates code, and a browser complains of the opener policy on plain http.
		response.removeHeader("Content-Security-Policy")
		response.removeHeader("Cross-Origin-Opener-Policy")
		return expo(request, response, next)
	},
	settings: { host, port, publicUrl },
})
pushSender.attach(server.io)
server.http.on("upgrade", (request, socket, head) => expo.upgrade(request, socket as Socket, head))
