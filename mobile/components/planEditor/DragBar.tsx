import type { ReactElement } from "react"
import { isOutline } from "../../helpers/outline"
import type { RoomEdits } from "../../hooks/useRoomEdits"
import type { Sketch } from "../../hooks/useSketch"
import { Button } from "../ui/Button"
import { SketchBar } from "./SketchBar"

function hintFor({ tool, selected, naming }: Sketch): string {
	if (selected || naming) return "Drag its corners."
	if (tool === "shape") return "Tap each corner of the room."
	return `${tool === "move" ? "Drag to move the plan" : "Drag across a room to draw it"}. Tap a drawn room to change it.`
}

/** The bar for a finger or a mouse. */
export function DragBar({ sketch, edits }: { sketch: Sketch; edits: RoomEdits }): ReactElement {
	const { tool, selected, naming, draft } = sketch
	return (
		<SketchBar sketch={sketch} edits={edits} hint={hintFor(sketch)}>
			{tool === "shape" && !selected && !naming && (
				<Button compact label="Finish" disabled={!isOutline(draft)} onPress={sketch.askName} />
			)}
		</SketchBar>
	)
}
