import { useState, type ReactElement, type ReactNode } from "react"
import { FlatList } from "react-native"
import { search } from "../../helpers/search"
import { theme } from "../../helpers/theme"
import { EmptyState } from "./EmptyState"
import { Icon, type IconName } from "./Icon"
import { ListRow } from "./ListRow"
import { SearchField } from "./SearchField"
import { Sheet } from "./Sheet"
import { Touchable } from "./Touchable"

type Option<Value> = { value: Value; label: string; detail?: string | null; icon?: IconName }

type ListProps<Value> = {
	options: readonly Option<Value>[]
	selected: readonly Value[]
	/** Called with the row that was tapped. Closing, or toggling one of several, is the caller's to do. */
	onPick: (value: Value) => void
	multiple?: boolean
	searchLabel?: string
	emptyText?: string
}

type Props<Value> = ListProps<Value> & { visible?: boolean; title: string; onClose: () => void; footer?: ReactNode }

export function PickerSheet<Value>({ visible, title, onClose, footer, ...list }: Props<Value>): ReactElement {
	return (
		<Sheet visible={visible} title={title} onClose={onClose} footer={footer} scroll={false}>
			<PickerList {...list} />
		</Sheet>
	)
}

function PickerList<Value>(props: ListProps<Value>): ReactElement {
	const { options, selected, onPick, multiple, searchLabel = "Search", emptyText = "Nothing to choose yet." } = props
	const [query, setQuery] = useState("")
	const found = search(options, query, (option) => `${option.label} ${option.detail ?? ""}`)

	function renderOption({ item, index }: { item: Option<Value>; index: number }): ReactElement {
		const checked = selected.includes(item.value)
		const [on, off]: [IconName, IconName] = multiple
			? ["checkbox", "square-outline"]
			: ["checkmark-circle", "ellipse-outline"]
		const tick = (
			<Icon name={checked ? on : off} size={26} color={checked ? theme.colors.brand : theme.colors.outline} />
		)
		return (
			<Touchable role={multiple ? "checkbox" : "radio"} aria-checked={checked} onPress={() => onPick(item.value)}>
				<ListRow title={item.label} subtitle={item.detail} icon={item.icon} divider={index > 0} right={tick} />
			</Touchable>
		)
	}

	return (
		<>
			<SearchField label={searchLabel} value={query} onChangeText={setQuery} />
			<FlatList
				data={found}
				keyExtractor={(option) => String(option.value)}
				renderItem={renderOption}
				initialNumToRender={14}
				keyboardShouldPersistTaps="handled"
				ListEmptyComponent={
					options.length === 0 ? (
						<EmptyState icon="file-tray-outline" title={emptyText} />
					) : (
						<EmptyState icon="search" title="No match" message="Check the spelling, or type fewer letters." />
					)
				}
			/>
		</>
	)
}
