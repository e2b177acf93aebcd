import type { TimeZone } from "@musterbell/core/contract/setup"
import { timeOfDay } from "@musterbell/core/rules/schoolTime"
import { type ReactElement, useState } from "react"
import useSWR from "swr"
import { useNow } from "../../hooks/useNow"
import { PickerSheet } from "../ui/PickerSheet"
import { SelectField } from "../ui/SelectField"

type Props = { value: string; onChange: (timeZone: string) => void; error?: string }

const placeOf = (timeZone: string): string => timeZone.replaceAll("_", " ")

/** The chosen zone, then the rest of its continent, then the world. */
function nearestFirst(zones: TimeZone[], chosen: string): TimeZone[] {
	const continent = chosen.slice(0, chosen.indexOf("/") + 1)
	const distance = ({ id }: TimeZone): number => Number(id !== chosen) + Number(!id.startsWith(continent))
	return [...zones].sort((one, other) => distance(one) - distance(other) || (one.id < other.id ? -1 : 1))
}

export function TimeZoneField({ value, onChange, error }: Props): ReactElement {
	const zones = useSWR<TimeZone[]>("/time-zones")
	const now = useNow(10_000)
	const [open, setOpen] = useState(false)

	function handlePick(timeZone: string): void {
		onChange(timeZone)
		setOpen(false)
	}

	return (
		<>
			<SelectField
				label="Time zone"
				value={placeOf(value)}
				hint={`The school's clocks should say ${timeOfDay(new Date(now), value)} now.`}
				error={error}
				onPress={() => setOpen(true)}
			/>
			<PickerSheet
				visible={open}
				title="Time zone"
				searchLabel="Search by city or zone"
				emptyText={zones.error ? "The time zones did not load. Check your connection." : "Loading the time zones…"}
				options={nearestFirst(zones.data ?? [], value).map(({ id, name }) => ({
					value: id,
					label: placeOf(id),
					detail: name,
				}))}
				selected={[value]}
				onPick={handlePick}
				onClose={() => setOpen(false)}
			/>
		</>
	)
}
