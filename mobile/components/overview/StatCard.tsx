import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useNarrow, useTextScale } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { ProgressBar } from "../ui/ProgressBar"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"

type Props = {
	label: string
	value: number
	total: number
	/** What the rest are: "not reached". */
	restLabel: string
	onPress: () => void
}

/** At the usual text size. With larger text, each card takes a line of its own. */
const leastWidth = 130

export function StatCard({ label, value, total, restLabel, onPress }: Props): ReactElement {
	const flexBasis = leastWidth * useTextScale()
	const narrow = useNarrow()
	const rest = `${total - value} ${restLabel}`

	return (
		<Touchable
			aria-label={`${label}: ${value} of ${total}, ${rest}`}
			onPress={onPress}
			style={[styles.stat, { flexBasis }]}
		>
			<Card style={[styles.card, narrow && styles.tight]}>
				<Text variant="small" muted>
					{label}
				</Text>
				<View style={styles.figureLine}>
					<Text variant="display" style={styles.figure}>
						{value}
						<Text variant="small" muted>{` of\u00a0${total}`}</Text>
					</Text>
					{!narrow && <Icon name="chevron-forward" size={20} color={theme.colors.muted} />}
				</View>
				<ProgressBar value={value} total={total} />
				<Text variant="small" muted style={styles.rest}>
					{rest}
				</Text>
			</Card>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	stat: { flexGrow: 1, flexShrink: 1, borderRadius: theme.radius.lg },
	card: { flexGrow: 1, gap: 2, paddingVertical: theme.spacing.sm },
	tight: { paddingHorizontal: theme.spacing.sm },
	figureLine: { flexDirection: "row", alignItems: "center" },
	figure: { flex: 1 },
	rest: { marginRight: -theme.spacing.xs },
})
