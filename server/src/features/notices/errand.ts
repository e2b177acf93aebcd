import type { LimitFunction } from "p-limit"
import type { Round } from "../../db/schema/rounds"
import type { Deps } from "../../deps"
import type { PushSender } from "../../ports/pushSender"

export interface TimedDeps extends Deps {
	pushSender: PushSender | null
	/** Runs database work a little at a time, which leaves most connections to people who are waiting for an answer. */
	inTurn: LimitFunction
}

/** One push or one e-mail. It exists only in memory, during an attempt. */
export interface Errand {
	/** The session or the user that it goes to. */
	to: string
	by: "push" | "mail"
	/** Rejects when it should be tried again. */
	send(): Promise<void>
}

/** Reads from the records what a round has to send, and to whom. */
export type ListErrands = (deps: TimedDeps, round: Round) => Promise<Errand[]>
