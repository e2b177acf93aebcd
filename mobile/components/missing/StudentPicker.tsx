import { type ComponentProps, type ReactElement, useMemo } from "react"
import { ownClassFirst } from "../../helpers/roster"
import { useDirectory } from "../../hooks/useDirectory"
import { useRoster } from "../../hooks/useRoster"
import { useUser } from "../../hooks/useUser"
import { PickerSheet } from "../ui/PickerSheet"

type Props = Omit<ComponentProps<typeof PickerSheet<string>>, "options"> & {
	/** The class that the person is taking. */
	classId?: string | null
	/** Students to leave out. */
	without?: string[]
}

/** Searches the device's own copy of the roster, so it works offline. */
export function StudentPicker({ classId = null, without, ...sheet }: Props): ReactElement {
	const roster = useRoster()
	const userId = useUser().id
	const emptyText = useDirectory() ? "The office has not added any students yet." : "The roster has not loaded yet."

	const options = useMemo(() => {
		const leftOut = new Set(without)
		return ownClassFirst(roster, userId, classId)
			.filter(({ id }) => !leftOut.has(id))
			.map(({ id, name }) => ({ value: id, label: name, searchText: name, detail: roster.details.get(id)?.text }))
	}, [roster, userId, classId, without])

	return <PickerSheet multiple searchLabel="Search students" emptyText={emptyText} options={options} {...sheet} />
}
