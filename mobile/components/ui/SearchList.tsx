import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from "react"
import { FlatList, StyleSheet, View } from "react-native"
import { search, searchDebounceMs } from "../../helpers/search"
import { theme } from "../../helpers/theme"
import { useDebounced } from "../../hooks/useDebounced"
import { BlankSlate } from "./BlankSlate"
import { SearchField } from "./SearchField"

type Props<Item> = {
	label: string
	items: readonly Item[]
	keyOf: (item: Item) => string
	textOf: (item: Item) => string
	renderItem: (item: Item, index: number) => ReactElement
	emptyText: string
}

/** A sheet with no room for its title puts its Close button here. */
export const BesideSearch = createContext<ReactNode>(null)

/** A search field over a list of any length, for a sheet or screen that does not scroll itself. */
export function SearchList<Item>({ label, items, keyOf, textOf, renderItem, emptyText }: Props<Item>): ReactElement {
	const [query, setQuery] = useState("")
	const settled = useDebounced(query, searchDebounceMs)
	const found = useMemo(() => search(items, settled, textOf), [items, settled, textOf])

	return (
		<>
			<View style={styles.line}>
				<View style={styles.field}>
					<SearchField label={label} value={query} onChangeText={setQuery} />
				</View>
				{use(BesideSearch)}
			</View>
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
						<BlankSlate icon="file-tray-outline" title={emptyText} />
					) : (
						<BlankSlate icon="search" title="No match" message="Check the spelling, or type fewer letters." />
					)
				}
			/>
		</>
	)
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "center", gap: theme.spacing.xxs },
	field: { flex: 1 },
})
