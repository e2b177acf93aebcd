import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import type { RoomEdits } from "../../hooks/useRoomEdits"
import type { Sketch, Tool } from "../../hooks/useSketch"
import { IconButton } from "../ui/IconButton"
import { type Segment, Segments } from "./Segments"

const tools: Segment<Tool>[] = [
	{ value: "rectangle", label: "Rectangle", icon: "square-outline" },
	{ value: "shape", label: "Shape", icon: "analytics-outline" },
	{ value: "arrows", label: "Arrows", icon: "move" },
	{ value: "move", label: "Move", icon: "hand-left-outline" },
]

export function Toolbar({ sketch, edits }: { sketch: Sketch; edits: RoomEdits }): ReactElement {
	const canUndo = !edits.busy && !sketch.naming && (sketch.draft.length > 0 || edits.canUndo)
	return (
		<View style={styles.toolbar}>
			<Segments label="Tool" segments={tools} value={sketch.tool} onChange={sketch.pickTool} />
			<IconButton outlined icon="arrow-undo" label="Undo" disabled={!canUndo} onPress={sketch.undo} />
		</View>
	)
}

const styles = StyleSheet.create({
	toolbar: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: theme.spacing.xxs },
})
