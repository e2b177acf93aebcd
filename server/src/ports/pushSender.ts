import type { Notice } from "@musterbell/core/model/notice"

export interface Push {
	userId: string
	token: string
	notice: Notice
	/** It should sound through the ringer switch and Do Not Disturb. */
	critical: boolean
}

export type PushOutcome = "accepted" | "deadToken"

export interface PushSender {
	/** Rejects when the push should be tried again. */
	send(push: Push): Promise<PushOutcome>
}
