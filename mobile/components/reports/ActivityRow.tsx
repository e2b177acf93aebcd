import { dotted } from "@musterbell/core/lib/words"
import type { Activity } from "@musterbell/core/model/activity"
import { type EventWords, eventWords } from "@musterbell/core/reports/eventWords"
import { alertName } from "@musterbell/core/rules/alertName"
import { timeOfDay } from "@musterbell/core/rules/schoolTime"
import type { ReactElement } from "react"
import { alertLook } from "../../helpers/alertLook"
import { eventLook } from "../../helpers/eventLook"
import { ListRow } from "../ui/ListRow"
import { Text } from "../ui/Text"

export function ActivityRow({ activity, namesSchool }: { activity: Activity; namesSchool: boolean }): ReactElement {
	const { event, at, timeZone, schoolName, roomName } = activity
	const tookPart = event.kind === "tookPart"
	const name = alertName(activity)
	const { deed, detail }: EventWords = tookPart ? { deed: `Took part in ${name}` } : eventWords(event, activity.isDrill)
	const look = tookPart ? alertLook[activity.type] : eventLook(event)
	const during = !tookPart && event.kind !== "alertSent" && name

	return (
		<ListRow
			divider
			icon={look.icon}
			tint={look}
			title={deed}
			subtitle={dotted(timeOfDay(at, timeZone), during || roomName, namesSchool && schoolName)}
		>
			{!!detail && <Text variant="small">{detail}</Text>}
		</ListRow>
	)
}
