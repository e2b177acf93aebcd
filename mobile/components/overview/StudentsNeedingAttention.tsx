import type { AttendanceEntry } from "@musterbell/core/model/attendance"
import { entryKey } from "@musterbell/core/rules/studentStatus"
import type { ReactElement } from "react"
import { Card } from "../ui/Card"
import { EmptyRow } from "../ui/EmptyRow"
import { ShortList } from "../ui/ShortList"
import { StudentRow } from "./StudentRow"

type Props = { entries: AttendanceEntry[] }

export function StudentsNeedingAttention({ entries }: Props): ReactElement {
	return (
		<Card rows title="Students needing attention" count={entries.length}>
			<AttentionRows entries={entries} />
			{entries.length === 0 && <EmptyRow text="Nobody is reported missing, elsewhere or absent." />}
		</Card>
	)
}

/** A missing student is never behind "Show more". */
export function AttentionRows({ entries }: Props): ReactElement {
	const missing = entries.filter((entry) => entry.status === "missing").length
	return (
		<ShortList
			items={entries}
			first={missing + 4}
			renderItem={(entry) => <StudentRow key={entryKey(entry)} entry={entry} />}
		/>
	)
}
