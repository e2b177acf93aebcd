import { useState } from "react"
import { useAction } from "./useAction"

export interface Form<Draft> {
	draft: Draft
	dirty: boolean
	busy: boolean
	/** Why the last save failed. */
	error: string | null
	submit: () => void
	/** The props of a control that takes `onChange`. */
	field<Name extends keyof Draft & string>(
		name: Name,
	): { value: Draft[Name]; onChange: (value: Draft[Name]) => void; error?: string }
	/** The props of a TextField. */
	text(name: keyof Draft & string): {
		value: string
		onChangeText: (text: string) => void
		onSubmitEditing: () => void
		error?: string
	}
}

/** `save` is given the whole draft, and the fields that were changed. */
export function useForm<Draft extends object>(
	initial: Draft,
	save: (draft: Draft, changes: Partial<Draft>) => Promise<void>,
): Form<Draft> {
	const [changes, setChanges] = useState<Partial<Draft>>({})
	const draft = { ...initial, ...changes }
	const { run, busy, error, fields } = useAction(() => save(draft, changes))

	const setter = (name: string) => (value: unknown) => setChanges((earlier) => ({ ...earlier, [name]: value }))

	function submit(): void {
		if (!busy) void run()
	}

	return {
		draft,
		dirty: JSON.stringify(draft) !== JSON.stringify(initial),
		busy,
		error: Object.keys(fields).some((name) => name in draft) ? "Check what is marked, then save again." : error,
		submit,
		field: (name) => ({ value: draft[name], onChange: setter(name), error: fields[name] }),
		text: (name) => ({
			value: String(draft[name] ?? ""),
			onChangeText: setter(name),
			onSubmitEditing: submit,
			error: fields[name],
		}),
	}
}
