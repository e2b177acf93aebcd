import { counted } from "@musterbell/core/lib/words"
import type { Alert } from "@musterbell/core/model/alert"
import { type ReplyKind, replyKinds } from "@musterbell/core/model/reply"
import { applyTap, noChips } from "@musterbell/core/rules/chips"
import { missingMarks } from "@musterbell/core/rules/studentStatus"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { useStores } from "../../contexts/StoresContext"
import { useNarrow } from "../../contexts/TextScale"
import { pendingTaps } from "../../helpers/pending"
import { theme } from "../../helpers/theme"
import { useAttendance } from "../../hooks/useAttendance"
import { useDraft } from "../../hooks/useDraft"
import { useLive } from "../../hooks/useLive"
import { useOpenAttendance } from "../../hooks/useOpenAttendance"
import { useQueue } from "../../hooks/useQueue"
import { AssistanceSheet } from "../help/AssistanceSheet"
import { ReportMissingSheet } from "../missing/ReportMissingSheet"
import { WereTheyFoundSheet } from "../missing/WereTheyFoundSheet"
import { Message } from "../ui/Message"
import { ReplyChip } from "./ReplyChip"

type Question = "whichHelp" | "whoIsMissing" | "wereTheyFound"

export function ReplyChips({ alert }: { alert: Alert }): ReactElement {
	const { responder, user } = useStores()
	const [question, ask] = useState<Question | null>(null)
	const [{ toReport }] = useDraft(alert.incidentId)
	const openAttendance = useOpenAttendance(alert)
	const gap = useNarrow() ? 6 : theme.spacing.xs

	const sent = useLive((live) => live.replies.find((reply) => reply.userId === user.id))
	const taps = pendingTaps(useQueue(), alert)
	const chips = taps.reduce(applyTap, sent ?? noChips)
	const stillMissing = useAttendance().filter(
		(entry) => entry.incidentId === alert.incidentId && missingMarks(entry).some((mark) => mark.markedBy === user.id),
	)

	function handlePress(kind: ReplyKind): void {
		const selected = !chips.kinds.includes(kind)
		if (selected && kind === "accountedFor") openAttendance({ preMarked: true })
		else if (selected && kind === "needAssistance") ask("whichHelp")
		else if (selected && kind === "studentsMissing") ask("whoIsMissing")
		else if (kind === "studentsMissing" && stillMissing.length > 0) ask("wereTheyFound")
		else responder.tap(alert, { kind, selected })
	}

	const sheet = { alert, onClose: () => ask(null) }
	return (
		<View role="group" aria-label="Your reply" style={{ gap }}>
			{replyKinds.map((kind) => (
				<ReplyChip
					key={kind}
					kind={kind}
					chips={chips}
					pending={taps.some((tap) => tap.kind === kind)}
					onPress={() => handlePress(kind)}
				/>
			))}
			{toReport.length > 0 && question !== "whoIsMissing" && (
				<Message
					kind="warning"
					title="Not reported yet."
					text={`You ticked ${counted(toReport.length, "student")} as missing.`}
					action={{ label: "Continue", onPress: () => ask("whoIsMissing") }}
				/>
			)}
			{question === "whichHelp" && <AssistanceSheet {...sheet} />}
			{question === "whoIsMissing" && <ReportMissingSheet {...sheet} />}
			{question === "wereTheyFound" && (
				<WereTheyFoundSheet {...sheet} entries={stillMissing} onReportMore={() => ask("whoIsMissing")} />
			)}
		</View>
	)
}
