import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle } from "react-native-reanimated"
import Svg from "react-native-svg"
import { toPlan, type Size, type Viewport } from "../../helpers/viewport"
import type { PlanCamera } from "../../hooks/usePlanCamera"
import { PlanPicture, type Picture } from "./PlanPicture"

export type Drawing = Picture & {
	/** SVG shapes, in the plan's coordinates. */
	children: (scale: number) => ReactNode
	/** Views over the shapes, placed with `toScreen`. */
	overlay?: (viewport: Viewport) => ReactNode
}

type Props = Drawing & { frame: Size; camera: PlanCamera }

export function PlanDrawing({ children, overlay, frame, camera, ...picture }: Props): ReactElement {
	const { moving, settled } = camera
	const { x, y, scale } = settled

	// The drawing is made at the settled size. These two transforms cancel at rest, and carry it along in between.
	const followFinger = useAnimatedStyle(() => {
		const now = moving.get()
		return { transform: [{ translateX: now.x }, { translateY: now.y }, { scale: now.scale }] }
	})
	const undoSettled = { transform: [{ scale: 1 / scale }, { translateX: -x }, { translateY: -y }] }

	// Android draws an Svg into a bitmap of its full size, so it covers the frame and a border, not the zoomed plan.
	const canvas = { left: -frame.width / 2, top: -frame.height / 2, width: frame.width * 2, height: frame.height * 2 }
	const corner = toPlan(settled, { x: canvas.left, y: canvas.top })
	const viewBox = [corner.x, corner.y, canvas.width / scale, canvas.height / scale].join(" ")

	return (
		<Animated.View style={[styles.layer, followFinger]}>
			<View style={[styles.layer, undoSettled]}>
				<PlanPicture {...picture} testID="plan" viewport={settled} />
				<View aria-hidden style={[styles.placed, canvas]}>
					<Svg width={canvas.width} height={canvas.height} viewBox={viewBox}>
						{children(scale)}
					</Svg>
				</View>
				{overlay?.(settled)}
			</View>
		</Animated.View>
	)
}

const styles = StyleSheet.create({
	layer: { position: "absolute", width: "100%", height: "100%", transformOrigin: "left top", pointerEvents: "none" },
	placed: { position: "absolute" },
})
