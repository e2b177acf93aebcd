import type { Floor } from "@musterbell/core/model/floor"
import type { Room } from "@musterbell/core/model/room"
import { useState } from "react"
import type { Api } from "../services/api"
import { deleteRecord } from "../services/deleteRecord"
import { useAction } from "./useAction"
import { useSetupChange } from "./useSetupChange"

type Change = Partial<Pick<Room, "name" | "polygon">> & { draftId?: string }
type Step = { before: Room | undefined; after: Room }

export interface RoomEdits {
	/** Changes a room on this floor, or makes one. Answers whether it was saved. */
	save(room: Room | undefined, change: Change): Promise<boolean>
	undo(): void
	canUndo: boolean
	/** The rooms drawn so far, in order. */
	justDrawn: Room[]
	busy: boolean
	error: string | null
	nameError: string | undefined
	forgetError(): void
}

/** Each step is saved as it is made, and undone by saving what was there before. */
export function useRoomEdits(floor: Floor): RoomEdits {
	const saving = useAction(useSetupChange())
	const [steps, setSteps] = useState<Step[]>([])
	const last = steps.at(-1)

	async function step(api: Api, rooms: string, before: Room | undefined, change: Change): Promise<void> {
		const body = { ...change, floorId: floor.id }
		const after = await (before ? api.patch<Room>(`${rooms}/${before.id}`, body) : api.post<Room>(rooms, body))
		setSteps([...steps, { before, after }])
	}

	async function stepBack(api: Api, rooms: string, { before, after }: Step): Promise<void> {
		const room = `${rooms}/${after.id}`
		if (before) await api.patch(room, { name: before.name, floorId: before.floorId, polygon: before.polygon })
		else await deleteRecord(api, room)
		setSteps(steps.slice(0, -1))
	}

	return {
		save: (room, change) => saving.run((api, school) => step(api, `${school}/rooms`, room, change)),
		undo: () => last && void saving.run((api, school) => stepBack(api, `${school}/rooms`, last)),
		canUndo: !!last,
		justDrawn: steps.filter(({ before }) => !before?.polygon.length).map(({ after }) => after),
		busy: saving.busy,
		error: saving.error,
		nameError: saving.fields.name,
		forgetError: saving.reset,
	}
}
