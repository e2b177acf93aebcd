import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { Text } from "./Text"

export function LoadingState({ label = "Loading…" }: { label?: string }): ReactElement {
	return (
		<View role="status" style={styles.state}>
			<ActivityIndicator size="large" color={theme.colors.brand} aria-hidden />
			<Text muted center>
				{label}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	state: { flexGrow: 1, justifyContent: "center", gap: theme.spacing.sm, padding: theme.spacing.xl },
})
