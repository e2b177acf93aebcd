import type { ImportKind, KindSummary } from "@musterbell/core/contract/imports"
import type { ReactElement } from "react"
import { View } from "react-native"
import { fileKindLook, namesIn } from "../../helpers/importWords"
import { Sheet } from "../ui/Sheet"
import { Text } from "../ui/Text"

type Props = { kind: ImportKind; summary: KindSummary; onClose: () => void }

export function ChangesSheet({ kind, summary, onClose }: Props): ReactElement {
	const sections = [
		{ title: "Changed", listing: summary.changed },
		{ title: summary.removed > 0 ? "Removed" : "Not in these files", listing: summary.absent },
		{ title: "New", listing: summary.added },
	].filter(({ listing }) => listing.count > 0)

	return (
		<Sheet title={fileKindLook[kind].title} onClose={onClose}>
			{sections.length === 0 && <Text muted>Nothing is added or changed.</Text>}
			{sections.map(({ title, listing }) => (
				<View key={title}>
					<Text variant="heading" role="heading" aria-level={3}>
						{title}
					</Text>
					<Text>{namesIn(listing).join("\n")}</Text>
				</View>
			))}
		</Sheet>
	)
}
