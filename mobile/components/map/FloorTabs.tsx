import { floorState } from "@musterbell/core/live/places"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { roomLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import type { LiveMap } from "../../hooks/useLiveMap"
import { Chip } from "../ui/Chip"
import { IconDisc } from "../ui/IconDisc"

/** They wrap and never scroll, so that a floor in trouble cannot be out of sight. */
export function FloorTabs({ map }: { map: LiveMap }): ReactElement {
	return (
		<View role="tablist" aria-label="Floors" style={styles.tabs}>
			{map.floors.map(({ id, label }) => {
				const look = roomLook[floorState(map.places, id)]
				return (
					<Chip
						key={id}
						compact
						role="tab"
						label={label}
						accessibilityLabel={map.active ? `${label}: ${look.label}` : label}
						selected={id === map.floor?.id}
						onPress={() => map.showFloor(id)}
						right={map.active && <IconDisc icon={look.icon} tint={look} size={26} />}
					/>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create({
	tabs: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.xs },
})
