import { counted, dotted } from "@musterbell/core/lib/words"
import type { SchoolClass } from "@musterbell/core/model/schoolClass"
import type { ReactElement } from "react"
import { teaches } from "../../helpers/roster"
import { useCurrentRoom } from "../../hooks/useCurrentRoom"
import { useUser } from "../../hooks/useUser"
import { NO_CLASS } from "../../stores/drafts"
import { PickerSheet } from "../ui/PickerSheet"

type Props = { classes: SchoolClass[]; classId: string | null; onPick: (classId: string) => void; onClose: () => void }

/** The person's own classes first, then those held in their room, which is what a substitute needs. */
export function ClassPicker({ classes, classId, ...sheet }: Props): ReactElement {
	const user = useUser()
	const room = useCurrentRoom()
	const isHere = (each: SchoolClass): boolean => each.roomId === room?.id
	const likelihood = (each: SchoolClass): number => 2 * Number(teaches(user.id, each)) + Number(isHere(each))

	const options = [...classes]
		.sort((a, b) => likelihood(b) - likelihood(a))
		.map((each) => ({
			value: each.id,
			label: each.name,
			detail: dotted(
				teaches(user.id, each) ? "Yours" : isHere(each) && "In this room",
				each.period && `Period ${each.period}`,
				counted(each.studentIds.length, "student"),
			),
		}))
	const noClass = { value: NO_CLASS, label: "No class", detail: "Add the students who are with you" }
	options.splice(classes.filter(likelihood).length, 0, noClass)

	return (
		<PickerSheet
			{...sheet}
			title="Which class is with you?"
			searchLabel="Search classes"
			options={options}
			selected={classId ? [classId] : []}
		/>
	)
}
