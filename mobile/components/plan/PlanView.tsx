import { Image, type ImageSource } from "expo-image"
import { useState, type ReactElement, type ReactNode } from "react"
import { StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"
import Animated, { useAnimatedStyle } from "react-native-reanimated"
import Svg from "react-native-svg"
import { theme } from "../../helpers/theme"
import { toPlan, type Size, type Viewport } from "../../helpers/viewport"
import { usePlanCamera } from "../../hooks/usePlanCamera"
import { usePlanGestures, type PlanHandlers } from "../../hooks/usePlanGestures"
import { useWheelZoom } from "../../hooks/useWheelZoom"
import { ZoomButtons } from "./ZoomButtons"

type Props = PlanHandlers & {
	size: Size
	image: ImageSource | null
	onImageError?: () => void
	/** SVG shapes, in the plan's coordinates. */
	children: (scale: number) => ReactNode
	/** Views over the shapes, placed with `toScreen`. */
	overlay?: (viewport: Viewport) => ReactNode
	/** Where the zoom buttons stand, from the frame's edges. */
	buttonsAt?: StyleProp<ViewStyle>
}

/** A floor plan that fills its parent, and can be pinched, panned, wheeled and tapped. */
export function PlanView(props: Props): ReactElement {
	const [frame, setFrame] = useState<Size | null>(null)

	function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
		// A tab that is out of sight measures nothing.
		if (layout.width > 0 && layout.height > 0) setFrame({ width: layout.width, height: layout.height })
	}

	return (
		<View style={styles.fill} onLayout={handleLayout}>
			{frame && <FramedPlan {...props} frame={frame} />}
		</View>
	)
}

function FramedPlan(props: Props & { frame: Size }): ReactElement {
	const { size, frame, image, onImageError, children, overlay, buttonsAt = styles.corner } = props
	const camera = usePlanCamera(size, frame)
	const gestures = usePlanGestures(camera, props)
	const wheelTarget = useWheelZoom(camera.move)
	const { moving, settled } = camera

	// The drawing is made at the settled size. These two transforms cancel at rest, and carry it along in between.
	const followFinger = useAnimatedStyle(() => {
		const { x, y, scale } = moving.get()
		return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
	})
	const undoSettled = {
		transform: [{ scale: 1 / settled.scale }, { translateX: -settled.x }, { translateY: -settled.y }],
	}

	// Android draws an Svg into a bitmap of its full size, so it covers the frame and a border, not the zoomed plan.
	const canvas = { left: -frame.width / 2, top: -frame.height / 2, width: frame.width * 2, height: frame.height * 2 }
	const corner = toPlan(settled, { x: canvas.left, y: canvas.top })
	const viewBox = [corner.x, corner.y, canvas.width / settled.scale, canvas.height / settled.scale].join(" ")
	const picture = {
		left: settled.x,
		top: settled.y,
		width: size.width * settled.scale,
		height: size.height * settled.scale,
	}

	return (
		<View ref={wheelTarget} style={styles.fill}>
			<GestureDetector gesture={gestures}>
				<View collapsable={false} style={styles.window}>
					<Animated.View style={[styles.layer, followFinger]}>
						<View style={[styles.layer, undoSettled]}>
							<View testID="plan" style={[styles.placed, picture]}>
								{image && (
									<Image
										source={image}
										alt="Floor plan"
										accessibilityLabel="Floor plan"
										contentFit="fill"
										cachePolicy="memory"
										allowDownscaling={false}
										onError={onImageError}
										style={styles.fill}
									/>
								)}
							</View>
							<View aria-hidden style={[styles.placed, canvas]}>
								<Svg width={canvas.width} height={canvas.height} viewBox={viewBox}>
									{children(settled.scale)}
								</Svg>
							</View>
							{overlay?.(settled)}
						</View>
					</Animated.View>
				</View>
			</GestureDetector>
			<ZoomButtons camera={camera} style={buttonsAt} />
		</View>
	)
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	window: { flex: 1, overflow: "hidden" },
	layer: { position: "absolute", width: "100%", height: "100%", transformOrigin: "left top", pointerEvents: "none" },
	placed: { position: "absolute" },
	corner: { right: theme.spacing.xs, bottom: theme.spacing.xs },
})
