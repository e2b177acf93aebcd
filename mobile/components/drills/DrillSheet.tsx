import { reminderLead } from "@musterbell/core/contract/drills"
import { alertTypes } from "@musterbell/core/model/alert"
import type { Drill } from "@musterbell/core/model/drill"
import { alertNames } from "@musterbell/core/rules/announcement"
import { type ReactElement, useState } from "react"
import { shallow } from "zustand/shallow"
import { useServices } from "../../contexts/ServicesContext"
import { useStores } from "../../contexts/StoresContext"
import { alertLook } from "../../helpers/alertLook"
import { bodyOf, draftOf, type DrillDraft } from "../../helpers/drillDraft"
import { zoneNote } from "../../helpers/drillWords"
import { useAction } from "../../hooks/useAction"
import { Button } from "../ui/Button"
import { ChoiceGroup } from "../ui/ChoiceGroup"
import { Message } from "../ui/Message"
import { Sheet } from "../ui/Sheet"
import { TextField } from "../ui/TextField"

type Props = {
	/** Left out for a new drill. */
	drill?: Drill
	timeZone: string
	onClose: () => void
}

const typeOptions = alertTypes.map((type) => ({
	value: type,
	label: alertNames[type],
	icon: alertLook[type].icon,
	tint: alertLook[type],
}))

const fieldNames = { type: "the type", scheduledAt: "the date or time", reminderMinutes: "the reminder" }

export function DrillSheet({ drill, timeZone, onClose }: Props): ReactElement {
	const { DateField } = useServices().device
	const { drills } = useStores()
	const [untouched] = useState(() => draftOf(drill, timeZone))
	const [draft, setDraft] = useState(untouched)
	const save = useAction(async () => {
		await drills.save(bodyOf(draft, timeZone, drill), drill?.id)
		onClose()
	})

	function handleChange(change: Partial<DrillDraft>): void {
		setDraft((current) => ({ ...current, ...change }))
	}

	// On a small phone the field at fault may be out of sight.
	const atFault = Object.entries(fieldNames).flatMap(([field, name]) => (save.fields[field] ? name : []))
	const footer = (
		<>
			{!!save.error && (
				<Message kind="error" text={atFault.length > 0 ? `Check ${atFault.join(" and ")}.` : save.error} />
			)}
			<Button label="Save drill" busy={save.busy} onPress={save.run} />
		</>
	)

	return (
		<Sheet
			title={drill ? "Edit drill" : "Schedule a drill"}
			subtitle="It never starts by itself: you start it."
			dirty={!shallow(draft, untouched)}
			footer={footer}
			onClose={onClose}
		>
			<ChoiceGroup
				label="Type"
				options={typeOptions}
				value={draft.type}
				error={save.fields.type}
				onChange={(type) => handleChange({ type })}
			/>
			<DateField label="Date" mode="date" value={draft.date} onChange={(date) => handleChange({ date })} />
			<DateField
				label="Time"
				mode="time"
				value={draft.time}
				hint={zoneNote(timeZone)}
				error={save.fields.scheduledAt}
				onChange={(time) => handleChange({ time })}
			/>
			<TextField
				label="Reminder, in minutes before"
				inputMode="numeric"
				value={draft.reminderMinutes}
				hint={`Goes to all staff. From ${reminderLead.shortest} to ${reminderLead.longest} (a day).`}
				error={save.fields.reminderMinutes}
				onChangeText={(reminderMinutes) => handleChange({ reminderMinutes })}
			/>
		</Sheet>
	)
}
