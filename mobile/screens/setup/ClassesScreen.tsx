import { dotted } from "@musterbell/core/lib/words"
import type { ReactElement } from "react"
import { ClassSheet } from "../../components/setup/ClassSheet"
import { RecordList } from "../../components/setup/RecordList"
import { WithRecords } from "../../components/setup/WithRecords"
import { labelsOf, periodWords, roomChoices, staffChoices } from "../../helpers/choices"
import { countRecords } from "../../helpers/recordNouns"
import type { SchoolRecords } from "../../types/setup"

function renderList(records: SchoolRecords): ReactElement {
	const teacherName = labelsOf(staffChoices(records))
	const roomName = labelsOf(roomChoices(records))
	return (
		<RecordList
			noun="classes"
			records={records}
			items={records.classes}
			nameOf={({ name }) => name}
			detailOf={(each) =>
				dotted(
					periodWords(each),
					teacherName(each.teacherId) ?? "No teacher",
					roomName(each.roomId),
					countRecords("students", each.studentIds.length),
				)
			}
			Sheet={ClassSheet}
		/>
	)
}

export function ClassesScreen(): ReactElement {
	return <WithRecords title="Classes">{renderList}</WithRecords>
}
