import { dotted } from "@musterbell/core/lib/words"
import type { AttendanceEntry } from "@musterbell/core/model/attendance"
import type { ReactElement } from "react"
import { theme } from "../../helpers/theme"
import { useRoster } from "../../hooks/useRoster"
import { ListRow } from "../ui/ListRow"
import { SearchList } from "../ui/SearchList"
import { Sheet } from "../ui/Sheet"
import { StudentRow } from "./StudentRow"

type Listed = { id: string; name: string; entry?: AttendanceEntry }
type Props = { title: string; subtitle?: string; students: Listed[]; onClose: () => void }

const order = ["missing", undefined, "elsewhere", "absent", "present"]
const rankOf = ({ entry }: Listed): number => order.indexOf(entry?.status)

export function StudentsSheet({ title, subtitle, students, onClose }: Props): ReactElement {
	const { details } = useRoster()

	function renderStudent({ id, name, entry }: Listed): ReactElement {
		if (entry) return <StudentRow entry={entry} />
		return (
			<ListRow
				divider
				icon="ellipsis-horizontal"
				tint={theme.tints.grey}
				title={name}
				subtitle={dotted("Not yet marked", details.get(id)?.text)}
			/>
		)
	}

	return (
		<Sheet title={title} subtitle={subtitle} onClose={onClose} scroll={false}>
			<SearchList
				label="Search students"
				items={[...students].sort((a, b) => rankOf(a) - rankOf(b))}
				keyOf={({ id }) => id}
				textOf={({ name }) => name}
				renderItem={renderStudent}
				emptyText="There are no students on the roster."
			/>
		</Sheet>
	)
}
