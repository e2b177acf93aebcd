import { dotted } from "@musterbell/core/lib/words"
import type { ReactElement } from "react"
import { RecordList } from "../../components/setup/RecordList"
import { StudentSheet } from "../../components/setup/StudentSheet"
import { WithRecords } from "../../components/setup/WithRecords"
import { gradeWords } from "../../helpers/choices"
import { countRecords } from "../../helpers/recordNouns"
import type { ScreenProps } from "../../types/navigation"
import type { SchoolRecords } from "../../types/setup"

function classNamesByStudent({ students, classes }: SchoolRecords): Map<string, string[]> {
	const names = new Map<string, string[]>(students.map(({ id }) => [id, []]))
	for (const { name, studentIds } of classes) for (const id of studentIds) names.get(id)?.push(name)
	return names
}

function classWords(names: string[] = []): string {
	return names.length > 1 ? countRecords("classes", names.length) : (names[0] ?? "In no class")
}

export function StudentsScreen({ route }: ScreenProps<"Students">): ReactElement {
	const gap = route.params?.gap

	function renderList(records: SchoolRecords): ReactElement {
		const classNames = classNamesByStudent(records)
		return (
			<RecordList
				noun="students"
				records={records}
				gap={gap}
				items={gap ? records.students.filter(({ id }) => classNames.get(id)?.length === 0) : records.students}
				nameOf={({ name }) => name}
				detailOf={(student) => dotted(gradeWords(student), classWords(classNames.get(student.id)))}
				Sheet={StudentSheet}
			/>
		)
	}

	return <WithRecords title="Students">{renderList}</WithRecords>
}
