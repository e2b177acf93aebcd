import { importKinds, type ImportKind, type ImportOutcome, type KindSummary } from "@musterbell/core/contract/imports"
import { useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { countOf, fileKindLook } from "../../helpers/importWords"
import { someOf } from "../../helpers/someOf"
import { theme, type Tint } from "../../helpers/theme"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"
import { SwitchRow } from "../ui/SwitchRow"
import { Text } from "../ui/Text"
import { ChangesSheet } from "./ChangesSheet"

type Props = { outcome: ImportOutcome; removing: ImportKind[]; onRemoving: (kinds: ImportKind[]) => void }

export function ImportChanges({ outcome: { status, summary }, removing, onRemoving }: Props): ReactElement {
	const [opened, setOpened] = useState<ImportKind | null>(null)
	const withAbsent = status === "preview" ? importKinds.filter((kind) => summary[kind].absent.count > 0) : []

	function renderKind(kind: ImportKind): ReactElement | null {
		const { title: label, icon } = fileKindLook[kind]
		const counts = countsOf(summary[kind], withAbsent.includes(kind) && removing.includes(kind))
		if (counts.length === 0) return null
		const spoken = `${label}: ${counts.map((count) => count.label).join(", ")}`
		return (
			<ListRow key={kind} divider icon={icon} title={label} accessibilityLabel={spoken} onPress={() => setOpened(kind)}>
				<View style={styles.counts}>
					{counts.map((count) => (
						<Pill key={count.label} {...count} />
					))}
				</View>
			</ListRow>
		)
	}

	return (
		<>
			<Card rows title={status === "preview" ? "What will change" : "What changed"}>
				{importKinds.map(renderKind)}
			</Card>
			{withAbsent.length > 0 && (
				<Card rows title="Not in these files">
					<Text variant="small" muted style={styles.note}>
						They stay unless you remove them.
					</Text>
					{withAbsent.map((kind) => (
						<SwitchRow
							key={kind}
							divider
							label={`Remove ${countOf(summary[kind].absent.count, kind)}`}
							description={someOf(summary[kind].absent.first.slice(0, 3), summary[kind].absent.count)}
							value={removing.includes(kind)}
							onChange={(remove) => onRemoving(remove ? [...removing, kind] : removing.filter((each) => each !== kind))}
						/>
					))}
				</Card>
			)}
			{opened && <ChangesSheet kind={opened} summary={summary[opened]} onClose={() => setOpened(null)} />}
		</>
	)
}

function countsOf(summary: KindSummary, willRemove: boolean): { label: string; tint: Tint }[] {
	const { added, changed, unchanged, leftOut, absent, removed } = summary
	return [
		{ count: added.count, word: "new", tint: theme.tints.greenSoft },
		{ count: changed.count, word: "changed", tint: theme.tints.blueSoft },
		{ count: leftOut, word: "left out", tint: theme.tints.amberSoft },
		{ count: willRemove ? absent.count : 0, word: "to remove", tint: theme.tints.redSoft },
		{ count: removed, word: "removed", tint: theme.tints.redSoft },
		{ count: unchanged, word: "unchanged", tint: theme.tints.greySoft },
	].flatMap(({ count, word, tint }) => (count > 0 ? { label: `${count.toLocaleString("en")} ${word}`, tint } : []))
}

const styles = StyleSheet.create({
	note: { paddingBottom: theme.spacing.xs },
	counts: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.xxs, paddingTop: theme.spacing.xxs },
})
