import { counted } from "@musterbell/core/lib/words"
import { openRequests } from "@musterbell/core/live/urgentFirst"
import type { Alert, EndOutcome } from "@musterbell/core/model/alert"
import { alertName } from "@musterbell/core/rules/alertName"
import { type ReactElement, useState } from "react"
import { useStores } from "../../contexts/StoresContext"
import { useAction } from "../../hooks/useAction"
import { useLive } from "../../hooks/useLive"
import { ChoiceGroup } from "../ui/ChoiceGroup"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { Message } from "../ui/Message"
import { Text } from "../ui/Text"

type Props = { alert: Alert; onClose: () => void }

const outcomes = [
	{ value: "resolved", label: "Resolved", icon: "checkmark-circle" },
	{ value: "falseAlarm", label: "False alarm", icon: "close-circle" },
] as const

export function EndAlertSheet({ alert: inForce, onClose }: Props): ReactElement {
	const { api, live } = useStores()
	// It ends the alert that it was opened for, never one that replaces it under the finger.
	const [alert] = useState(inForce)
	const [outcome, setOutcome] = useState<EndOutcome>("resolved")
	const missing = useLive(({ attendance }) => attendance.filter(({ status }) => status === "missing").length)
	const waiting = useLive(({ helpRequests }) => openRequests(helpRequests).length)

	const end = useAction(async () => {
		await api.post(`/alerts/${alert.id}/end`, { outcome }).finally(() => void live.refresh(alert.schoolId))
		onClose()
	})

	const name = alertName(alert)
	const unfinished = missing + waiting > 0
	return (
		<ConfirmSheet
			title={`End ${name}?`}
			confirmLabel={unfinished ? `End ${name} anyway` : `End ${name}`}
			cancelLabel="Keep it in force"
			destructive={unfinished}
			busy={end.busy}
			error={end.error}
			onConfirm={end.run}
			onClose={onClose}
		>
			{missing > 0 && (
				<Message kind="warning" title={`${counted(missing, "student is", "students are")} still missing.`} />
			)}
			{waiting > 0 && (
				<Message kind="warning" title={`${counted(waiting, "help request is", "help requests are")} still open.`} />
			)}
			<Text>Everyone at the school will be told that it has ended.</Text>
			<ChoiceGroup label="How did it end?" options={outcomes} value={outcome} onChange={setOutcome} />
		</ConfirmSheet>
	)
}
