import { useState } from "react"
import { Keyboard } from "react-native"
import { useAction } from "./useAction"
import { useSqueezed } from "./useSpace"

export interface Form<Draft> {
	draft: Draft
	dirty: boolean
	busy: boolean
	/** Why the last save failed. It goes when typing starts again, since it and the keyboard would hide the field. */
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
		onFocus: () => void
		onSubmitEditing: () => void
		blurOnSubmit: false
		error?: string
	}
}

/** `save` is given the whole draft, and the fields that were changed. */
export function useForm<Draft extends object>(
	initial: Draft,
	save: (draft: Draft, changes: Partial<Draft>) => Promise<void>,
): Form<Draft> {
	const squeezed = useSqueezed()
	const [changes, setChanges] = useState<Partial<Draft>>({})
	const [submitted, setSubmitted] = useState(initial)
	const [errorSeen, setErrorSeen] = useState(false)
	const draft = { ...initial, ...changes }
	const { run, busy, error, fields } = useAction(() => save(draft, changes))

	const setter = (name: string) => (value: unknown) => setChanges((earlier) => ({ ...earlier, [name]: value }))

	function submit(): void {
		if (busy) return
		if (squeezed) Keyboard.dismiss()
		setErrorSeen(false)
		setSubmitted(draft)
		void run()
	}

	/** A field's complaint goes as soon as the field is changed. */
	function errorOf(name: keyof Draft & string): string | undefined {
		return draft[name] === submitted[name] ? fields[name] : undefined
	}

	const marked = Object.keys(fields).filter((name): name is keyof Draft & string => name in draft)
	const pointer = marked.some(errorOf) ? "Check what is marked, then save again." : null
	const failure = marked.length > 0 ? pointer : error

	return {
		draft,
		dirty: JSON.stringify(draft) !== JSON.stringify(initial),
		busy,
		error: errorSeen ? null : failure,
		submit,
		field: (name) => ({ value: draft[name], onChange: setter(name), error: errorOf(name) }),
		text: (name) => ({
			value: String(draft[name] ?? ""),
			onChangeText: setter(name),
			onFocus: () => setErrorSeen(!!error),
			onSubmitEditing: submit,
			blurOnSubmit: false,
			error: errorOf(name),
		}),
	}
}
