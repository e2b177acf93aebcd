import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useTextScale } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { useCramped } from "../../hooks/useCramped"
import { Logo } from "../Logo"
import { Card } from "../ui/Card"
import { Screen } from "../ui/Screen"
import { Text } from "../ui/Text"

const COLUMN_WIDTH = 420

/** Where there is little room the name takes one line, so that the form and its answer are in sight. */
export function SignInFrame({ footnote, children }: { footnote: string; children: ReactNode }): ReactElement {
	const cramped = useCramped()
	const maxWidth = COLUMN_WIDTH * useTextScale()

	return (
		<Screen>
			<View style={[styles.column, { maxWidth }]}>
				<View style={[styles.brand, cramped && styles.oneLine]}>
					<Logo size={cramped ? 44 : 88} />
					<Text variant={cramped ? "title" : "display"} role="heading" aria-level={1} style={!cramped && styles.name}>
						Musterbell
					</Text>
					{!cramped && (
						<Text muted center>
							Everyone warned. Everyone counted.
						</Text>
					)}
				</View>
				<Card style={styles.card}>{children}</Card>
				<Text variant="small" muted center>
					{footnote}
				</Text>
			</View>
		</Screen>
	)
}

const styles = StyleSheet.create({
	column: {
		flexGrow: 1,
		width: "100%",
		alignSelf: "center",
		justifyContent: "center",
		gap: theme.spacing.lg,
	},
	brand: { alignItems: "center" },
	oneLine: { flexDirection: "row", justifyContent: "center", gap: theme.spacing.sm },
	name: { marginTop: theme.spacing.sm },
	card: { paddingHorizontal: 20, paddingVertical: 20 },
})
