import { dotted } from "@musterbell/core/lib/words"
import type { AttendanceStatus } from "@musterbell/core/model/attendance"
import { faultIn } from "@musterbell/core/rules/attendanceSheet"
import type { ReactElement } from "react"
import { theme } from "../../helpers/theme"
import type { AttendanceSheet } from "../../hooks/useAttendanceSheet"
import { PendingItems } from "../replies/PendingItems"
import { Message } from "../ui/Message"
import { Text } from "../ui/Text"

export function AttendanceSummary({ sheet: { rows, stage } }: { sheet: AttendanceSheet }): ReactElement {
	const faulty = rows.find(faultIn)

	function count(status: AttendanceStatus | null): string | false {
		const { length } = rows.filter((row) => row.status === status)
		return length > 0 && `${length}\u00a0${status ?? "not marked"}`
	}
	const [missing, rest] = [count("missing"), dotted(count("present"), count("elsewhere"), count("absent"), count(null))]

	return (
		<>
			<Text variant="small" muted center>
				<Text variant="small" bold color={theme.colors.purple}>
					{missing}
				</Text>
				{missing && rest ? ` · ${rest}` : rest}
			</Text>
			{faulty && (
				<Text variant="small" bold center color={theme.colors.red}>
					{faulty.student.name}: {faultIn(faulty)}
				</Text>
			)}
			{stage === "pending" && <PendingItems />}
			{stage === "sent" && rows.every((row) => row.status) && (
				<Message kind="success" icon="checkmark-done" title="Sent to the office" />
			)}
		</>
	)
}
