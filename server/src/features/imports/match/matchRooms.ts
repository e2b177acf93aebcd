import { randomUUID } from "node:crypto"
import { floorBody, roomBody } from "@musterbell/core/contract/setup"
import { nameKey, roomKey } from "@musterbell/core/rules/matchKeys"
import type { Row } from "../read/rows"
import { faultIn } from "./checks"
import { Ledger, quoted } from "./ledger"
import type { FloorRecord, RoomRecord, SchoolRecords } from "./records"

export interface MatchedRooms {
	ledger: Ledger<RoomRecord>
	addedFloors: FloorRecord[]
	/** The room that a class or a member of staff names. It is added if the school lacks it. */
	idOf(row: Row): string | undefined
	/** Asked last, since a room that any file names is not absent. */
	absent(): RoomRecord[]
}

export function matchRooms(rows: Row[], school: SchoolRecords): MatchedRooms {
	const ledger = new Ledger<RoomRecord>()
	const addedFloors: FloorRecord[] = []
	const floors = new Map(school.floors.map((floor) => [floorKey(floor.label), floor.id]))
	const stored = new Map(school.rooms.map((room) => [roomKey(room.name), room]))
	const named = new Map<string, { id: string; row: Row }>()

	function floorIdOf(label: string): string {
		const id = floors.get(floorKey(label)) ?? randomUUID()
		if (!floors.has(floorKey(label))) addedFloors.push({ id, label })
		floors.set(floorKey(label), id)
		return id
	}

	/** A room keeps the floor that it has, since its outline is on that floor's picture. */
	function enter(row: Row, name: string): string {
		const before = stored.get(roomKey(name))
		const room = before ?? { id: randomUUID(), name, floorId: null }
		ledger.enter(before, { ...room, floorId: room.floorId ?? (row.floor ? floorIdOf(row.floor) : null) })
		named.set(roomKey(name), { id: room.id, row })
		return room.id
	}

	for (const row of rows) {
		const fault = row.fault ?? faultInRoom(row) ?? faultIn("floor", floorBody.shape.label, row.floor)
		const earlier = named.get(roomKey(row.room ?? ""))?.row
		if (fault || !row.room) ledger.leaveOut(row, fault ?? "This row names no room.")
		else if (!earlier) enter(row, row.room)
		else if (floorKey(earlier.floor) !== floorKey(row.floor)) {
			ledger.leaveOut(row, `Row ${earlier.row} has a ${quoted(row.room)} too. Give each room a name of its own.`)
		}
	}

	return {
		ledger,
		addedFloors,
		idOf(row) {
			const fault = faultInRoom(row)
			if (fault) ledger.report(row, fault)
			else if (row.room) return named.get(roomKey(row.room))?.id ?? enter(row, row.room)
		},
		absent: () => (rows.length > 0 ? school.rooms.filter(({ name }) => !named.has(roomKey(name))) : []),
	}
}

function faultInRoom(row: Row): string | undefined {
	return faultIn("room", roomBody.shape.name, row.room)
}

function floorKey(label: string | undefined): string {
	return nameKey(label).replace(/^floor | floor$/, "")
}
