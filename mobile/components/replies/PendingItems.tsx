import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"
import { useStores } from "../../contexts/StoresContext"
import { errandName } from "../../helpers/countingWords"
import { isUrgent } from "../../helpers/pending"
import { theme } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useConnection } from "../../hooks/useConnection"
import { useNow } from "../../hooks/useNow"
import { useQueue } from "../../hooks/useQueue"
import type { QueueItem } from "../../stores/queue"
import { DialButton } from "../live/DialButton"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { Text } from "../ui/Text"

/** On a good link an item is gone before this, and the screen is spared a flash. */
const PATIENCE_MS = 1000
const HEADLINE = "Pending: not sent"

export function PendingItems(): ReactElement | null {
	const items = useQueue()
	const isLive = useConnection().status === "live"
	const now = useNow(PATIENCE_MS)
	const isHeldUp = items.some(({ queuedAt }) => !isLive || now - Date.parse(queuedAt) > PATIENCE_MS)
	return isHeldUp ? <HeldUp items={items} /> : null
}

function HeldUp({ items }: { items: QueueItem[] }): ReactElement {
	const atRisk = useStore(useStores().queue, (queue) => queue.atRisk)
	const urgent = items.some(isUrgent)
	useAnnouncement(HEADLINE)

	return (
		<Card style={styles.card}>
			<View role="status" style={styles.said}>
				<Icon name="time" color={theme.colors.text} />
				<View style={styles.words}>
					<Text bold>{HEADLINE}</Text>
					{items.map((item) => (
						<Text key={item.id} variant="small" bold>
							{errandName(item)}
						</Text>
					))}
					<Text variant="small">
						{urgent && "The office does not know yet. "}
						{atRisk
							? "This device could not save it, so keep Musterbell open."
							: "Musterbell keeps trying while it is open."}
					</Text>
				</View>
			</View>
			{urgent && <DialButton to="office" />}
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { backgroundColor: theme.tones.amberSoft.fill },
	said: { flexDirection: "row", gap: theme.spacing.sm },
	words: { flex: 1, gap: 2 },
})
