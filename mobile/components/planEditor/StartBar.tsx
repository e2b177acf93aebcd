import type { Room } from "@musterbell/core/model/room"
import { useState, type ReactElement, type RefObject } from "react"
import { nextDoorTo, squareAround } from "../../helpers/nudge"
import { centreOf } from "../../helpers/outline"
import type { Size } from "../../helpers/viewport"
import type { PlanCamera } from "../../hooks/usePlanCamera"
import type { RoomEdits } from "../../hooks/useRoomEdits"
import type { Sketch } from "../../hooks/useSketch"
import { Button } from "../ui/Button"
import { IconButton } from "../ui/IconButton"
import { PickerSheet } from "../ui/PickerSheet"
import { SketchBar } from "./SketchBar"
import { TakesFocus } from "./TakesFocus"

type Props = { sketch: Sketch; edits: RoomEdits; plan: Size; camera: RefObject<PlanCamera | null>; drawn: Room[] }

/** In points on the screen. */
const FIRST_SIDE = 48

/** With the arrows and nothing in hand: places a new outline, or takes up a drawn one. */
export function StartBar({ sketch, edits, plan, camera, drawn }: Props): ReactElement {
	const [choosing, setChoosing] = useState(false)

	function handleNew(): void {
		if (!camera.current) return
		const [last, beforeLast] = edits.justDrawn.flatMap(({ id }) => drawn.filter((room) => room.id === id)).reverse()
		const outline = last
			? nextDoorTo(last.polygon, beforeLast?.polygon, plan)
			: squareAround(camera.current.lookedAt(), Math.ceil(FIRST_SIDE / camera.current.now().scale), plan)
		sketch.setDraft(outline)
		camera.current.reveal(centreOf(outline))
	}

	return (
		<SketchBar sketch={sketch} edits={edits} hint="Draw with buttons or keys.">
			{drawn.length > 0 && <IconButton outlined icon="list" label="Change a room" onPress={() => setChoosing(true)} />}
			<TakesFocus>
				<Button compact icon="add" label="New room" onPress={handleNew} />
			</TakesFocus>
			<PickerSheet
				visible={choosing}
				title="Change a room"
				searchLabel="Search rooms"
				options={drawn.map(({ id, name }) => ({ value: id, label: name }))}
				selected={[]}
				onPick={(id) => sketch.select(drawn.find((room) => room.id === id))}
				onClose={() => setChoosing(false)}
			/>
		</SketchBar>
	)
}
