import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { Logo } from "../Logo"
import { Card } from "../ui/Card"
import { Screen } from "../ui/Screen"
import { Text } from "../ui/Text"

export function SignInFrame({ footnote, children }: { footnote: string; children: ReactNode }): ReactElement {
	return (
		<Screen>
			<View style={styles.column}>
				<View style={styles.brand}>
					<Logo size={88} />
					<Text variant="display" role="heading" aria-level={1} style={styles.name}>
						Musterbell
					</Text>
					<Text muted center>
						Everyone warned. Everyone counted.
					</Text>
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
		maxWidth: 420,
		alignSelf: "center",
		justifyContent: "center",
		gap: theme.spacing.lg,
	},
	brand: { alignItems: "center" },
	name: { marginTop: theme.spacing.sm },
	card: { paddingHorizontal: 20, paddingVertical: 20 },
})
