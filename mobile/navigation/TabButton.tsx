import type { ReactElement } from "react"
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native"
import { IconDisc } from "../components/ui/IconDisc"
import { Text } from "../components/ui/Text"
import { Touchable } from "../components/ui/Touchable"
import { theme } from "../helpers/theme"
import type { TabName } from "../types/navigation"
import { tabIcons } from "./tabs"

type Props = {
	name: TabName
	active: boolean
	urgent: boolean
	/** How far the label may grow with large text. */
	maxScale?: number
	onPress: () => void
	style?: StyleProp<ViewStyle>
}

const { colors, tints } = theme
const calmTints = { active: tints.brand, idle: { fill: colors.surface, ink: colors.muted } }
const urgentTints = { active: tints.red, idle: tints.redSoft }

export function TabButton({ name, active, urgent, maxScale, onPress, style }: Props): ReactElement {
	const state = active ? "active" : "idle"
	const tint = (urgent ? urgentTints : calmTints)[state]

	return (
		<Touchable
			role="tab"
			aria-label={name}
			aria-selected={active}
			accessibilityHint={urgent ? "An alert is in force" : undefined}
			accessibilityShowsLargeContentViewer
			accessibilityLargeContentTitle={name}
			onPress={onPress}
			style={[styles.tab, style]}
		>
			<IconDisc icon={tabIcons[name][urgent ? "active" : state]} tint={tint} size={44} />
			<Text
				variant="caption"
				bold={active}
				color={active ? tint.fill : tint.ink}
				numberOfLines={1}
				maxFontSizeMultiplier={maxScale}
			>
				{name}
			</Text>
		</Touchable>
	)
}

const styles = StyleSheet.create({ tab: { alignItems: "center", paddingVertical: theme.spacing.xs } })
