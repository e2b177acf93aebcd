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
	const [submitted, setSubmitted] = useState(initial)
	const draft = { ...initial, ...changes }
	const { run, busy, error, fields } = useAction(() => save(draft, changes))

	const setter = (name: string) => (value: unknown) => setChanges((earlier) => ({ ...earlier, [name]: value }))

	function submit(): void {
		if (busy) return
		setSubmitted(draft)
		void run()
	}

	/** A field's complaint goes as soon as the field is changed. */
	function errorOf(name: keyof Draft & string): string | undefined {
		return draft[name] === submitted[name] ? fields[name] : undefined
	}

	const marked = Object.keys(fields).filter((name): name is keyof Draft & string => name in draft)
	const pointer = marked.some(errorOf) ? "Check what is marked, then save again." : null

	return {
		draft,
		dirty: JSON.stringify(draft) !== JSON.stringify(initial),
		busy,
		error: marked.length > 0 ? pointer : error,
		submit,
		field: (name) => ({ value: draft[name], onChange: setter(name), error: errorOf(name) }),
		text: (name) => ({
			value: String(draft[name] ?? ""),
			onChangeText: setter(name),
			onSubmitEditing: submit,
			error: errorOf(name),
		}),
	}
}
