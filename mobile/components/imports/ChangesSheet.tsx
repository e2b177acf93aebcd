import type { ImportKind, KindSummary } from "@musterbell/core/contract/imports"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { fileKindLook, listingCount } from "../../helpers/importWords"
import { theme } from "../../helpers/theme"
import { Sheet } from "../ui/Sheet"
import { ShortList } from "../ui/ShortList"
import { Text } from "../ui/Text"

type Props = { kind: ImportKind; summary: KindSummary; onClose: () => void }

export function ChangesSheet({ kind, summary, onClose }: Props): ReactElement {
	const sections = [
		{ title: "New", listing: summary.added },
		{ title: "Changed", listing: summary.changed },
		{ title: summary.removed > 0 ? "Removed" : "Not in these files", listing: summary.absent },
	].filter(({ listing }) => listing.count > 0)

	return (
		<Sheet title={fileKindLook[kind].title} onClose={onClose}>
			{sections.length === 0 && <Text muted>Nothing is added or changed.</Text>}
			{sections.map(({ title, listing }) => (
				<View key={title} role="group" aria-label={title} style={styles.section}>
					<View style={styles.head}>
						<Text variant="heading" role="heading" aria-level={3}>
							{title}
						</Text>
						<Text variant="small" muted>
							{listingCount(listing)}
						</Text>
					</View>
					<ShortList first={10} items={listing.first} renderItem={(line, index) => <Text key={index}>{line}</Text>} />
				</View>
			))}
		</Sheet>
	)
}

const styles = StyleSheet.create({
	section: { gap: theme.spacing.xxs },
	head: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		justifyContent: "space-between",
		columnGap: theme.spacing.sm,
		paddingBottom: theme.spacing.xxs,
		borderBottomWidth: 1,
		borderBottomColor: theme.colors.border,
	},
})
