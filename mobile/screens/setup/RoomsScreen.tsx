import { dotted } from "@musterbell/core/lib/words"
import { isDrawn } from "@musterbell/core/live/places"
import type { ReactElement } from "react"
import { RecordList } from "../../components/setup/RecordList"
import { RoomSheet } from "../../components/setup/RoomSheet"
import { WithRecords } from "../../components/setup/WithRecords"
import { floorChoices, labelsOf } from "../../helpers/choices"
import { useOpenPlan } from "../../hooks/useOpenPlan"
import type { ScreenProps } from "../../types/navigation"
import type { SchoolRecords } from "../../types/setup"

export function RoomsScreen({ route }: ScreenProps<"Rooms">): ReactElement {
	const gap = route.params?.gap
	const openPlan = useOpenPlan()

	function renderList(records: SchoolRecords): ReactElement {
		const floorLabel = labelsOf(floorChoices(records))
		return (
			<RecordList
				noun="rooms"
				records={records}
				gap={gap}
				items={gap ? records.rooms.filter((room) => !isDrawn(room)) : records.rooms}
				nameOf={({ name }) => name}
				detailOf={(room) => dotted(floorLabel(room.floorId), !isDrawn(room) && "Not drawn")}
				Sheet={RoomSheet}
				action={{ label: "Draw on the plan", icon: "map", variant: "secondary", onPress: openPlan }}
			/>
		)
	}

	return <WithRecords title="Rooms">{renderList}</WithRecords>
}
