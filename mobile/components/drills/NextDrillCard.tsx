import { alertNames } from "@musterbell/core/rules/announcement"
import { isUpcoming } from "@musterbell/core/rules/drillReminder"
import { dayAndTime } from "@musterbell/core/rules/schoolTime"
import type { ReactElement } from "react"
import { useStore } from "zustand"
import { useStores } from "../../contexts/StoresContext"
import { useNow } from "../../hooks/useNow"
import { useTimeZone } from "../../hooks/useTimeZone"
import { openTab } from "../../navigation/navigationRef"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"

export function NextDrillCard(): ReactElement | null {
	const timeZone = useTimeZone()
	const now = useNow(30_000)
	const next = useStore(useStores().drills, ({ drills }) => drills?.find((drill) => isUpcoming(drill, now)))
	if (!next) return null

	return (
		<Card rows>
			<ListRow
				icon="calendar"
				overline="Next drill"
				title={`${alertNames[next.type]} · ${dayAndTime(next.scheduledAt, timeZone)}`}
				onPress={() => openTab("Drills")}
			/>
		</Card>
	)
}
