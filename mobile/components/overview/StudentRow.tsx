import type { AttendanceEntry } from "@musterbell/core/model/attendance"
import { can } from "@musterbell/core/rules/permissions"
import { memo, type ReactElement } from "react"
import { attendanceLook } from "../../helpers/alertLook"
import { dotted, markLines } from "../../helpers/officeWords"
import { theme } from "../../helpers/theme"
import { useTimeZone } from "../../hooks/useTimeZone"
import { useUser } from "../../hooks/useUser"
import { ListRow } from "../ui/ListRow"
import { FoundButton } from "./FoundButton"

/** Only a missing student gets a strong colour, so that the eye goes there first. */
const tones = {
	missing: theme.tones.purple,
	elsewhere: theme.tones.blueSoft,
	absent: theme.tones.greySoft,
	present: theme.tones.greenSoft,
}

export const StudentRow = memo(function StudentRow({ entry }: { entry: AttendanceEntry }): ReactElement {
	const mayMark = can(useUser().role, "respond")
	const { icon, label } = attendanceLook[entry.status]

	return (
		<ListRow
			divider
			icon={icon}
			tone={tones[entry.status]}
			title={dotted(entry.studentName, label, entry.wasMissingLate && entry.isDrill && "Drill")}
			subtitle={markLines(entry, useTimeZone()).join("\n")}
			right={mayMark && entry.status === "missing" && <FoundButton entry={entry} />}
		/>
	)
})
