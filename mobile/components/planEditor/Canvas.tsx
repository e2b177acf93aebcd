import type { Room } from "@musterbell/core/model/room"
import { useMemo, type ReactElement, type Ref } from "react"
import { StyleSheet, View } from "react-native"
import { pointOf } from "../../helpers/nudge"
import { theme } from "../../helpers/theme"
import type { Viewport } from "../../helpers/viewport"
import type { PlanCamera } from "../../hooks/usePlanCamera"
import type { Sketch } from "../../hooks/useSketch"
import { RoomLabel } from "../map/RoomLabel"
import type { Picture } from "../plan/PlanPicture"
import { PlanView } from "../plan/PlanView"
import { ActiveOutline, DrawnOutlines } from "./Outlines"

type Props = Picture & { drawn: Room[]; sketch: Sketch; ref: Ref<PlanCamera> }

/** The plan, with the rooms that are drawn and the outline in hand. */
export function Canvas({ drawn, sketch, ...view }: Props): ReactElement {
	const { tool, selected, naming, outline, grip } = sketch
	const others = useMemo(() => drawn.filter((room) => room !== selected), [drawn, selected])
	const open = tool === "shape" && !selected && !naming
	const gripped = tool === "arrows" && !naming && grip !== "whole" ? pointOf(grip, outline) : undefined

	function renderLabels(viewport: Viewport): ReactElement[] {
		return others.map(({ id, name, polygon }) => (
			<RoomLabel key={id} name={name} polygon={polygon} viewport={viewport} look={theme.tints.brandSoft} />
		))
	}

	return (
		<View style={styles.canvas}>
			<PlanView {...view} onTap={sketch.onTap} drag={sketch.drag} overlay={renderLabels}>
				{(scale) => (
					<>
						<DrawnOutlines rooms={others} scale={scale} />
						<ActiveOutline polygon={outline} open={open} marked={open ? outline[0] : gripped} scale={scale} />
					</>
				)}
			</PlanView>
		</View>
	)
}

const styles = StyleSheet.create({
	canvas: {
		flex: 1,
		minHeight: 220,
		overflow: "hidden",
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.sunken,
	},
})
