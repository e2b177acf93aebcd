import type { Place } from "@musterbell/core/live/places"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Circle, Path } from "react-native-svg"
import { labelBox } from "../../helpers/polygon"
import { theme } from "../../helpers/theme"
import { toScreen, type Viewport } from "../../helpers/viewport"

/** Its tip is just inside the room's top edge, clear of the room's own icon. */
export function OriginPin({ place, viewport }: { place: Place; viewport: Viewport }): ReactElement {
	const box = labelBox(place.polygon)
	const tip = toScreen(viewport, { x: box.centre.x, y: box.centre.y - box.height * 0.32 })
	const height = Math.min(52, Math.max(32, box.height * viewport.scale * 0.6))
	const width = height * 0.72

	return (
		<View
			accessible
			role="img"
			aria-label={`Sent from ${place.name}`}
			style={[styles.pin, { left: tip.x - width / 2, top: tip.y - height }]}
		>
			<Svg aria-hidden width={width} height={height} viewBox="0 0 36 50">
				<Path
					d="M18 48C11 37 2 28 2 18a16 16 0 0 1 32 0c0 10-9 19-16 30Z"
					fill={theme.colors.text}
					stroke={theme.colors.white}
					strokeWidth={2.5}
				/>
				<Circle cx={18} cy={18} r={6} fill={theme.colors.white} />
			</Svg>
		</View>
	)
}

const styles = StyleSheet.create({ pin: { position: "absolute", zIndex: 2 } })
