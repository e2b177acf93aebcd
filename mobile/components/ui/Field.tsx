import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { Text } from "./Text"

type Props = {
	label: string
	hint?: string
	error?: string | null
	counter?: string
	/** Given to the hint or the error, for the input to point at. */
	noteId?: string
	children: ReactNode
}

/** The label above an input, and its hint or error below. */
export function Field({ label, hint, error, counter, noteId, children }: Props): ReactElement {
	useAnnouncement(error && `${label}: ${error}`)

	return (
		<View style={styles.field}>
			<View style={styles.head}>
				<Text bold style={styles.label}>
					{label}
				</Text>
				{!!counter && (
					<Text variant="caption" muted>
						{counter}
					</Text>
				)}
			</View>
			{children}
			{!!error && (
				<Text id={noteId} role="alert" variant="small" bold color={theme.colors.red}>
					{error}
				</Text>
			)}
			{!!hint && !error && (
				<Text id={noteId} variant="small" muted>
					{hint}
				</Text>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	field: { gap: 6 },
	head: { flexDirection: "row", alignItems: "baseline", gap: theme.spacing.xs },
	label: { flex: 1 },
})
