import { roomBody } from "@musterbell/core/contract/setup"
import type { Room } from "@musterbell/core/model/room"
import { isDrawn } from "@musterbell/core/live/places"
import type { ReactElement } from "react"
import { floorChoices } from "../../helpers/choices"
import { roomEffects } from "../../helpers/deleteEffects"
import { useRecordForm } from "../../hooks/useRecordForm"
import type { RecordSheetProps } from "../../types/setup"
import { TextField } from "../ui/TextField"
import { PickField } from "./PickField"
import { RecordSheet } from "./RecordSheet"

const blank: Pick<Room, "name" | "floorId"> = { name: "", floorId: null }

export function RoomSheet(props: RecordSheetProps<Room>): ReactElement {
	const { record: room, records } = props
	const form = useRecordForm("rooms", roomBody, room ?? blank, props)
	const losesOutline = room && isDrawn(room) && form.draft.floorId !== room.floorId

	return (
		<RecordSheet form={form} saved={room && { name: room.name, deleteEffects: () => roomEffects(room, records) }}>
			<TextField
				label="Name"
				hint="As it should be spoken in an alert: Room 104, or Library."
				autoCapitalize="words"
				autoFocus={!room}
				{...form.text("name")}
			/>
			<PickField
				label="Floor"
				none="No floor"
				choices={floorChoices(records)}
				hint={losesOutline ? "The room will have to be drawn again." : undefined}
				{...form.field("floorId")}
			/>
		</RecordSheet>
	)
}
