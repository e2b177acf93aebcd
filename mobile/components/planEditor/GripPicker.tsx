import type { ReactElement } from "react"
import type { Grip } from "../../helpers/nudge"
import { type Segment, Segments } from "./Segments"

type Props = { value: Grip; corners: number; onChange: (grip: Grip) => void }

export function GripPicker({ value, corners, onChange }: Props): ReactElement {
	const atCorner = typeof value === "number"
	const nextCorner = atCorner ? (value + 1) % corners : 0
	const grips: Segment<"whole" | "size" | "corner">[] = [
		{ value: "whole", label: "Position", icon: "move" },
		{ value: "size", label: "Size", icon: "resize" },
		{ value: "corner", label: atCorner ? "Next corner" : "Corner", icon: "locate" },
	]

	return (
		<Segments
			buttons
			label="What the arrows change"
			segments={grips}
			value={atCorner ? "corner" : value}
			onChange={(grip) => onChange(grip === "corner" ? nextCorner : grip)}
		/>
	)
}
