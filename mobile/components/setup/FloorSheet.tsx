import { floorBody } from "@musterbell/core/contract/setup"
import type { Floor } from "@musterbell/core/model/floor"
import type { ReactElement } from "react"
import { floorEffects } from "../../helpers/deleteEffects"
import { useRecordForm } from "../../hooks/useRecordForm"
import type { RecordSheetProps } from "../../types/setup"
import { TextField } from "../ui/TextField"
import { RecordSheet } from "./RecordSheet"

export function FloorSheet(props: RecordSheetProps<Floor>): ReactElement {
	const { record: floor, records } = props
	const form = useRecordForm("floors", floorBody, { label: floor?.label ?? "" }, props)

	return (
		<RecordSheet form={form} saved={floor && { name: floor.label, deleteEffects: () => floorEffects(floor, records) }}>
			<TextField label="Name" hint="Such as Ground floor, or Annex." autoFocus={!floor} {...form.text("label")} />
		</RecordSheet>
	)
}
