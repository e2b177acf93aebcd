import type { Point } from "@musterbell/core/model/room"
import { memo, useMemo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useTextScale } from "../../contexts/TextScale"
import { labelLayout } from "../../helpers/labelLayout"
import { labelBox } from "../../helpers/polygon"
import { theme, type Tint } from "../../helpers/theme"
import { toScreen, type Viewport } from "../../helpers/viewport"
import { Icon, type IconName } from "../ui/Icon"
import { IconDisc } from "../ui/IconDisc"
import { Text } from "../ui/Text"

type Props = {
	name: string
	polygon: Point[]
	viewport: Viewport
	look: Tint & { icon?: IconName; label?: string }
	/** The room needs help, so it shows however far out the plan is zoomed. */
	urgent?: boolean
}

export const badgeSize = 24

export const RoomLabel = memo(function RoomLabel({ name, polygon, viewport, look, urgent }: Props): ReactElement {
	// A label must fit its room, so it grows with the zoom and not with the size of text.
	const textScale = useTextScale()
	const box = useMemo(() => labelBox(polygon), [polygon])
	const room = { width: box.width * viewport.scale, height: box.height * viewport.scale }
	const badged = urgent && Math.min(room.width, room.height) < badgeSize
	const { width, height } = badged ? { width: badgeSize, height: badgeSize } : room
	const { x, y } = toScreen(viewport, box.centre)
	const { text, fontSize, iconSize, lines, inRow } = labelLayout(name, room, !!look.icon)

	return (
		<View
			accessible
			role="img"
			aria-label={look.label ? `${name}: ${look.label}` : name}
			style={[
				styles.label,
				inRow && styles.inRow,
				lines > 1 && styles.wrapping,
				badged && styles.onTop,
				{ left: x - width / 2, top: y - height / 2, width, height },
			]}
		>
			{look.icon && badged && <IconDisc icon={look.icon} tint={look} size={badgeSize} />}
			{look.icon && !badged && <Icon name={look.icon} size={iconSize} color={look.ink} />}
			{text !== null && !badged && (
				<Text
					bold
					center
					color={look.ink}
					numberOfLines={lines}
					style={{ fontSize: fontSize / textScale, lineHeight: (fontSize * 1.25) / textScale }}
				>
					{text}
				</Text>
			)}
		</View>
	)
})

const styles = StyleSheet.create({
	label: { position: "absolute", alignItems: "center", justifyContent: "center" },
	inRow: { flexDirection: "row", gap: theme.spacing.xxs / 2 },
	wrapping: { paddingHorizontal: 3 },
	onTop: { zIndex: 1 },
})
