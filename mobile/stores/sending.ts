import type { SendAlertBody, SendAnswer } from "@musterbell/core/contract/alerts"
import type { Alert } from "@musterbell/core/model/alert"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { SendDraft } from "../helpers/sendDraft"
import { ApiError } from "../services/apiError"
import type { Connected } from "./base"
import { createListeners, type Listen } from "./listeners"
import type { Live } from "./live"

export interface Attempt {
	schoolId: string
	body: SendAlertBody
	/** Unset while the send is on its way. */
	error?: ApiError
	/** After a 409, the alert that stood in its way. */
	inForce?: Alert | null
}

export interface SendingState {
	/** A finger is on a hold-to-send button. */
	holding: boolean
	attempt: Attempt | null
	/** A district administrator's answers, kept for the next school. */
	kept: { draft: SendDraft; schoolName: string } | null
}

export interface Sending extends StoreApi<SendingState> {
	/** Fires once the server has stored the send. */
	onSent: Listen<Omit<SendAnswer, "seq">>
	hold(holding: boolean): void
	send(schoolId: string, send: Omit<SendAlertBody, "id">): Promise<void>
	retry(): Promise<void>
	giveUp(): void
	keep(kept: SendingState["kept"]): void
}

/** A failed send is never queued: an alarm that goes off by itself an hour later is a false one. */
export function startSending({ api, newId }: Connected, live: Live): Sending {
	const store = createStore<SendingState>(() => ({ holding: false, attempt: null, kept: null }))
	const sent = createListeners<Omit<SendAnswer, "seq">>()
	const isAwaited = (sendId: string): boolean => store.getState().attempt?.body.id === sendId

	function succeed(sendId: string, answer: Omit<SendAnswer, "seq">): void {
		if (!isAwaited(sendId)) return
		store.setState({ attempt: null })
		sent.tell(answer)
	}

	async function post({ schoolId, body }: Attempt): Promise<void> {
		store.setState({ attempt: { schoolId, body } })
		try {
			const { seq, ...answer } = await api.post<SendAnswer>(`/schools/${schoolId}/alerts`, body)
			if (answer.alert.status === "active") live.apply({ name: "alert:updated", schoolId, seq, alert: answer.alert })
			succeed(body.id, answer)
			// The answer holds only the alert, and a Code or a second pin changes more than that.
			void live.refresh(schoolId)
		} catch (error) {
			if (!(error instanceof ApiError)) throw error
			const crossed = error.status === 409 && (await live.refresh(schoolId))
			const inForce = crossed ? live.getState().schools[schoolId]?.alert : undefined
			if (isAwaited(body.id)) store.setState({ attempt: { schoolId, body, error, inForce } })
		}
	}

	// The alert itself is proof enough when the answer is lost on its way back.
	live.onEvent((event) => {
		if ("alert" in event) succeed(event.alert.id, { outcome: "started", alert: event.alert })
	})

	return {
		...store,
		onSent: sent.listen,
		hold: (holding) => store.setState({ holding }),
		send: (schoolId, send) => post({ schoolId, body: { ...send, id: newId() } }),
		async retry() {
			const { attempt } = store.getState()
			if (attempt) await post(attempt)
		},
		giveUp: () => store.setState({ attempt: null }),
		keep: (kept) => store.setState({ kept }),
	}
}

export function isOnItsWay({ attempt }: Pick<SendingState, "attempt">): boolean {
	return !!attempt && !attempt.error
}

/** Whether this alert must wait, instead of taking the person away from their own send. */
export function sendComesFirst({ holding, attempt }: SendingState, alertId: string | undefined): boolean {
	if (holding) return true
	if (!attempt) return false
	return attempt.inForce === undefined || attempt.inForce?.id === alertId
}
