import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useLargeText } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { Icon, type IconName } from "../ui/Icon"
import { RadioGroup } from "../ui/RadioGroup"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"

export type Segment<Value> = { value: Value; label: string; icon: IconName }

type Props<Value> = {
	label: string
	segments: Segment<Value>[]
	value: Value
	onChange: (value: Value) => void
	/** Buttons in place of radios, which leaves the arrow keys free for other work. */
	buttons?: boolean
}

/** One choice of a few, on one line. Where large text leaves no room for every word, the chosen one keeps its own. */
export function Segments<Value extends string>(props: Props<Value>): ReactElement {
	const { label, segments, value, onChange, buttons } = props
	const largeText = useLargeText()
	const Group = buttons ? View : RadioGroup

	return (
		<Group role={buttons ? "group" : "radiogroup"} aria-label={label} style={styles.segments}>
			{segments.map((segment) => {
				const chosen = segment.value === value
				const ink = chosen ? theme.colors.white : theme.colors.brand
				const state: object = buttons
					? { "aria-pressed": chosen, accessibilityState: { selected: chosen } }
					: { role: "radio", "aria-checked": chosen }
				return (
					<Touchable
						key={segment.value}
						aria-label={segment.label}
						{...state}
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
		</Group>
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
