import { useImperativeHandle, useState, type ReactElement, type ReactNode, type Ref } from "react"
import { StyleSheet, View, type LayoutChangeEvent } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"
import { theme } from "../../helpers/theme"
import type { Frame } from "../../helpers/viewport"
import { usePlanCamera, type PlanCamera } from "../../hooks/usePlanCamera"
import { usePlanGestures, type PlanHandlers } from "../../hooks/usePlanGestures"
import { useWheelZoom } from "../../hooks/useWheelZoom"
import { PlanDrawing, type Drawing } from "./PlanDrawing"
import { ZoomButtons } from "./ZoomButtons"

type Props = Drawing &
	PlanHandlers & {
		/** Stands above the plan and shares its line with the zoom buttons, which otherwise float in a corner. */
		toolbar?: ReactNode
		ref?: Ref<PlanCamera>
	}

/** A floor plan that fills its parent, and can be pinched, panned, wheeled and tapped. */
export function PlanView({ toolbar, ref, onTap, drag, ...drawing }: Props): ReactElement {
	const [frame, setFrame] = useState<Frame>({ width: 0, height: 0, covered: 0 })
	const camera = usePlanCamera(drawing.size, frame)
	const gestures = usePlanGestures(camera, { onTap, drag })
	const wheelTarget = useWheelZoom(camera.move)
	useImperativeHandle(ref, () => camera)

	function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
		const { width, height } = nativeEvent.layout
		// A tab that is out of sight measures nothing.
		if (width > 0 && height > 0) setFrame({ width, height, covered: toolbar ? 0 : theme.target })
	}

	return (
		<View style={styles.fill}>
			{!!toolbar && (
				<View style={styles.toolbar}>
					<View style={styles.fill}>{toolbar}</View>
					<ZoomButtons camera={camera} />
				</View>
			)}
			<View ref={wheelTarget} style={styles.fill} onLayout={handleLayout}>
				<GestureDetector gesture={gestures}>
					<View collapsable={false} style={styles.window}>
						{frame.width > 0 && <PlanDrawing {...drawing} frame={frame} camera={camera} />}
					</View>
				</GestureDetector>
			</View>
			{!toolbar && <ZoomButtons camera={camera} style={styles.floating} />}
		</View>
	)
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	toolbar: { flexDirection: "row", gap: theme.spacing.xs, paddingBottom: theme.spacing.xs },
	window: { flex: 1, overflow: "hidden" },
	floating: { position: "absolute", right: theme.spacing.xs, bottom: theme.spacing.xs },
})
