import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions } from "react-native"
import type { LiveMap } from "../../hooks/useLiveMap"
import { Card } from "../ui/Card"
import { FloorPlan } from "./FloorPlan"
import { FloorTabs } from "./FloorTabs"

/** A drag on the plan pans it, so the plan leaves some of the screen to scroll by. */
const planShare = 0.4

export function PhoneMap({ map }: { map: LiveMap }): ReactElement | null {
	const height = Math.max(260, useWindowDimensions().height * planShare)
	if (!map.floor) return null

	return (
		<>
			<FloorTabs map={map} />
			<Card style={styles.card}>
				<FloorPlan map={map} floor={map.floor} style={{ height }} />
			</Card>
		</>
	)
}

const styles = StyleSheet.create({
	card: { gap: 0, paddingHorizontal: 0, paddingVertical: 0, overflow: "hidden" },
})
