import { type ReactElement, useState } from "react"
import { useNow } from "../../hooks/useNow"
import { useSendWords } from "../../hooks/useSendWords"
import type { Attempt } from "../../stores/sending"
import { DialButton } from "../live/DialButton"
import { LoadingState } from "../ui/LoadingState"
import { CrossedSend } from "./CrossedSend"
import { SendFailure } from "./SendFailure"

const SLOW_MS = 2000

export function SendProgress({ attempt, isDrill }: { attempt: Attempt; isDrill: boolean }): ReactElement {
	const { body, error, inForce } = attempt
	const sendsDrill = isDrill && !body.realEmergency
	const { subject } = useSendWords({ type: body.type, isDrill: sendsDrill })

	if (!error) return <OnItsWay subject={subject} />
	if (inForce === undefined) return <SendFailure subject={subject} isDrill={sendsDrill} error={error} />
	return <CrossedSend attempt={attempt} inForce={inForce} subject={subject} />
}

/** Ten seconds is too long to watch a spinner in an emergency, so a slow send already offers the phone. */
function OnItsWay({ subject }: { subject: string }): ReactElement {
	const now = useNow(500)
	const [sentAt] = useState(now)

	return (
		<>
			<LoadingState label={`Sending ${subject}…`} />
			{now - sentAt >= SLOW_MS && <DialButton to="office" />}
		</>
	)
}
