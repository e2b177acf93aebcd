import type { Alert } from "@musterbell/core/model/alert"
import type { ReactElement } from "react"
import { useDirectory } from "../../hooks/useDirectory"
import { useDraft } from "../../hooks/useDraft"
import { useOpenAttendance } from "../../hooks/useOpenAttendance"
import { classesWithEdits } from "../../stores/drafts"
import { Message } from "../ui/Message"

/** A new alert or a restart takes people away from a half-filled sheet. This leads them back. */
export function UnsentAttendance({ alert }: { alert: Alert }): ReactElement[] {
	const [draft] = useDraft(alert.incidentId)
	const classes = useDirectory()?.classes
	const openAttendance = useOpenAttendance(alert)

	return classesWithEdits(draft).map((classId) => (
		<Message
			key={classId}
			kind="warning"
			title="Attendance not sent."
			text={classes?.find(({ id }) => id === classId)?.name}
			action={{ label: "Continue", onPress: () => openAttendance({ classId }) }}
		/>
	))
}
