import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { Spinner } from "./Spinner"
import { Text } from "./Text"

export function LoadingState({ label = "Loading…" }: { label?: string }): ReactElement {
	return (
		<View role="status" style={styles.state}>
			<Spinner large color={theme.colors.brand} />
			<Text muted center>
				{label}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	state: { flexGrow: 1, justifyContent: "center", gap: theme.spacing.sm, padding: theme.spacing.xl },
})
