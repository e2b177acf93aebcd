import { longestDetail } from "@musterbell/core/contract/alerts"
import type { FieldErrors } from "@musterbell/core/contract/errors"
import { type AlertType, hazards } from "@musterbell/core/model/alert"
import { hazardNames } from "@musterbell/core/rules/announcement"
import type { ReactElement } from "react"
import { type SendDraft, withHazard } from "../../helpers/sendDraft"
import { ChoiceGroup } from "../ui/ChoiceGroup"
import { TextField } from "../ui/TextField"

type Props = {
	type: AlertType
	isDrill: boolean
	draft: SendDraft
	errors: FieldErrors
	onChange: (draft: SendDraft) => void
}

const hazardOptions = hazards.map((value) => ({ value, label: hazardNames[value] }))

const callOptions = [
	{ value: true, label: "Yes", icon: "call" },
	{ value: false, label: "No", icon: "close" },
] as const

export function Questions({ type, isDrill, draft, errors, onChange }: Props): ReactElement | null {
	const textField = (name: "strategy" | "reason" | "destination", label: string, hint: string): ReactElement => (
		<TextField
			label={label}
			hint={hint}
			value={draft[name] ?? ""}
			onChangeText={(text) => onChange({ ...draft, [name]: text })}
			error={errors[name]}
			maxLength={longestDetail}
			multiline={name === "strategy"}
			blurOnSubmit
			enterKeyHint="done"
			counter
		/>
	)

	switch (type) {
		case "shelter":
			return (
				<>
					<ChoiceGroup
						label="Hazard"
						options={hazardOptions}
						value={draft.hazard}
						onChange={(hazard) => onChange(withHazard(draft, hazard))}
						error={errors.hazard}
					/>
					{textField("strategy", "Safety strategy", "What everyone should do. It is read aloud.")}
				</>
			)
		case "evacuate":
			return (
				<>
					{textField("destination", "Destination", "Optional. Where everyone should go.")}
					{textField("reason", "Reason", "Optional. Both are read aloud.")}
				</>
			)
		case "codeBlue":
			return (
				<ChoiceGroup
					stacked
					label="Emergency services needed?"
					hint={
						isDrill ? "This is a drill, so nobody will be told to call." : "Yes tells the nurse and the office to call."
					}
					options={callOptions}
					value={draft.emergencyCallNeeded}
					onChange={(emergencyCallNeeded) => onChange({ ...draft, emergencyCallNeeded })}
				/>
			)
		default:
			return null
	}
}
