import type { Room } from "@musterbell/core/model/room"
import type { ReactElement } from "react"
import { useDirectory } from "../../hooks/useDirectory"
import { PickerSheet } from "../ui/PickerSheet"

type Props = {
	visible: boolean
	title?: string
	selectedId: string | null | undefined
	onPick: (room: Room) => void
	onClose: () => void
}

export function RoomPicker({ title = "Choose a room", selectedId, ...sheet }: Props): ReactElement {
	const { rooms = [], floors = [] } = useDirectory() ?? {}
	const options = rooms.map((room) => ({
		value: room.id,
		label: room.name,
		detail: floors.find((floor) => floor.id === room.floorId)?.label,
	}))

	function handlePick(roomId: string): void {
		const room = rooms.find(({ id }) => id === roomId)
		if (room) sheet.onPick(room)
	}

	return (
		<PickerSheet
			{...sheet}
			title={title}
			searchLabel="Search rooms"
			emptyText="The office has not added any rooms yet."
			options={options}
			selected={selectedId ? [selectedId] : []}
			onPick={handlePick}
		/>
	)
}
