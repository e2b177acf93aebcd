import type { Directory } from "@musterbell/core/model/directory"
import type { StaffMember } from "@musterbell/core/model/staffMember"

/** Everything that Setup edits. */
export interface SchoolRecords extends Directory {
	staff: StaffMember[]
}

/** What each record's sheet is given. */
export interface RecordSheetProps<Item> {
	/** Left out to add a new one. */
	record?: Item
	records: SchoolRecords
	onSaved: (saved: Item) => void
	onDeleted: (deleted: Item) => void
	onClose: () => void
}

/** A record as a picker offers it. */
export interface Choice {
	value: string
	label: string
	detail?: string | null
}
