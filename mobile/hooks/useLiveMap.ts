import { isDrawn, placesOf, type Place } from "@musterbell/core/live/places"
import type { Floor } from "@musterbell/core/model/floor"
import { useMemo, useState } from "react"
import type { Watch } from "./useWatch"

export type LiveMap = {
	/** False while no alert is in force, when rooms have no state to show. */
	active: boolean
	places: Place[]
	offPlan: Place[]
	floors: Floor[]
	floor: Floor | undefined
	showFloor: (floorId: string) => void
	selected: Place | undefined
	select: (placeId: string | null) => void
}

/** The map opens on the floor that the alert came from, until the viewer chooses another. */
export function useLiveMap({ live, directory }: Watch): LiveMap {
	const [chosenFloorId, showFloor] = useState<string | null>(null)
	const [selectedId, select] = useState<string | null>(null)
	const places = useMemo(() => placesOf(live, directory.rooms), [live, directory.rooms])

	const drawnOn = new Set(places.filter(isDrawn).map((place) => place.floorId))
	const floors = directory.floors.filter((floor) => floor.planImageUrl || drawnOn.has(floor.id))
	const floorId = chosenFloorId ?? places.find((place) => place.id === live.alert?.originRoomId)?.floorId

	return {
		active: live.alert !== null,
		places,
		offPlan: places.filter((place) => !isDrawn(place)),
		floors,
		floor: floors.find((floor) => floor.id === floorId) ?? floors[0],
		showFloor,
		selected: places.find((place) => place.id === selectedId),
		select,
	}
}
