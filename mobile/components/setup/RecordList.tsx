import { dotted } from "@musterbell/core/lib/words"
import type { Gap } from "@musterbell/core/model/readiness"
import { type ComponentProps, type ComponentType, type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { gapLook } from "../../helpers/gaps"
import { countRecords, type RecordNoun, recordNouns } from "../../helpers/recordNouns"
import { theme } from "../../helpers/theme"
import { useSqueezed } from "../../hooks/useSpace"
import type { RecordSheetProps, SchoolRecords } from "../../types/setup"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import type { IconName } from "../ui/Icon"
import { IconButton } from "../ui/IconButton"
import { ListRow } from "../ui/ListRow"
import { Message } from "../ui/Message"
import { screenStyles } from "../ui/Screen"
import { SearchList } from "../ui/SearchList"
import { NoRecords } from "./NoRecords"
import { SetupPage } from "./SetupPage"

type Props<Item> = {
	noun: RecordNoun
	records: SchoolRecords
	items: Item[]
	/** The line of Readiness that led here. `items` are then those that it is about. */
	gap?: Gap
	nameOf: (item: Item) => string
	/** Shown under the name, and searched with it. */
	detailOf: (item: Item) => string
	extrasOf?: (item: Item) => Pick<ComponentProps<typeof ListRow>, "right" | "children">
	Sheet: ComponentType<RecordSheetProps<Item>>
	onAdded?: (item: Item) => void
	/** Under the list, or in the header while the keyboard leaves no room there. */
	action?: { label: string; icon: IconName; variant?: "secondary"; onPress: () => void }
}

/** Search, add, edit and delete, for any kind of record. */
export function RecordList<Item extends { id: string }>(props: Props<Item>): ReactElement {
	const { noun, records, items, gap, nameOf, detailOf, extrasOf, Sheet, onAdded, action } = props
	const { title, one, many } = recordNouns[noun]
	const squeezed = useSqueezed()
	const [editing, setEditing] = useState<{ record?: Item } | null>(null)
	const [outcome, setOutcome] = useState<string | null>(null)

	function handleEdit(record?: Item): void {
		setOutcome(null)
		setEditing({ record })
	}

	function handleDone(verb: string, item: Item): void {
		// A slow save may finish after another record has been opened.
		setEditing((open) => (open === editing ? null : open))
		setOutcome(`${verb} ${nameOf(item)}.`)
		if (!editing?.record) onAdded?.(item)
	}

	function renderRow(item: Item, index: number): ReactElement {
		const row = { title: nameOf(item), subtitle: detailOf(item), ...extrasOf?.(item) }
		return <ListRow {...row} divider={index > 0} onPress={() => handleEdit(item)} />
	}

	const fix = gap && items.length > 0 && (
		<Message strip kind="warning" icon={gapLook[gap].icon} text={gapLook[gap].fix} />
	)
	const buttons = (
		<>
			{action && squeezed && <IconButton outlined {...action} />}
			<Button compact icon="add" label="Add" accessibilityLabel={`Add ${one}`} onPress={() => handleEdit()} />
		</>
	)
	const record = editing?.record
	return (
		<>
			<SetupPage
				title={title}
				subtitle={dotted(gap && gapLook[gap].label, countRecords(noun, items.length))}
				right={buttons}
				strips={outcome ? <Message strip kind="success" text={outcome} /> : fix}
				footer={action && !squeezed && <Button {...action} />}
				scroll={items.length === 0}
			>
				{items.length === 0 ? (
					<NoRecords noun={noun} gap={gap} onAdd={() => handleEdit()} />
				) : (
					<View style={[screenStyles.content, styles.fill]}>
						<Card style={styles.list}>
							<SearchList
								label={`Search ${title.toLowerCase()}`}
								items={items}
								keyOf={({ id }) => id}
								textOf={(item) => `${nameOf(item)} ${detailOf(item)}`}
								renderItem={renderRow}
								emptyText={`No ${many} yet`}
							/>
						</Card>
					</View>
				)}
			</SetupPage>
			{editing && (
				<Sheet
					record={record}
					records={records}
					onSaved={(saved) => handleDone(record ? "Saved" : "Added", saved)}
					onDeleted={(deleted) => handleDone("Deleted", deleted)}
					onClose={() => setEditing(null)}
				/>
			)}
		</>
	)
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	list: { flexShrink: 1, gap: theme.spacing.xxs, paddingBottom: theme.spacing.xxs },
})
