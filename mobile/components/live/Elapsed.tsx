import { stopwatch } from "../../helpers/time"
import { useNow } from "../../hooks/useNow"

/** A running "03:12" to nest in a Text, so that nothing else draws again each second. */
export function Elapsed({ since }: { since: string }): string {
	return stopwatch(useNow(1000) - Date.parse(since))
}
