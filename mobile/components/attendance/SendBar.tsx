import { dotted } from "@musterbell/core/lib/words"
import type { AttendanceStatus } from "@musterbell/core/model/attendance"
import { faultIn } from "@musterbell/core/rules/attendanceSheet"
import type { ReactElement } from "react"
import { theme } from "../../helpers/theme"
import type { AttendanceSheet } from "../../hooks/useAttendanceSheet"
import { PendingItems } from "../replies/PendingItems"
import { Button } from "../ui/Button"
import { Message } from "../ui/Message"
import { Text } from "../ui/Text"

type Props = { sheet: AttendanceSheet; onShowRow: (index: number) => void; onDone: () => void }

export function SendBar({ sheet: { rows, preMarked, send }, onShowRow, onDone }: Props): ReactElement {
	const faulty = rows.find(faultIn)
	const hasNews = preMarked || rows.some((row) => row.edit)
	const isDone = !hasNews && rows.some((row) => row.sent)
	const isPending = rows.some((row) => row.entry?.syncState === "pending")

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
			{isDone &&
				(isPending ? <PendingItems /> : <Message kind="success" icon="checkmark-done" title="Sent to the office" />)}
			{isDone ? (
				<Button label="Done" variant="secondary" onPress={onDone} />
			) : (
				<Button
					label="Send attendance"
					disabled={!hasNews}
					onPress={faulty ? () => onShowRow(rows.indexOf(faulty)) : send}
				/>
			)}
		</>
	)
}
