import { needsHelp, type Place } from "@musterbell/core/live/places"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { placeWords } from "../../helpers/officeWords"
import { placeLook } from "../../helpers/placeLook"
import { theme } from "../../helpers/theme"
import type { LiveMap } from "../../hooks/useLiveMap"
import { Button } from "../ui/Button"
import { ShortList } from "../ui/ShortList"
import { Text } from "../ui/Text"

/** Rooms that are not drawn and people who have no room. For a school with no plan, this is the map. */
export function OffPlan({ map }: { map: LiveMap }): ReactElement | null {
	if (!map.active || map.offPlan.length === 0) return null
	const title = map.floor ? "Not on the plan" : "Rooms and people"

	function renderTile(place: Place): ReactElement {
		const look = placeLook(place)
		return (
			<Button
				key={place.id}
				compact
				label={place.name}
				accessibilityLabel={`${place.name}: ${placeWords(place)}`}
				icon={look.icon}
				trailingIcon={place.pinned ? "location" : undefined}
				tint={look}
				onPress={() => map.select(place.id)}
				style={[styles.tile, !map.floor && styles.inGrid]}
			/>
		)
	}

	return (
		<View role="group" aria-label={title} style={styles.group}>
			<Text variant="small" bold muted>
				{title}
			</Text>
			<View style={styles.tiles}>
				<ShortList
					items={map.offPlan}
					first={Math.max(map.floor ? 5 : 60, map.offPlan.filter(needsHelp).length)}
					renderItem={renderTile}
				/>
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	group: { gap: theme.spacing.xxs },
	tiles: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
	inGrid: { flexGrow: 1, flexBasis: 136, maxWidth: 240, minHeight: 72 },
	tile: { maxWidth: "100%", paddingHorizontal: theme.spacing.sm, borderRadius: theme.radius.sm },
})
