import type { Room } from "@musterbell/core/model/room"
import { roomKey } from "@musterbell/core/rules/matchKeys"
import { useState } from "react"
import { search } from "../helpers/search"
import { newId } from "../lib/newId"
import type { RoomEdits } from "./useRoomEdits"
import type { Sketch } from "./useSketch"

export type Naming = { sketch: Sketch; edits: RoomEdits; undrawn: Room[]; suggestion: string }

interface RoomName {
	name: string
	dirty: boolean
	/** The undrawn rooms that match what was typed. */
	offered: readonly Room[]
	/** The undrawn room of this name, which gets the outline. */
	chosen: Room | undefined
	type: (text: string) => void
	choose: (name: string) => void
	save: () => Promise<void>
}

export function useRoomName({ sketch, edits, undrawn, suggestion }: Naming): RoomName {
	const { selected, draft } = sketch
	// Fixed on opening, so that saving again after a lost answer reaches the same room and makes no second one.
	const [atFirst] = useState(() => ({ name: selected?.name ?? suggestion, undrawn, draftId: newId() }))
	const [name, setName] = useState(atFirst.name)
	const [typed, setTyped] = useState("")
	const chosen = atFirst.undrawn.find((room) => roomKey(room.name) === roomKey(name.trim()))

	async function save(): Promise<void> {
		if (edits.busy) return
		const saving = selected
			? edits.save(selected, { name })
			: edits.save(chosen, { name: chosen?.name ?? name, polygon: draft, draftId: atFirst.draftId })
		if (await saving) sketch.select(selected)
	}

	return {
		name,
		dirty: name !== atFirst.name,
		offered: selected ? [] : search(atFirst.undrawn, typed, (room) => room.name),
		chosen,
		type(text) {
			setName(text)
			setTyped(text)
		},
		choose: setName,
		save,
	}
}
