import { dotted } from "@musterbell/core/lib/words"
import { isDrawn, needsHelp, type Place } from "@musterbell/core/live/places"
import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { placeWords } from "../../helpers/officeWords"
import { placeLook } from "../../helpers/placeLook"
import type { LiveMap } from "../../hooks/useLiveMap"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"
import { Sheet } from "../ui/Sheet"
import { ShortList } from "../ui/ShortList"
import { PlaceDetails } from "./PlaceDetails"

/** What the eye finds at once on the plan is never behind "Show more". */
const showsAtOnce = (place: Place, rank: number): boolean => rank < 10 || needsHelp(place) || place.pinned

/** The map in words, for a screen reader, a keyboard or large text: every floor at once, the worst first. */
export function PlaceList({ map }: { map: LiveMap }): ReactElement | null {
	const [openId, setOpenId] = useState<string | null>(null)
	const open = map.places.find((place) => place.id === openId)
	const foremost = map.places.filter(showsAtOnce)
	const others = map.places.filter((place, rank) => !showsAtOnce(place, rank))
	if (map.places.length === 0) return null

	function renderPlace(place: Place): ReactElement {
		const floor = map.floors.find(({ id }) => id === place.floorId)?.label
		if (!map.active)
			return <ListRow key={place.id} divider title={place.name} subtitle={isDrawn(place) ? floor : "Not on the plan"} />

		const look = placeLook(place)
		const subtitle = dotted(placeWords(place), floor, place.isRoom && place.people.map(({ name }) => name).join(", "))
		return (
			<ListRow
				key={place.id}
				divider
				icon={look.icon ?? "remove"}
				tint={look}
				title={place.name}
				subtitle={subtitle}
				onPress={() => setOpenId(place.id)}
			/>
		)
	}

	return (
		<Card rows title="All rooms" count={map.active ? "Most urgent first" : map.places.length}>
			<ShortList items={[...foremost, ...others]} first={foremost.length} renderItem={renderPlace} />
			{open && (
				<Sheet title={open.name} subtitle={placeWords(open)} onClose={() => setOpenId(null)}>
					<View>
						<PlaceDetails place={open} />
					</View>
				</Sheet>
			)}
		</Card>
	)
}
