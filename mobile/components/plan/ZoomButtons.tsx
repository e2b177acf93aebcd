import type { ReactElement } from "react"
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"
import { theme } from "../../helpers/theme"
import type { PlanCamera } from "../../hooks/usePlanCamera"
import { IconButton } from "../ui/IconButton"

const step = 1.6

export function ZoomButtons({ camera, style }: { camera: PlanCamera; style?: StyleProp<ViewStyle> }): ReactElement {
	return (
		<View style={[styles.buttons, style]}>
			<IconButton outlined icon="add" label="Zoom in" onPress={() => camera.move({ factor: step })} />
			<IconButton outlined icon="remove" label="Zoom out" onPress={() => camera.move({ factor: 1 / step })} />
			<IconButton outlined icon="scan" label="Fit the plan" onPress={camera.fit} />
		</View>
	)
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", gap: theme.spacing.xxs },
})
