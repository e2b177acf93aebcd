import type { ReactElement } from "react"
import { useLargeText } from "../../contexts/TextScale"
import { recentTime } from "../../helpers/time"
import { useConnection } from "../../hooks/useConnection"
import { useTimeZone } from "../../hooks/useTimeZone"
import { Message } from "../ui/Message"

export function OfflineStrip({ note = "What you see may be out of date." }: { note?: string }): ReactElement | null {
	const { offlineSince } = useConnection()
	const timeZone = useTimeZone()
	const text = useLargeText() ? undefined : note
	if (!offlineSince) return null
	return <Message strip kind="offline" title={`Offline since ${recentTime(offlineSince, timeZone)}.`} text={text} />
}
