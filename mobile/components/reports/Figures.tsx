import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { Text } from "../ui/Text"

export function Figures({ figures }: { figures: { label: string; value: string }[] }): ReactElement {
	return (
		<View style={styles.row}>
			{figures.map(({ label, value }) => (
				<View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
					<Text variant="small" muted>
						{label}
					</Text>
					<Text bold>{value}</Text>
				</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.sm },
	figure: { flexGrow: 1 },
})
