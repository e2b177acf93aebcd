import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useTextScale } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import type { RoomEdits } from "../../hooks/useRoomEdits"
import type { Sketch } from "../../hooks/useSketch"
import { IconButton } from "../ui/IconButton"
import { Text } from "../ui/Text"

type Props = { sketch: Sketch; edits: RoomEdits; hint: string; children?: ReactNode }

const LEAST_WORDS_WIDTH = 90

/** Says what to do next, and holds the controls for the outline in hand. */
export function SketchBar({ sketch, edits, hint, children }: Props): ReactElement {
	const { selected, draft } = sketch
	const flexBasis = LEAST_WORDS_WIDTH * useTextScale()

	return (
		<View style={styles.bar}>
			<View role="status" aria-live="polite" style={[styles.words, { flexBasis }]}>
				{selected && (
					<Text bold numberOfLines={1}>
						{selected.name}
					</Text>
				)}
				<Text variant="small" muted>
					{edits.busy ? "Saving…" : hint}
				</Text>
			</View>
			<View style={styles.controls}>
				{selected && draft.length === 0 && (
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
				{children}
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	// One height in every state, so that the plan does not shift under a finger.
	bar: {
		minHeight: 52,
		flexDirection: "row",
		flexWrap: "wrap",
		alignContent: "center",
		alignItems: "center",
		justifyContent: "flex-end",
		gap: theme.spacing.xxs,
	},
	words: { flexGrow: 1, flexShrink: 1, paddingHorizontal: theme.spacing.xxs },
	controls: { flexDirection: "row", alignItems: "center", gap: theme.spacing.xxs },
})
