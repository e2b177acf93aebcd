import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import type { Look } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { Button } from "./Button"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

const kinds = {
	offline: { ...theme.tints.amberSoft, icon: "cloud-offline" },
	warning: { ...theme.tints.amberSoft, icon: "warning" },
	error: { ...theme.tints.redSoft, icon: "alert-circle" },
	success: { ...theme.tints.greenSoft, icon: "checkmark-circle" },
	info: { ...theme.tints.brandSoft, icon: "information-circle" },
} satisfies Record<string, Look>

type Props = {
	kind: keyof typeof kinds
	/** The bold opening words. */
	title?: string
	text?: string
	icon?: IconName
	action?: { label: string; onPress: () => void; busy?: boolean }
	/** Runs from edge to edge, under a header. */
	strip?: boolean
}

export function Message({ kind, title, text, icon, action, strip }: Props): ReactElement {
	const look = kinds[kind]
	// An iPhone has no live regions, so how something turned out is said aloud.
	const isOutcome = kind === "error" || kind === "success"
	useAnnouncement(isOutcome ? [title, text].filter(Boolean).join(" ") : null)

	return (
		<View
			role={kind === "error" ? "alert" : "status"}
			aria-live={isOutcome ? undefined : "polite"}
			style={[styles.message, strip && styles.strip, { backgroundColor: look.fill }]}
		>
			<View style={styles.said}>
				<Icon name={icon ?? look.icon} size={20} color={look.ink} />
				<Text variant="small" color={look.ink} style={styles.words}>
					<Text variant="small" bold color={look.ink}>
						{title}
					</Text>
					{title && text ? ` ${text}` : text}
				</Text>
			</View>
			{action && <Button compact variant="secondary" {...action} />}
		</View>
	)
}

const styles = StyleSheet.create({
	message: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		gap: theme.spacing.xs,
		paddingHorizontal: theme.spacing.md,
		paddingVertical: 10,
		borderRadius: theme.radius.md,
	},
	strip: { paddingHorizontal: theme.gutter, borderRadius: 0 },
	said: { flexGrow: 1, flexShrink: 1, flexBasis: 170, flexDirection: "row", alignItems: "center", gap: 10 },
	words: { flex: 1 },
})
