import { Image, type ImageSource } from "expo-image"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle } from "react-native-reanimated"
import Svg from "react-native-svg"
import { toPlan, type Size, type Viewport } from "../../helpers/viewport"
import type { PlanCamera } from "../../hooks/usePlanCamera"

export type Drawing = {
	size: Size
	image: ImageSource | null
	onImageError?: () => void
	/** Pales the picture, so that its own grey is not taken for a room's. */
	faded?: boolean
	/** SVG shapes, in the plan's coordinates. */
	children: (scale: number) => ReactNode
	/** Views over the shapes, placed with `toScreen`. */
	overlay?: (viewport: Viewport) => ReactNode
}

type Props = Drawing & { frame: Size; camera: PlanCamera }

export function PlanDrawing(props: Props): ReactElement {
	const { size, image, onImageError, faded, children, overlay, frame, camera } = props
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
	const picture = { left: x, top: y, width: size.width * scale, height: size.height * scale }

	return (
		<Animated.View style={[styles.layer, followFinger]}>
			<View style={[styles.layer, undoSettled]}>
				<View testID="plan" style={[styles.placed, picture, faded && styles.faded]}>
					{image && (
						<Image
							key={image.uri}
							source={image}
							accessibilityLabel="Floor plan"
							contentFit="fill"
							// A plan needs a session, so no copy of it is left on a phone's disk.
							cachePolicy="memory"
							allowDownscaling={false}
							onError={onImageError}
							style={StyleSheet.absoluteFill}
						/>
					)}
				</View>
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
	faded: { opacity: 0.55 },
	placed: { position: "absolute" },
})
