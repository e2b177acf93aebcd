import { dotted } from "@musterbell/core/lib/words"
import type { Floor } from "@musterbell/core/model/floor"
import type { ReactElement } from "react"
import { FloorSheet } from "../../components/setup/FloorSheet"
import { RecordList } from "../../components/setup/RecordList"
import { WithRecords } from "../../components/setup/WithRecords"
import { Button } from "../../components/ui/Button"
import { countRecords } from "../../helpers/recordNouns"
import type { ScreenProps } from "../../types/navigation"
import type { SchoolRecords } from "../../types/setup"

function describe(floor: Floor, { rooms }: SchoolRecords): string {
	const onFloor = rooms.filter(({ floorId }) => floorId === floor.id)
	return dotted(countRecords("rooms", onFloor.length), !floor.planImageUrl && "No plan yet")
}

export function FloorsScreen({ navigation }: ScreenProps<"Floors">): ReactElement {
	function handleOpenPlan(floor: Floor): void {
		navigation.navigate("PlanEditor", { floorId: floor.id })
	}

	function renderPlanButton(floor: Floor): ReactElement {
		return (
			<Button
				compact
				variant="secondary"
				icon="map"
				label="Plan"
				accessibilityLabel={`Plan of ${floor.label}`}
				onPress={() => handleOpenPlan(floor)}
			/>
		)
	}

	return (
		<WithRecords title="Floors">
			{(records) => (
				<RecordList
					noun="floors"
					records={records}
					items={records.floors}
					nameOf={({ label }) => label}
					detailOf={(floor) => describe(floor, records)}
					extrasOf={(floor) => ({ right: renderPlanButton(floor) })}
					Sheet={FloorSheet}
					onAdded={handleOpenPlan}
				/>
			)}
		</WithRecords>
	)
}
