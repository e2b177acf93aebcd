import { dotted } from "@musterbell/core/lib/words"
import { useIsFocused } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"
import { useStores } from "../../contexts/StoresContext"
import { errandName } from "../../helpers/countingWords"
import { isUrgent } from "../../helpers/pending"
import { theme } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useConnection } from "../../hooks/useConnection"
import { useCramped } from "../../hooks/useCramped"
import { useNow } from "../../hooks/useNow"
import { useQueue } from "../../hooks/useQueue"
import type { QueueItem } from "../../stores/queue"
import { DialButton } from "../live/DialButton"
import { Icon } from "../ui/Icon"
import { Text } from "../ui/Text"

/** On a good link an item is gone before this, and the screen is spared a flash. */
const PATIENCE_MS = 1000
const HEADLINE = "Pending: not sent"

type Props = {
	/** Runs from edge to edge, below what scrolls, and only where there is room for that. */
	strip?: boolean
}

export function PendingItems({ strip }: Props): ReactElement | null {
	const items = useQueue()
	const isLive = useConnection().status === "live"
	const cramped = useCramped()
	const now = useNow(PATIENCE_MS)
	const isHeldUp = items.some(({ queuedAt }) => !isLive || now - Date.parse(queuedAt) > PATIENCE_MS)
	return isHeldUp && !(strip && cramped) ? <HeldUp items={items} strip={strip} /> : null
}

function HeldUp({ items, strip }: Props & { items: QueueItem[] }): ReactElement {
	const atRisk = useStore(useStores().queue, (queue) => queue.atRisk)
	const urgent = items.filter(isUrgent)
	const names = new Set([...urgent, ...items].map(errandName))
	useAnnouncement(useIsFocused() ? HEADLINE : null)

	return (
		<View style={[styles.ground, strip ? styles.strip : styles.card]}>
			<View role="status" style={styles.said}>
				<Icon name="time" size={20} color={theme.colors.text} />
				<View style={styles.words}>
					<Text bold>{HEADLINE}</Text>
					<Text variant="small" numberOfLines={2}>
						{dotted(...names)}
					</Text>
					{atRisk && (
						<Text variant="small" bold>
							This device could not save it, so keep Musterbell open.
						</Text>
					)}
				</View>
			</View>
			{urgent.length > 0 && <DialButton compact to="office" style={styles.dial} />}
		</View>
	)
}

const styles = StyleSheet.create({
	ground: {
		flexDirection: "row",
		flexWrap: "wrap",
		gap: theme.spacing.xs,
		paddingVertical: theme.spacing.xs,
		backgroundColor: theme.tints.amberSoft.fill,
	},
	strip: { paddingHorizontal: theme.gutter },
	card: { paddingHorizontal: theme.spacing.md, borderRadius: theme.radius.md },
	said: { flexGrow: 1000, flexShrink: 1, flexBasis: 240, flexDirection: "row", alignItems: "center", gap: 10 },
	words: { flex: 1 },
	dial: { flexGrow: 1, flexShrink: 1 },
})
