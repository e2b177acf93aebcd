import { useRef, useState, type ReactElement } from "react"
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native"
import { useLiveMap } from "../../hooks/useLiveMap"
import type { Watch } from "../../hooks/useWatch"
import { Card } from "../ui/Card"
import { screenStyles } from "../ui/Screen"
import { FloorPlan } from "./FloorPlan"
import { FloorTabs } from "./FloorTabs"
import { IdleMapNote } from "./IdleMapNote"
import { Legend } from "./Legend"
import { NoPlan } from "./NoPlan"
import { OffPlan } from "./OffPlan"
import { PlaceList } from "./PlaceList"
import { SelectedPlace } from "./SelectedPlace"

/** A drag on the plan pans it, so the plan leaves some of the screen to scroll by. */
const planShare = 0.4
/** How much of a tapped room's card is brought into sight. */
const glimpse = 150

export function PhoneMap({ watch }: { watch: Watch }): ReactElement {
	const map = useLiveMap(watch)
	const scroller = useRef<ScrollView>(null)
	const planHeight = Math.max(260, useWindowDimensions().height * planShare)
	const [height, setHeight] = useState(0)

	function handleShow(top: number): void {
		scroller.current?.scrollTo({ y: Math.max(0, top + glimpse - height), animated: false })
	}

	return (
		<ScrollView
			ref={scroller}
			tabIndex={0}
			contentContainerStyle={screenStyles.content}
			onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
		>
			{map.floor && (
				<>
					<FloorTabs map={map} />
					<Card style={[styles.plan, { height: planHeight }]}>
						<FloorPlan map={map} floor={map.floor} />
					</Card>
					{!map.active && <IdleMapNote />}
				</>
			)}
			{!map.floor && !map.active && <NoPlan />}
			{map.active && <Legend />}
			<SelectedPlace key={map.selected?.id} map={map} onShow={handleShow} />
			<OffPlan map={map} />
			<PlaceList map={map} />
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	plan: { gap: 0, paddingHorizontal: 0, paddingVertical: 0, overflow: "hidden" },
})
