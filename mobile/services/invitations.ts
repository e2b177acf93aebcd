import { type InvitationsAnswer, mostInvitations } from "@musterbell/core/contract/setup"
import type { Api } from "./api"

/**
 * One call mails only as many as fit in the app's timeout, so this asks until nobody is waiting. It stops early when
 * a call sends nothing, as the mail server is then likely down. Earlier failures go last, and so hold nobody up.
 */
export async function sendInvitations(
	api: Api,
	path: string,
	soFar: InvitationsAnswer,
	onProgress: (progress: InvitationsAnswer) => void,
): Promise<void> {
	let progress: InvitationsAnswer = { sent: soFar.sent, failed: [], waiting: [...soFar.waiting, ...soFar.failed] }
	while (progress.waiting.length > 0) {
		const answer = await api.post<InvitationsAnswer>(path, { userIds: progress.waiting.slice(0, mostInvitations) })
		progress = {
			sent: [...progress.sent, ...answer.sent],
			failed: [...progress.failed, ...answer.failed],
			waiting: [...answer.waiting, ...progress.waiting.slice(mostInvitations)],
		}
		onProgress(progress)
		if (answer.sent.length === 0 && answer.failed.length > 0) return
	}
}
