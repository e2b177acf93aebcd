import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { DialButton } from "../live/DialButton"
import { Text } from "../ui/Text"

export function EmergencyCall(): ReactElement {
	return (
		<View style={styles.row}>
			<Text variant="small" muted style={styles.words}>
				Musterbell does not call emergency services.
			</Text>
			<DialButton to="emergency" compact />
		</View>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: theme.spacing.xs },
	words: { flexGrow: 1, flexBasis: 140 },
})
