import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { Text } from "./Text"

export function EmptyRow({ text }: { text: string }): ReactElement {
	return (
		<Text variant="small" muted style={styles.text}>
			{text}
		</Text>
	)
}

const styles = StyleSheet.create({ text: { paddingBottom: theme.spacing.sm } })
