import { isDrawn } from "@musterbell/core/live/places"
import type { Floor } from "@musterbell/core/model/floor"
import type { Room } from "@musterbell/core/model/room"
import { nextRoomName } from "@musterbell/core/rules/nextRoomName"
import { useMemo, useRef, type ReactElement } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import type { PlanCamera } from "../../hooks/usePlanCamera"
import { usePlanImage } from "../../hooks/usePlanImage"
import { useRoomEdits } from "../../hooks/useRoomEdits"
import { useSketch } from "../../hooks/useSketch"
import { useWide } from "../../hooks/useWide"
import { DiscardGuard } from "../DiscardGuard"
import { Card } from "../ui/Card"
import { Message } from "../ui/Message"
import { Pinned } from "../ui/Text"
import { ArrowPad } from "./ArrowPad"
import { Canvas } from "./Canvas"
import { DragBar } from "./DragBar"
import { FloorRooms } from "./FloorRooms"
import { NameRoom } from "./NameRoom"
import { StartBar } from "./StartBar"
import { Toolbar } from "./Toolbar"

const nameOf = ({ name }: Room): string => name

export function PlanEditor({ floor, rooms }: { floor: Floor; rooms: Room[] }): ReactElement {
	const wide = useWide()
	const picture = usePlanImage(floor)
	const camera = useRef<PlanCamera>(null)
	const drawn = useMemo(() => rooms.filter((room) => room.floorId === floor.id && isDrawn(room)), [rooms, floor.id])
	const undrawn = rooms
		.filter((room) => !isDrawn(room))
		.sort((one, other) => Number(other.floorId === floor.id) - Number(one.floorId === floor.id))
	const edits = useRoomEdits(floor)
	const sketch = useSketch(floor, drawn, edits)
	const { selected, draft } = sketch
	const suggestion = nextRoomName(edits.justDrawn.map(nameOf), rooms.filter(isDrawn).map(nameOf))
	const naming = sketch.naming && (
		<NameRoom
			plan={floor}
			image={picture.image}
			sketch={sketch}
			edits={edits}
			undrawn={undrawn}
			suggestion={suggestion}
		/>
	)

	function renderBar(): ReactElement {
		if (sketch.tool !== "arrows" || sketch.naming) return <DragBar sketch={sketch} edits={edits} />
		if (sketch.outline.length > 0) return <ArrowPad sketch={sketch} edits={edits} plan={floor} camera={camera} />
		return <StartBar sketch={sketch} edits={edits} plan={floor} camera={camera} drawn={drawn} />
	}

	return (
		<View style={[styles.editor, wide && styles.wide]}>
			<DiscardGuard when={draft.length > 0} />
			{/* It scrolls only when large text or a message leaves the plan too little room. */}
			<ScrollView
				alwaysBounceVertical={false}
				keyboardShouldPersistTaps="handled"
				style={styles.main}
				contentContainerStyle={styles.grow}
			>
				<Card style={styles.card}>
					<Pinned>
						<Toolbar sketch={sketch} edits={edits} />
						<Canvas
							ref={camera}
							size={floor}
							image={picture.image}
							onImageError={picture.onError}
							drawn={drawn}
							sketch={sketch}
						/>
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
						{renderBar()}
					</Pinned>
				</Card>
			</ScrollView>
			{wide ? (
				<ScrollView
					key={String(sketch.naming)}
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
	main: { flex: 1 },
	grow: { flexGrow: 1 },
	card: { flexGrow: 1, gap: theme.spacing.xs, paddingHorizontal: theme.spacing.xs, paddingVertical: theme.spacing.xs },
	side: { flexGrow: 0, width: 320 },
	cards: { gap: theme.spacing.sm },
})
