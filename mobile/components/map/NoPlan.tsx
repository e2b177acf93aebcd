import { can } from "@musterbell/core/rules/permissions"
import type { ReactElement } from "react"
import { useUser } from "../../hooks/useUser"
import { BlankSlate } from "../ui/BlankSlate"

export function NoPlan(): ReactElement {
	const next = can(useUser().role, "manageSchool")
		? "Add one under More, in Setup."
		: "The school's office can add one."
	return (
		<BlankSlate
			icon="map-outline"
			title="No floor plan yet"
			message={`${next} Until then, an alert shows here as a list of rooms and people.`}
		/>
	)
}
