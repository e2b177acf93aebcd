import type { Alert } from "../model/alert"
import type { AttendanceEntry } from "../model/attendance"
import type { Delivery } from "../model/delivery"
import type { HelpRequest } from "../model/helpRequest"
import type { Reply } from "../model/reply"
import type { Room } from "../model/room"
import { statesByPlace, type RoomState } from "../rules/roomState"
import { standingMarks } from "../rules/studentStatus"
import { openRequests } from "./urgentFirst"
import type { LiveState } from "./liveState"

export interface Person {
	id: string
	name: string
	reply?: Reply
	delivery?: Delivery
}

/** A room as the office sees it now. Someone who has no room is a place of their own, so that nobody is left out. */
export interface Place extends Omit<Room, "schoolId"> {
	isRoom: boolean
	state: RoomState
	/** The alert was sent or joined from here. */
	pinned: boolean
	people: Person[]
	requests: HelpRequest[]
	students: AttendanceEntry[]
}

interface Whereabouts {
	userId: string
	userName: string
	roomId: string | null
	roomName?: string | null
}

function senders(alert: Alert): Whereabouts[] {
	const { senderId, senderName, originRoomId, originRoomName } = alert
	return [{ userId: senderId, userName: senderName, roomId: originRoomId, roomName: originRoomName }, ...alert.joins]
}

const byConcern: RoomState[] = ["medical", "admin", "missing", "noReply", "secured"]

/** Silence is worse than "secured" where there is someone to reply, and means nothing where there is not. */
function rankOf({ state, people }: Place): number {
	return state === "noReply" && people.length === 0 ? byConcern.length : byConcern.indexOf(state)
}

/** Every room, and everyone outside one: the worst first, and otherwise in the order of `rooms`. */
export function placesOf(live: LiveState, rooms: Room[]): Place[] {
	const states = statesByPlace(live)
	const places = new Map<string, Place>()

	function add({ id, name, floorId, polygon }: Omit<Room, "schoolId">, isRoom: boolean): Place {
		const state = states.get(id) ?? "noReply"
		const place = { id, name, floorId, polygon, isRoom, state, pinned: false, people: [], requests: [], students: [] }
		places.set(id, place)
		return place
	}

	// A room that was removed, or added a moment ago, is not in `rooms`, but whoever is in it still counts.
	function placeOf({ userId, userName, roomId, roomName }: Whereabouts): Place {
		const id = roomId ?? userId
		return places.get(id) ?? add({ id, name: roomName ?? userName, floorId: null, polygon: [] }, !!roomName)
	}

	for (const room of rooms) add(room, true)
	for (const request of openRequests(live.helpRequests)) placeOf(request).requests.push(request)
	for (const entry of live.attendance) {
		for (const { markedBy, markedByName, roomId, roomName } of standingMarks(entry)) {
			const { students } = placeOf({ userId: markedBy, userName: markedByName, roomId, roomName })
			if (students.at(-1) !== entry) students.push(entry)
		}
	}

	const silent = new Map(live.deliveries.map((delivery) => [delivery.userId, delivery]))
	for (const reply of live.replies) {
		placeOf(reply).people.push({ id: reply.userId, name: reply.userName, reply, delivery: silent.get(reply.userId) })
		silent.delete(reply.userId)
	}
	for (const [id, delivery] of silent) placeOf(delivery).people.push({ id, name: delivery.userName, delivery })

	for (const sender of live.alert ? senders(live.alert) : []) {
		// A district administrator sends from no room, and is not in the building.
		if (sender.roomId || places.has(sender.userId)) placeOf(sender).pinned = true
	}
	return [...places.values()].sort((a, b) => rankOf(a) - rankOf(b))
}

export function floorState(worstFirst: Place[], floorId: string): RoomState {
	return worstFirst.find((place) => place.floorId === floorId)?.state ?? "noReply"
}

export function isDrawn({ floorId, polygon }: Pick<Room, "floorId" | "polygon">): boolean {
	return floorId !== null && polygon.length > 0
}

export function needsHelp({ state }: Place): boolean {
	return state !== "secured" && state !== "noReply"
}
