import { groupBy } from "../lib/groupBy"
import type { Incident } from "../model/incident"
import type { RollEntry, SilentRoom, StaffFigures, TimelineEntry } from "../model/report"
import { msBetween } from "./duration"

type Span = Pick<Incident, "startedAt" | "endedAt">

export function wasReached(person: RollEntry, { endedAt }: Span): person is RollEntry & { reachedAt: string } {
	return person.reachedAt !== null && person.reachedAt <= endedAt
}

export function staffFigures(roll: RollEntry[], span: Span): StaffFigures {
	const timesMs = roll
		.filter((person) => wasReached(person, span))
		.map(({ reachedAt }) => msBetween(span.startedAt, reachedAt))
		.sort((a, b) => a - b)
	const timeToReach = (tenths: number): number | null => timesMs[Math.ceil((roll.length * tenths) / 10) - 1] ?? null

	return {
		total: roll.length,
		reached: timesMs.length,
		halfMs: timeToReach(5),
		nineInTenMs: timeToReach(9),
		allMs: timeToReach(10),
		timesMs,
	}
}

/** Rooms that had staff in them and sent neither a reply nor attendance. One who answered from elsewhere had left. */
export function silentRooms(roll: RollEntry[], timeline: TimelineEntry[]): SilentRoom[] {
	const answers = timeline.filter(({ event }) => event.kind === "replied" || event.kind === "attendanceSent")
	const inTime = answers.filter(({ late }) => !late)
	const heardFrom = new Set(inTime.flatMap(({ actorId, roomId }) => [actorId, roomId]))
	const lastSeen = new Map(timeline.filter(({ late }) => !late).map((entry) => [entry.actorId, entry]))
	const answersByRoom = groupBy(answers, ({ roomId }) => roomId)

	const rooms = new Map<string, SilentRoom>()
	for (const person of roll) {
		const { roomId, roomName } = lastSeen.get(person.userId) ?? person
		if (!roomId || !roomName || heardFrom.has(roomId) || heardFrom.has(person.userId)) continue
		const lateReplyAt = answersByRoom.get(roomId)?.[0]?.at ?? null
		const room = rooms.get(roomId) ?? { roomId, roomName, staffNames: [], lateReplyAt }
		room.staffNames.push(person.userName)
		rooms.set(roomId, room)
	}
	return [...rooms.values()]
}
