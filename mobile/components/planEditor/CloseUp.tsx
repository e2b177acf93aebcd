import type { Point } from "@musterbell/core/model/room"
import type { ImageSource } from "expo-image"
import { useState, type ReactElement } from "react"
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"
import Svg, { Polygon } from "react-native-svg"
import { boundsOf, centreOf } from "../../helpers/outline"
import { svgPoints } from "../../helpers/polygon"
import { theme } from "../../helpers/theme"
import { toScreen, type Size } from "../../helpers/viewport"
import { PlanPicture } from "../plan/PlanPicture"

type Props = { plan: Size; image: ImageSource | null; outline: Point[]; style: StyleProp<ViewStyle> }

/** The outline's share of the frame. The rest shows its neighbours. */
const SHARE = 0.8

/** The part of the plan around one outline, enlarged, so that the room's number can be read from it. */
export function CloseUp({ plan, image, outline, style }: Props): ReactElement {
	const [frame, setFrame] = useState<Size>({ width: 0, height: 0 })
	const bounds = boundsOf(outline)
	const centre = centreOf(outline)
	const scale = SHARE * Math.min(frame.width / bounds.width, frame.height / bounds.height)
	const viewport = { scale, x: frame.width / 2 - centre.x * scale, y: frame.height / 2 - centre.y * scale }

	return (
		<View aria-hidden style={[styles.frame, style]} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
			<PlanPicture size={plan} image={image} viewport={viewport} />
			<Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
				<Polygon
					points={svgPoints(outline.map((corner) => toScreen(viewport, corner)))}
					fill={theme.colors.brand}
					fillOpacity={0.1}
					stroke={theme.colors.brand}
					strokeWidth={2.5}
					strokeLinejoin="round"
				/>
			</Svg>
		</View>
	)
}

const styles = StyleSheet.create({
	frame: {
		overflow: "hidden",
		borderRadius: theme.radius.md,
		borderWidth: 1,
		borderColor: theme.colors.border,
		backgroundColor: theme.colors.sunken,
	},
})
