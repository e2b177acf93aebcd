import { isDrawn } from "@musterbell/core/live/places"
import type { Floor } from "@musterbell/core/model/floor"
import type { Room } from "@musterbell/core/model/room"
import { nextRoomName } from "@musterbell/core/rules/nextRoomName"
import { useMemo, type ReactElement } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { usePlanImage } from "../../hooks/usePlanImage"
import { useRoomEdits } from "../../hooks/useRoomEdits"
import { useSketch } from "../../hooks/useSketch"
import { useWide } from "../../hooks/useWide"
import { DiscardGuard } from "../DiscardGuard"
import { RoomLabel } from "../map/RoomLabel"
import { PlanView } from "../plan/PlanView"
import { Card } from "../ui/Card"
import { IconButton } from "../ui/IconButton"
import { Message } from "../ui/Message"
import { FloorRooms } from "./FloorRooms"
import { NameRoom } from "./NameRoom"
import { ActiveOutline, DrawnOutlines } from "./Outlines"
import { SketchBar } from "./SketchBar"
import { ToolPicker } from "./ToolPicker"

export function PlanEditor({ floor, rooms }: { floor: Floor; rooms: Room[] }): ReactElement {
	const wide = useWide()
	const picture = usePlanImage(floor)
	const drawn = useMemo(() => rooms.filter((room) => room.floorId === floor.id && isDrawn(room)), [rooms, floor.id])
	const undrawn = rooms
		.filter((room) => !isDrawn(room))
		.sort((one, other) => Number(other.floorId === floor.id) - Number(one.floorId === floor.id))
	const takenNames = rooms.filter(isDrawn).map(({ name }) => name)
	const edits = useRoomEdits(floor)
	const sketch = useSketch(floor, drawn, edits)
	const { selected, draft } = sketch
	const others = useMemo(() => drawn.filter((room) => room !== selected), [drawn, selected])
	const tappingCorners = sketch.tool === "shape" && !selected && draft.length > 0 && !sketch.naming
	const naming = sketch.naming && (
		<NameRoom sketch={sketch} edits={edits} undrawn={undrawn} suggestion={nextRoomName(edits.justDrawn, takenNames)} />
	)

	return (
		<View style={[styles.editor, wide && styles.wide]}>
			<DiscardGuard when={draft.length > 0} />
			<Card style={styles.card}>
				<View style={styles.tools}>
					<ToolPicker value={sketch.tool} onChange={sketch.pickTool} />
					<IconButton
						outlined
						icon="arrow-undo"
						label="Undo"
						disabled={edits.busy || sketch.naming || !(draft.length > 0 || edits.canUndo)}
						onPress={sketch.undo}
					/>
				</View>
				{picture.failed && (
					<Message
						kind="error"
						text="The picture did not load."
						action={{ label: "Try again", onPress: picture.retry }}
					/>
				)}
				{!!edits.error && !sketch.naming && (
					<Message
						kind="error"
						title="Not saved."
						text={edits.error}
						action={selected && draft.length > 0 ? { label: "Try again", onPress: sketch.saveOutline } : undefined}
					/>
				)}
				<View style={styles.plan}>
					<PlanView
						size={floor}
						image={picture.image}
						onImageError={picture.onError}
						onTap={sketch.onTap}
						drag={sketch.drag}
						overlay={(viewport) =>
							others.map(({ id, name, polygon }) => (
								<RoomLabel key={id} name={name} polygon={polygon} viewport={viewport} look={theme.tints.brandSoft} />
							))
						}
					>
						{(scale) => (
							<>
								<DrawnOutlines rooms={others} scale={scale} />
								<ActiveOutline
									polygon={draft.length > 0 ? draft : (selected?.polygon ?? [])}
									open={tappingCorners}
									scale={scale}
								/>
							</>
						)}
					</PlanView>
				</View>
				<SketchBar sketch={sketch} edits={edits} />
			</Card>
			{wide ? (
				<ScrollView
					tabIndex={0}
					keyboardShouldPersistTaps="handled"
					style={styles.side}
					contentContainerStyle={styles.cards}
				>
					{naming || <FloorRooms drawn={drawn} undrawn={undrawn} selected={selected} onSelect={sketch.select} />}
				</ScrollView>
			) : (
				naming
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	editor: { flex: 1, padding: theme.spacing.xs },
	wide: { flexDirection: "row", gap: theme.spacing.md, padding: theme.spacing.md },
	card: { flex: 1, gap: theme.spacing.xs, paddingHorizontal: theme.spacing.xs, paddingVertical: theme.spacing.xs },
	tools: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: theme.spacing.xs },
	side: { flexGrow: 0, width: 320 },
	cards: { gap: theme.spacing.sm },
	plan: { flex: 1, overflow: "hidden", borderRadius: theme.radius.md, backgroundColor: theme.colors.sunken },
})
