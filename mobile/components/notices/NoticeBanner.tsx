import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useStores } from "../../contexts/StoresContext"
import { useNarrow } from "../../contexts/TextScale"
import type { Banner } from "../../helpers/banners"
import { inverse, theme } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useWide } from "../../hooks/useWide"
import { DialButton } from "../live/DialButton"
import { IconButton } from "../ui/IconButton"
import { IconDisc } from "../ui/IconDisc"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"

type Props = { banner: Banner; more: number; brief: boolean }

export function NoticeBanner({ banner, more, brief }: Props): ReactElement {
	const { title, body, look } = banner
	const { notices } = useStores()
	const narrow = useNarrow()
	const oneRow = useWide() || brief
	// A tap leads to the whole of a notice. The app's own message is nowhere else.
	const bodyLines = banner.kind === "message" ? undefined : brief ? 1 : 2
	const dial = banner.kind === "emergencyCall" && <DialButton to="emergency" compact variant="dangerOutline" />
	useAnnouncement(`${title}. ${body}`)

	return (
		<View role="alert" style={[styles.banner, { backgroundColor: look.fill }]}>
			<View style={styles.row}>
				<Touchable onPress={() => notices.open(banner)} style={[styles.main, brief && styles.brief]}>
					{!narrow && <IconDisc icon={look.icon} tint={inverse(look)} size={36} />}
					<View style={styles.words}>
						<Text bold color={look.ink} numberOfLines={brief ? 1 : undefined}>
							{title}
							{more > 0 && <Text variant="small" color={look.ink}>{` · +${more}\u00a0more`}</Text>}
						</Text>
						<Text variant="small" color={look.ink} numberOfLines={bodyLines}>
							{body}
						</Text>
					</View>
				</Touchable>
				{oneRow && dial}
				<IconButton icon="close" label="Dismiss" color={look.ink} onPress={() => notices.dismiss(banner.key)} />
			</View>
			{dial && !oneRow && <View style={styles.dial}>{dial}</View>}
		</View>
	)
}

const styles = StyleSheet.create({
	banner: { flexGrow: 1, flexShrink: 1, justifyContent: "center", borderRadius: theme.radius.md },
	row: { flexDirection: "row", alignItems: "center" },
	main: {
		flex: 1,
		minHeight: 60,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.sm,
		paddingLeft: theme.spacing.sm,
		paddingVertical: theme.spacing.xs,
	},
	brief: { minHeight: theme.target, paddingVertical: 0 },
	words: { flex: 1 },
	dial: { paddingHorizontal: theme.spacing.xs, paddingBottom: theme.spacing.xs },
})
