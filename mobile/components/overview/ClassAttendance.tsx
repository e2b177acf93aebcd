import { dotted } from "@musterbell/core/lib/words"
import type { ClassCount, Headcount, Tally } from "@musterbell/core/live/headcount"
import type { Student } from "@musterbell/core/model/student"
import { useState, type ReactElement } from "react"
import { attendanceLook, type Look } from "../../helpers/alertLook"
import { tallyWords } from "../../helpers/officeWords"
import { periodWords } from "../../helpers/choices"
import { theme } from "../../helpers/theme"
import { Card } from "../ui/Card"
import { EmptyRow } from "../ui/EmptyRow"
import { ListRow } from "../ui/ListRow"
import { ShortList } from "../ui/ShortList"
import { StudentsSheet } from "./StudentsSheet"

type Props = { students: Student[]; count: Headcount }

function lookOf({ missing, unmarked }: Tally): Look {
	if (missing > 0) return attendanceLook.missing
	return unmarked > 0
		? { ...theme.tints.greySoft, icon: "ellipsis-horizontal" }
		: { ...theme.tints.greenSoft, icon: "checkmark" }
}

export function ClassAttendance({ students, count: { classes, entries } }: Props): ReactElement {
	const [openId, setOpenId] = useState<string | null>(null)
	const open = classes.find(({ schoolClass }) => schoolClass.id === openId)
	const enrolled = new Set(open?.schoolClass.studentIds)
	const complete = classes.filter(({ tally }) => tally.unmarked === 0).length

	function renderClass({ schoolClass, tally }: ClassCount): ReactElement {
		const { id, name } = schoolClass
		const look = lookOf(tally)
		return (
			<ListRow
				key={id}
				divider
				icon={look.icon}
				tint={look}
				title={dotted(name, periodWords(schoolClass))}
				subtitle={tallyWords(tally)}
				onPress={() => setOpenId(id)}
			/>
		)
	}

	return (
		<Card rows title="Attendance by class" count={`${complete} of ${classes.length} marked`}>
			<ShortList items={classes} renderItem={renderClass} />
			{classes.length === 0 && <EmptyRow text="This school has no classes yet." />}
			{open && (
				<StudentsSheet
					title={open.schoolClass.name}
					subtitle={tallyWords(open.tally)}
					students={students
						.filter(({ id }) => enrolled.has(id))
						.map((student) => ({ ...student, entry: entries.get(student.id) }))}
					onClose={() => setOpenId(null)}
				/>
			)}
		</Card>
	)
}
