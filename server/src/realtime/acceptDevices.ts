import { acknowledgement, type LiveEvent } from "@musterbell/core/contract/events"
import type { Deps } from "../deps"
import { authenticate, bearerToken } from "../features/auth/authenticate"
import { refusalFor } from "../http/answerFailure"
import { roleRoom, type SocketServer, userRoom } from "./socketServer"

export function acceptDevices(io: SocketServer, deps: Deps): void {
	io.use(async (socket, next) => {
		try {
			const { headers, auth } = socket.handshake
			const { id, sessionId, role, schoolIds } = await authenticate(deps, bearerToken(headers) ?? auth.token)
			socket.data = { id, sessionId, role, schoolIds }
			next()
		} catch (error) {
			const { message, status, code } = refusalFor(error)
			next(Object.assign(new Error(message), { data: { status, code } }))
		}
	})

	io.on("connection", (socket) => {
		const { id: userId, role, schoolIds } = socket.data
		void socket.join([userRoom(userId), ...schoolIds.map((schoolId) => roleRoom(schoolId, role))])

		for (const schoolId of schoolIds) {
			const latest = deps.live.latest(schoolId)
			if (latest?.alert.status !== "active") continue
			socket.emit("alert:current", { name: "alert:current", schoolId, ...latest } satisfies LiveEvent)
		}

		// A district administrator is on no school's roll.
		const [schoolId] = schoolIds
		if (role === "districtAdmin" || !schoolId) return
		socket.on("delivery:ack", (payload: unknown) => {
			const receipt = acknowledgement.safeParse(payload).data
			if (receipt) deps.receipts.acknowledged(userId, { id: receipt.alertId, schoolId }, receipt.opened)
		})
	})
}
