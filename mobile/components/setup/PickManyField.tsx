import { type ReactElement, useState } from "react"
import { someOf } from "../../helpers/someOf"
import type { Choice } from "../../types/setup"
import { Button } from "../ui/Button"
import { PickerSheet } from "../ui/PickerSheet"
import { SelectField } from "../ui/SelectField"

const NAMES_SHOWN = 2

type Props = { label: string; choices: Choice[]; value: string[]; onChange: (value: string[]) => void; error?: string }

export function PickManyField({ label, choices, value, onChange, error }: Props): ReactElement {
	// Those already chosen come first. The order is fixed on opening, so that no row moves under a finger.
	const [listed, setListed] = useState<Choice[] | null>(null)
	const values = new Set(value)
	const chosen = choices.filter((choice) => values.has(choice.value))
	const names = chosen.slice(0, NAMES_SHOWN).map((choice) => choice.label)

	function handleOpen(): void {
		setListed([...chosen, ...choices.filter((choice) => !values.has(choice.value))])
		// One that has been deleted meanwhile has no row to untick.
		if (chosen.length < value.length) onChange(chosen.map((choice) => choice.value))
	}

	function handlePick(picked: string): void {
		onChange(values.has(picked) ? value.filter((each) => each !== picked) : [...value, picked])
	}

	return (
		<>
			<SelectField
				label={label}
				value={someOf(names, chosen.length) || null}
				placeholder="None"
				error={error}
				onPress={handleOpen}
			/>
			{listed && (
				<PickerSheet
					multiple
					title={label}
					options={listed}
					selected={value}
					onPick={handlePick}
					onClose={() => setListed(null)}
					footer={<Button label={`Done · ${value.length} chosen`} onPress={() => setListed(null)} />}
				/>
			)}
		</>
	)
}
