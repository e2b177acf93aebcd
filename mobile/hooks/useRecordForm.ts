import { useState } from "react"
import type { z } from "zod"
import type { RecordNoun } from "../helpers/recordNouns"
import { newId } from "../lib/newId"
import { deleteRecord } from "../services/deleteRecord"
import type { RecordSheetProps } from "../types/setup"
import { type Form, useForm } from "./useForm"
import { useSetupChange } from "./useSetupChange"

export interface RecordForm<Draft> extends Form<Draft> {
	noun: RecordNoun
	remove: () => Promise<void>
	close: () => void
}

/** An edit sends only what was changed, so that two administrators do not undo each other's work. */
export function useRecordForm<Item extends { id: string }, Draft extends object>(
	noun: RecordNoun,
	schema: z.ZodType,
	initial: Draft,
	{ record, onSaved, onDeleted, onClose }: RecordSheetProps<Item>,
): RecordForm<Draft> {
	const change = useSetupChange()
	// Saving again with the same id, after an answer was lost, adds no twin.
	const [draftId, setDraftId] = useState(newId)
	const path = record ? `/${noun}/${record.id}` : `/${noun}`

	const form = useForm(initial, async (draft, changes) => {
		schema.parse(draft)
		const saved = await change((api, school) =>
			record ? api.patch<Item>(school + path, changes) : api.post<Item>(school + path, { ...draft, draftId }),
		)
		setDraftId(newId())
		onSaved(saved)
	})

	async function remove(): Promise<void> {
		await change((api, school) => deleteRecord(api, school + path))
		if (record) onDeleted(record)
	}

	return { ...form, noun, remove, close: onClose }
}
