import { studentBody } from "@musterbell/core/contract/setup"
import type { Student } from "@musterbell/core/model/student"
import { type ReactElement, useMemo } from "react"
import { classChoices } from "../../helpers/choices"
import { studentEffects } from "../../helpers/deleteEffects"
import { useRecordForm } from "../../hooks/useRecordForm"
import type { RecordSheetProps } from "../../types/setup"
import { TextField } from "../ui/TextField"
import { PickManyField } from "./PickManyField"
import { RecordSheet } from "./RecordSheet"

export function StudentSheet(props: RecordSheetProps<Student>): ReactElement {
	const { record: student, records } = props
	const choices = useMemo(() => classChoices(records), [records])
	const classIds = useMemo(
		() => records.classes.filter(({ studentIds }) => student && studentIds.includes(student.id)).map(({ id }) => id),
		[records, student],
	)
	const form = useRecordForm("students", studentBody, { name: "", grade: "", ...student, classIds }, props)

	return (
		<RecordSheet
			form={form}
			saved={student && { name: student.name, deleteEffects: () => studentEffects(student, records) }}
		>
			<TextField
				label="Name"
				autoCapitalize="words"
				autoCorrect={false}
				autoComplete="off"
				autoFocus={!student}
				{...form.text("name")}
			/>
			<TextField
				label="Grade"
				hint="Such as 7, or K."
				autoCapitalize="characters"
				autoCorrect={false}
				{...form.text("grade")}
			/>
			<PickManyField label="Classes" choices={choices} {...form.field("classIds")} />
		</RecordSheet>
	)
}
