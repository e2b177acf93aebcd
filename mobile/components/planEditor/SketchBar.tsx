import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { isOutline } from "../../helpers/outline"
import { theme } from "../../helpers/theme"
import type { RoomEdits } from "../../hooks/useRoomEdits"
import type { Sketch, Tool } from "../../hooks/useSketch"
import { Button } from "../ui/Button"
import { IconButton } from "../ui/IconButton"
import { Text } from "../ui/Text"

const hints: Record<Tool, string> = {
	rectangle: "Drag across a room to draw it. Tap a drawn room to change it.",
	shape: "Tap each corner of the room.",
	move: "Drag to move the plan. Tap a drawn room to change it.",
}

/** Says what to do next, and holds the controls for the outline in hand. */
export function SketchBar({ sketch, edits }: { sketch: Sketch; edits: RoomEdits }): ReactElement {
	const { tool, selected, draft } = sketch
	const hint = selected || sketch.naming ? "Drag its corners." : hints[tool]

	return (
		<View style={styles.bar}>
			<View role="status" aria-live="polite" style={styles.words}>
				{selected && (
					<Text bold numberOfLines={1}>
						{selected.name}
					</Text>
				)}
				<Text variant="small" muted>
					{edits.busy ? "Saving…" : hint}
				</Text>
			</View>
			{selected && (
				<>
					<IconButton outlined icon="pencil" label="Rename" disabled={edits.busy} onPress={sketch.askName} />
					<IconButton
						outlined
						icon="trash-outline"
						label="Erase the outline"
						color={theme.colors.red}
						disabled={edits.busy}
						onPress={async () => (await edits.save(selected, { polygon: [] })) && sketch.select()}
					/>
				</>
			)}
			{tool === "shape" && !selected && !sketch.naming && (
				<Button compact label="Finish" disabled={!isOutline(draft)} onPress={sketch.askName} />
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	// One height in every state, so that the plan does not shift under a finger.
	bar: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: theme.spacing.xxs },
	words: { flex: 1, paddingHorizontal: theme.spacing.xxs },
})
