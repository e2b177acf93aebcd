import { classBody } from "@musterbell/core/contract/setup"
import type { SchoolClass } from "@musterbell/core/model/schoolClass"
import { type ReactElement, useMemo } from "react"
import { roomChoices, staffChoices, studentChoices } from "../../helpers/choices"
import { classEffects } from "../../helpers/deleteEffects"
import { useRecordForm } from "../../hooks/useRecordForm"
import type { RecordSheetProps } from "../../types/setup"
import { TextField } from "../ui/TextField"
import { PickField } from "./PickField"
import { PickManyField } from "./PickManyField"
import { RecordSheet } from "./RecordSheet"

const blank: Omit<SchoolClass, "id" | "schoolId"> = {
	name: "",
	teacherId: null,
	coTeacherIds: [],
	period: "",
	roomId: null,
	studentIds: [],
}

export function ClassSheet(props: RecordSheetProps<SchoolClass>): ReactElement {
	const { record, records } = props
	const form = useRecordForm("classes", classBody, record ?? blank, props)
	const students = useMemo(() => studentChoices(records), [records])
	const staff = staffChoices(records)
	const colleagues = staff.filter(({ value }) => value !== form.draft.teacherId)

	return (
		<RecordSheet
			form={form}
			saved={record && { name: record.name, deleteEffects: () => classEffects(record, records) }}
		>
			<TextField label="Name" autoCapitalize="words" autoFocus={!record} {...form.text("name")} />
			<PickField label="Teacher" none="No teacher" choices={staff} {...form.field("teacherId")} />
			<PickManyField label="Students" choices={students} {...form.field("studentIds")} />
			<PickField label="Room" none="No room" choices={roomChoices(records)} {...form.field("roomId")} />
			<TextField label="Period" hint="Such as 3, or Morning. It may stay empty." {...form.text("period")} />
			<PickManyField label="Co-teachers" choices={colleagues} {...form.field("coTeacherIds")} />
		</RecordSheet>
	)
}
