import type { LiveState } from "../live/liveState"
import type { Reply, ReplyKind } from "../model/reply"
import { missingMarks } from "./studentStatus"

/** Worst first: red, orange, purple, green, grey. */
export const roomStates = ["medical", "admin", "missing", "secured", "noReply"] as const
export type RoomState = (typeof roomStates)[number]

function worstOf(states: (RoomState | undefined)[]): RoomState {
	return roomStates.find((state) => states.includes(state)) ?? "noReply"
}

export function stateOfReply(reply: Pick<Reply, "kinds" | "assistanceType">): RoomState {
	const states: Record<ReplyKind, RoomState> = {
		injured: "medical",
		needAssistance: reply.assistanceType ?? "admin",
		studentsMissing: "missing",
		roomSecured: "secured",
		accountedFor: "secured",
	}
	return worstOf(reply.kinds.map((kind) => states[kind]))
}

/** The state of each room that has been heard from, by its id. A person with no room is under their own id. */
export function statesByPlace(
	live: Pick<LiveState, "replies" | "helpRequests" | "attendance">,
): Map<string, RoomState> {
	const states = new Map<string, RoomState>()
	const raise = (place: string, state: RoomState): void => {
		states.set(place, worstOf([state, states.get(place)]))
	}

	for (const reply of live.replies) raise(reply.roomId ?? reply.userId, stateOfReply(reply))
	for (const request of live.helpRequests) {
		if (request.status === "open")
			raise(request.roomId ?? request.userId, request.kind === "admin" ? "admin" : "medical")
	}
	for (const mark of live.attendance.flatMap(missingMarks)) raise(mark.roomId ?? mark.markedBy, "missing")
	return states
}
