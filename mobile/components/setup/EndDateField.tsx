import { wallClock } from "@musterbell/core/rules/schoolTime"
import type { ReactElement } from "react"
import { useServices } from "../../contexts/ServicesContext"
import { SwitchRow } from "../ui/SwitchRow"

type Props = { value: string | null; onChange: (endDate: string | null) => void; timeZone: string; error?: string }

export function EndDateField({ value, onChange, timeZone, error }: Props): ReactElement {
	const { DateField } = useServices().device

	function handleSwitch(ends: boolean): void {
		onChange(ends ? wallClock(new Date(), timeZone).format("YYYY-MM-DD") : null)
	}

	return (
		<>
			<SwitchRow
				label="Substitute"
				description="The account ends by itself."
				value={value !== null}
				onChange={handleSwitch}
			/>
			{value !== null && (
				<DateField
					mode="date"
					label="Last day"
					hint="They are signed out when this day ends."
					value={value}
					onChange={onChange}
					error={error}
				/>
			)}
		</>
	)
}
