import type { ReactElement } from "react"
import { useSendWords } from "../../hooks/useSendWords"
import type { Attempt } from "../../stores/sending"
import { CrossedSend } from "./CrossedSend"
import { OnItsWay } from "./OnItsWay"
import { SendFailure } from "./SendFailure"

export function SendProgress({ attempt, isDrill }: { attempt: Attempt; isDrill: boolean }): ReactElement {
	const { body, error, inForce } = attempt
	const sendsDrill = isDrill && !body.realEmergency
	const { subject } = useSendWords({ type: body.type, isDrill: sendsDrill })

	if (!error) return <OnItsWay type={body.type} subject={subject} />
	if (inForce === undefined) return <SendFailure subject={subject} isDrill={sendsDrill} error={error} />
	return <CrossedSend attempt={attempt} inForce={inForce} subject={subject} />
}
