import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useTextScale } from "../../contexts/TextScale"
import { theme, type Tint } from "../../helpers/theme"
import { useCramped } from "../../hooks/useCramped"
import { Button } from "./Button"
import type { IconName } from "./Icon"
import { IconDisc } from "./IconDisc"
import { Text } from "./Text"

type Props = {
	icon: IconName
	tint?: Tint
	title: string
	message?: string
	action?: { label: string; onPress: () => void; icon?: IconName }
	children?: ReactNode
}

const WORDS_WIDTH = 380

export function BlankSlate({ icon, tint, title, message, action, children }: Props): ReactElement {
	const cramped = useCramped()
	const maxWidth = WORDS_WIDTH * useTextScale()

	return (
		<View style={[styles.state, cramped && styles.cramped]}>
			<IconDisc icon={icon} tint={tint} size={cramped ? 56 : 88} />
			<View style={[styles.words, { maxWidth }]}>
				<Text variant="heading" center>
					{title}
				</Text>
				{!!message && (
					<Text muted center>
						{message}
					</Text>
				)}
			</View>
			{action && <Button {...action} />}
			{children}
		</View>
	)
}

const styles = StyleSheet.create({
	state: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: theme.spacing.md,
		padding: theme.spacing.lg,
	},
	cramped: { gap: theme.spacing.sm, padding: theme.spacing.xs, paddingHorizontal: theme.spacing.md },
	words: { width: "100%", gap: theme.spacing.xxs },
})
