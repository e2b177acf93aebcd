import { dotted } from "@musterbell/core/lib/words"
import type { Report, TimelineEntry } from "@musterbell/core/model/report"
import { eventWords } from "@musterbell/core/reports/eventWords"
import { timeDuring } from "@musterbell/core/reports/reportWords"
import type { ReactElement } from "react"
import { eventLook } from "../../helpers/eventLook"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"
import { ShortList } from "../ui/ShortList"
import { Text } from "../ui/Text"
import { LatePill } from "./LatePill"

export function TimelineCard({ report }: { report: Report }): ReactElement {
	const lateCount = report.timeline.filter(({ late }) => late).length

	function renderEntry({ id, at, actorName, roomName, event, late }: TimelineEntry): ReactElement {
		const { deed, detail } = eventWords(event, report.isDrill)
		const look = eventLook(event)
		return (
			<ListRow
				key={id}
				divider
				icon={look.icon}
				tint={look}
				title={deed}
				subtitle={dotted(timeDuring(report, at), actorName, roomName)}
				right={late && <LatePill />}
			>
				{!!detail && <Text variant="small">{detail}</Text>}
			</ListRow>
		)
	}

	return (
		<Card rows title="Timeline" count={lateCount > 0 ? `${lateCount} after the end` : undefined}>
			<ShortList items={report.timeline} first={12} renderItem={renderEntry} />
		</Card>
	)
}
