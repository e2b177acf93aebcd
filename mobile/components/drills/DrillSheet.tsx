import { reminderLead } from "@musterbell/core/contract/drills"
import { alertTypes } from "@musterbell/core/model/alert"
import type { Drill } from "@musterbell/core/model/drill"
import { alertNames } from "@musterbell/core/rules/announcement"
import { type ReactElement, useState } from "react"
import { useServices } from "../../contexts/ServicesContext"
import { useStores } from "../../contexts/StoresContext"
import { alertLook } from "../../helpers/alertLook"
import { bodyOf, draftOf } from "../../helpers/drillDraft"
import { zoneNote } from "../../helpers/drillWords"
import { useForm } from "../../hooks/useForm"
import { newId } from "../../lib/newId"
import { Button } from "../ui/Button"
import { ChoiceGroup } from "../ui/ChoiceGroup"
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

const fieldNames = [
	["type", "the type"],
	["scheduledAt", "the date or time"],
	["reminderMinutes", "the reminder"],
] as const

export function DrillSheet({ drill, timeZone, onClose }: Props): ReactElement {
	const { DateField } = useServices().device
	const { drills } = useStores()
	const [untouched] = useState(() => draftOf(drill, timeZone))
	const [draftId] = useState(newId)
	const form = useForm(untouched, async (draft) => {
		const body = bodyOf(draft, timeZone, drill)
		await (drill ? drills.edit(drill.id, body) : drills.schedule(draftId, body))
		onClose()
	})
	const when = form.field("scheduledAt")
	const { date, time } = when.value
	// On a small phone the field at fault may be out of sight.
	const atFault = fieldNames.flatMap(([field, name]) => (form.field(field).error ? name : []))

	return (
		<Sheet
			title={drill ? "Edit drill" : "Schedule a drill"}
			subtitle="It never starts by itself: you start it."
			dirty={form.dirty}
			error={form.error && atFault.length > 0 ? `Check ${atFault.join(" and ")}.` : form.error}
			footer={<Button label="Save drill" busy={form.busy} onPress={form.submit} />}
			onClose={onClose}
		>
			<ChoiceGroup label="Type" options={typeOptions} {...form.field("type")} />
			<DateField label="Date" mode="date" value={date} onChange={(date) => when.onChange({ date, time })} />
			<DateField
				label="Time"
				mode="time"
				value={time}
				hint={zoneNote(timeZone)}
				error={when.error}
				onChange={(time) => when.onChange({ date, time })}
			/>
			<TextField
				label="Reminder, in minutes before"
				inputMode="numeric"
				hint={`Goes to all staff. From ${reminderLead.shortest} to ${reminderLead.longest} (a day).`}
				{...form.text("reminderMinutes")}
			/>
		</Sheet>
	)
}
