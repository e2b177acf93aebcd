import type { ReactElement } from "react"
import { useDirectory } from "../../hooks/useDirectory"
import { PickerSheet } from "../ui/PickerSheet"

type Props = { selectedId: string | undefined; onPick: (roomId: string) => void; onClose: () => void }

export function RoomPicker({ selectedId, ...sheet }: Props): ReactElement {
	const directory = useDirectory()
	const options = directory?.rooms.map((room) => ({
		value: room.id,
		label: room.name,
		detail: directory.floors.find((floor) => floor.id === room.floorId)?.label,
	}))

	return (
		<PickerSheet
			{...sheet}
			title="Where are you?"
			searchLabel="Search rooms"
			emptyText={
				directory ? "The office has not added any rooms yet." : "The rooms have not loaded yet. Check your connection."
			}
			options={options ?? []}
			selected={selectedId ? [selectedId] : []}
		/>
	)
}
