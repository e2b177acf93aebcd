import type { InvitationsAnswer } from "@musterbell/core/contract/setup"
import { useState } from "react"
import { sendInvitations } from "../services/invitations"
import { useAction } from "./useAction"
import { useSetupChange } from "./useSetupChange"

interface Invitations extends InvitationsAnswer {
	busy: boolean
	error: string | null
	/** Invites whoever has not been sent one yet. */
	send: () => void
}

export function useInvitations(userIds: string[]): Invitations {
	const change = useSetupChange()
	const [invited, setInvited] = useState<InvitationsAnswer>({ sent: [], failed: [], waiting: userIds })
	const { run, busy, error } = useAction(() =>
		change((api, school) => sendInvitations(api, `${school}/invitations`, invited, setInvited)),
	)
	return { ...invited, busy, error, send: () => void run() }
}
