import type { Notice } from "@musterbell/core/model/notice"

export interface Push {
	userId: string
	token: string
	notice: Notice
}

export interface PushSender {
	/** Rejects when the push should be tried again. */
	send(push: Push): Promise<"accepted" | "deadToken">
}
