import { randomUUID } from "node:crypto"
import type { SendAlertBody, SendAnswer } from "@musterbell/core/contract/alerts"
import type { LiveState } from "@musterbell/core/live/liveState"
import type { Alert, AlertType } from "@musterbell/core/model/alert"
import type { AttendanceStatus } from "@musterbell/core/model/attendance"
import type { Reply, ReplyKind } from "@musterbell/core/model/reply"
import type { User } from "@musterbell/core/model/user"
import { apiClient, ok } from "./client"
import { connectDevice } from "./device"

export interface Account extends Omit<User, "pushToken"> {
	password: string
	token: string
}

export type Person = ReturnType<typeof person>

type WithId = { id: string }

/** Someone signed in, acting on one school through the server at `url`. */
export function person(url: string, account: Account, schoolId: string) {
	const api = apiClient(url, account.token)
	const trySend = (type: AlertType, body: Partial<SendAlertBody> = {}) =>
		api.post(`/schools/${schoolId}/alerts`, { id: randomUUID(), type, ...body })

	return {
		...account,
		...api,
		connect: () => connectDevice(url, account.token),
		live: () => ok<LiveState>(api.get(`/schools/${schoolId}/live`)),
		trySend,
		send: async (type: AlertType, body?: Partial<SendAlertBody>) => (await ok<SendAnswer>(trySend(type, body))).alert,
		end: (alert: WithId, body = {}) => ok<Alert>(api.post(`/alerts/${alert.id}/end`, body)),
		reply: (alert: WithId, kind: ReplyKind, body = {}) =>
			ok<Reply>(api.post(`/alerts/${alert.id}/reply`, { id: randomUUID(), kind, selected: true, ...body })),
		mark(
			alert: WithId,
			students: WithId[],
			status: AttendanceStatus,
			{ classId, ...mark }: { classId?: string; location?: string; resolves?: string[] } = {},
		) {
			const marks = students.map((student) => ({ id: randomUUID(), studentId: student.id, status, ...mark }))
			return ok(api.post(`/alerts/${alert.id}/attendance`, { classId, marks }))
		},
	}
}
