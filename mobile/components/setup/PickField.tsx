import { type ReactElement, useState } from "react"
import type { Choice } from "../../types/setup"
import { PickerSheet } from "../ui/PickerSheet"
import { SelectField } from "../ui/SelectField"

type Props = {
	label: string
	choices: Choice[]
	/** The words for choosing nothing, such as "No room". */
	none: string
	value: string | null
	onChange: (value: string | null) => void
	hint?: string
	error?: string
}

export function PickField({ label, choices, none, value, onChange, ...field }: Props): ReactElement {
	const [open, setOpen] = useState(false)
	const chosen = choices.find((choice) => choice.value === value)

	function handlePick(picked: string | null): void {
		onChange(picked)
		setOpen(false)
	}

	return (
		<>
			<SelectField {...field} label={label} value={chosen?.label} placeholder={none} onPress={() => setOpen(true)} />
			<PickerSheet
				visible={open}
				title={label}
				options={[{ value: null, label: none }, ...choices]}
				selected={[value]}
				onPick={handlePick}
				onClose={() => setOpen(false)}
			/>
		</>
	)
}
