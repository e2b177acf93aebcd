import type { ComponentProps, ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { Icon, type IconName } from "./Icon"
import { ListRow } from "./ListRow"
import { RadioGroup } from "./RadioGroup"
import { SearchList } from "./SearchList"
import { Sheet } from "./Sheet"
import { Touchable } from "./Touchable"

type Option<Value> = {
	value: Value
	label: string
	detail?: string | null
	icon?: IconName
	/** Searched in place of the label and the detail. */
	searchText?: string
}

type Props<Value> = Omit<ComponentProps<typeof Sheet>, "scroll" | "children"> & {
	options: readonly Option<Value>[]
	selected: readonly Value[]
	/** Called with the row that was tapped. Closing, or toggling one of several, is the caller's to do. */
	onPick: (value: Value) => void
	multiple?: boolean
	searchLabel?: string
	emptyText?: string
}

const textOf = ({ label, detail, searchText }: Option<unknown>): string => searchText ?? `${label} ${detail ?? ""}`

export function PickerSheet<Value>(props: Props<Value>): ReactElement {
	const {
		options,
		selected,
		onPick,
		multiple,
		searchLabel = "Search",
		emptyText = "Nothing to choose yet.",
		...sheet
	} = props
	const [on, off]: [IconName, IconName] = multiple
		? ["checkbox", "square-outline"]
		: ["checkmark-circle", "ellipse-outline"]

	function renderOption(option: Option<Value>, index: number): ReactElement {
		const checked = selected.includes(option.value)
		const tick = (
			<Icon name={checked ? on : off} size={26} color={checked ? theme.colors.brand : theme.colors.outline} />
		)
		return (
			<Touchable role={multiple ? "checkbox" : "radio"} aria-checked={checked} onPress={() => onPick(option.value)}>
				<ListRow title={option.label} subtitle={option.detail} icon={option.icon} divider={index > 0} right={tick} />
			</Touchable>
		)
	}

	const list = (
		<SearchList
			label={searchLabel}
			items={options}
			keyOf={(option) => String(option.value)}
			textOf={textOf}
			renderItem={renderOption}
			emptyText={emptyText}
		/>
	)
	return (
		<Sheet {...sheet} scroll={false}>
			{multiple ? (
				list
			) : (
				<RadioGroup aria-label={sheet.title} style={styles.group}>
					{list}
				</RadioGroup>
			)}
		</Sheet>
	)
}

const styles = StyleSheet.create({ group: { flex: 1, gap: theme.spacing.xs } })
