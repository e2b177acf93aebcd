import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useLargeText } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { Icon, type IconName } from "../ui/Icon"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"

export type Segment<Value> = { value: Value; label: string; icon: IconName }

type Props<Value> = { label: string; segments: Segment<Value>[]; value: Value; onChange: (value: Value) => void }

/** One choice of a few, on one line. Where large text leaves no room for every word, the chosen one keeps its own. */
export function Segments<Value extends string>({ label, segments, value, onChange }: Props<Value>): ReactElement {
	const largeText = useLargeText()

	return (
		<View role="radiogroup" aria-label={label} style={styles.segments}>
			{segments.map((segment) => {
				const chosen = segment.value === value
				const ink = chosen ? theme.colors.white : theme.colors.brand
				return (
					<Touchable
						key={segment.value}
						role="radio"
						aria-label={segment.label}
						aria-checked={chosen}
						onPress={() => onChange(segment.value)}
						style={[styles.segment, chosen && styles.chosen]}
					>
						<Icon name={segment.icon} size={20} color={ink} />
						{(chosen || !largeText) && (
							<Text variant="caption" bold color={ink} numberOfLines={1}>
								{segment.label}
							</Text>
						)}
					</Touchable>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create({
	segments: {
		flexGrow: 1,
		flexShrink: 1,
		flexBasis: 220,
		maxWidth: 400,
		flexDirection: "row",
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.sunken,
	},
	segment: {
		flexGrow: 1,
		minHeight: theme.target,
		minWidth: theme.target,
		alignItems: "center",
		justifyContent: "center",
		padding: theme.spacing.xxs,
		borderRadius: theme.radius.md,
	},
	chosen: { backgroundColor: theme.colors.brand },
})
