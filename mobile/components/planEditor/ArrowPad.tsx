import type { Point } from "@musterbell/core/model/room"
import { useState, type ReactElement, type RefObject } from "react"
import { StyleSheet, View } from "react-native"
import { gripWords, nudged, pointOf } from "../../helpers/nudge"
import { theme } from "../../helpers/theme"
import type { Size } from "../../helpers/viewport"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useKeys } from "../../hooks/useKeys"
import type { PlanCamera } from "../../hooks/usePlanCamera"
import type { RoomEdits } from "../../hooks/useRoomEdits"
import type { Sketch } from "../../hooks/useSketch"
import { useWide } from "../../hooks/useWide"
import { Button } from "../ui/Button"
import { Chip } from "../ui/Chip"
import type { IconName } from "../ui/Icon"
import { IconButton } from "../ui/IconButton"
import { Text } from "../ui/Text"
import { GripPicker } from "./GripPicker"
import { SketchBar } from "./SketchBar"
import { TakesFocus } from "./TakesFocus"

type Props = { sketch: Sketch; edits: RoomEdits; plan: Size; camera: RefObject<PlanCamera | null> }

const arrows: { key: string; label: string; icon: IconName; way: Point }[] = [
	{ key: "ArrowLeft", label: "Left", icon: "arrow-back", way: { x: -1, y: 0 } },
	{ key: "ArrowUp", label: "Up", icon: "arrow-up", way: { x: 0, y: -1 } },
	{ key: "ArrowDown", label: "Down", icon: "arrow-down", way: { x: 0, y: 1 } },
	{ key: "ArrowRight", label: "Right", icon: "arrow-forward", way: { x: 1, y: 0 } },
]

/** In points on the screen, so that zooming in makes both finer. */
const steps = { usual: 16, fine: 2 }

/** Moves and reshapes the outline in hand without a drag: by its buttons, for a switch, or by the arrow keys. */
export function ArrowPad({ sketch, edits, plan, camera }: Props): ReactElement {
	const { selected, draft, outline, grip } = sketch
	const wide = useWide()
	const [fine, setFine] = useState(false)
	const position = gripWords(grip, outline, plan)
	useAnnouncement(position)
	useKeys((key, shift) => {
		const arrow = arrows.find((each) => each.key === key)
		if (arrow) handleNudge(arrow.way, fine || shift)
		return !!arrow
	})

	function handleNudge(way: Point, finely: boolean): void {
		if (!camera.current || edits.busy) return
		const length = Math.ceil((finely ? steps.fine : steps.usual) / camera.current.now().scale)
		const next = nudged(outline, grip, { x: way.x * length, y: way.y * length }, plan)
		sketch.setDraft(next)
		camera.current.reveal(pointOf(grip, next))
	}

	function handleDone(): void {
		if (edits.busy) return
		if (!selected) sketch.askName()
		else if (draft.length > 0) sketch.saveOutline()
		else sketch.select()
	}

	return (
		<>
			<View style={styles.pad}>
				<GripPicker value={grip} corners={outline.length} onChange={sketch.setGrip} />
				<View role="group" aria-label="Arrows" style={styles.arrows}>
					{arrows.map(({ key, label, icon, way }) => (
						<IconButton key={key} outlined icon={icon} label={label} onPress={() => handleNudge(way, fine)} />
					))}
					<Chip compact label="Fine" accessibilityLabel="Fine steps" selected={fine} onPress={() => setFine(!fine)} />
				</View>
				{wide && (
					<Text variant="small" muted>
						Or the arrow keys; Shift for fine steps.
					</Text>
				)}
			</View>
			<SketchBar sketch={sketch} edits={edits} hint={position}>
				{draft.length > 0 && <IconButton outlined icon="close" label="Cancel" onPress={() => sketch.select()} />}
				<TakesFocus key={selected?.id}>
					<Button compact label="Done" onPress={handleDone} />
				</TakesFocus>
			</SketchBar>
		</>
	)
}

const styles = StyleSheet.create({
	pad: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "center",
		gap: theme.spacing.xs,
		columnGap: theme.spacing.lg,
	},
	arrows: { flexDirection: "row", alignItems: "center", gap: theme.spacing.xxs },
})
