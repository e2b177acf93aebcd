import { useMemo, useState, type ReactElement } from "react"
import { FlatList } from "react-native"
import { search, searchDebounceMs } from "../../helpers/search"
import { useDebounced } from "../../hooks/useDebounced"
import { EmptyState } from "./EmptyState"
import { SearchField } from "./SearchField"

type Props<Item> = {
	label: string
	items: readonly Item[]
	keyOf: (item: Item) => string
	textOf: (item: Item) => string
	renderItem: (item: Item, index: number) => ReactElement
	emptyText: string
}

/** A search field over a list of any length, for a sheet or screen that does not scroll itself. */
export function SearchList<Item>({ label, items, keyOf, textOf, renderItem, emptyText }: Props<Item>): ReactElement {
	const [query, setQuery] = useState("")
	const settled = useDebounced(query, searchDebounceMs)
	const found = useMemo(() => search(items, settled, textOf), [items, settled, textOf])

	return (
		<>
			<SearchField label={label} value={query} onChangeText={setQuery} />
			<FlatList
				tabIndex={0}
				data={found}
				keyExtractor={keyOf}
				renderItem={({ item, index }) => renderItem(item, index)}
				initialNumToRender={14}
				windowSize={7}
				keyboardShouldPersistTaps="handled"
				ListEmptyComponent={
					items.length === 0 ? (
						<EmptyState icon="file-tray-outline" title={emptyText} />
					) : (
						<EmptyState icon="search" title="No match" message="Check the spelling, or type fewer letters." />
					)
				}
			/>
		</>
	)
}
