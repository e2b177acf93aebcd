import type { Floor } from "@musterbell/core/model/floor"
import type { Room } from "@musterbell/core/model/room"
import { useState } from "react"
import { useStores } from "../contexts/StoresContext"
import { useAction } from "./useAction"

type Change = Partial<Pick<Room, "name" | "polygon">>
type Step = { before: Room | undefined; after: Room }

export interface RoomEdits {
	/** Changes a room on this floor, or makes one. Answers whether it was saved. */
	save(room: Room | undefined, change: Change): Promise<boolean>
	undo(): void
	canUndo: boolean
	/** The names of the rooms drawn so far, in order. */
	justDrawn: string[]
	busy: boolean
	error: string | null
	nameError: string | undefined
	forgetError(): void
}

/** Each step is saved as it is made, and undone by saving what was there before. */
export function useRoomEdits(floor: Floor): RoomEdits {
	const { api, directory } = useStores()
	const [steps, setSteps] = useState<Step[]>([])
	const rooms = `/schools/${floor.schoolId}/rooms`

	const saving = useAction(async (write: () => Promise<Step[]>) => {
		setSteps(await write())
		await directory.refresh(floor.schoolId)
	})

	async function step(before: Room | undefined, change: Change): Promise<Step[]> {
		const body = { ...change, floorId: floor.id }
		const after = await (before ? api.patch<Room>(`${rooms}/${before.id}`, body) : api.post<Room>(rooms, body))
		return [...steps, { before, after }]
	}

	async function stepBack({ before, after }: Step): Promise<Step[]> {
		const room = `${rooms}/${after.id}`
		if (before) await api.patch(room, { name: before.name, floorId: before.floorId, polygon: before.polygon })
		else await api.delete(room)
		return steps.slice(0, -1)
	}

	const last = steps.at(-1)
	return {
		save: (room, change) => saving.run(() => step(room, change)),
		undo: () => last && void saving.run(() => stepBack(last)),
		canUndo: !!last,
		justDrawn: steps.filter(({ before }) => !before?.polygon.length).map(({ after }) => after.name),
		busy: saving.busy,
		error: saving.error,
		nameError: saving.fields.name,
		forgetError: saving.reset,
	}
}
