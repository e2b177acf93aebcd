import { useRef, type ReactElement, type ReactNode } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useLiveMap } from "../../hooks/useLiveMap"
import type { Watch } from "../../hooks/useWatch"
import { Card } from "../ui/Card"
import { FloorPlan } from "./FloorPlan"
import { FloorTabs } from "./FloorTabs"
import { IdleMapNote } from "./IdleMapNote"
import { Legend } from "./Legend"
import { NoPlan } from "./NoPlan"
import { OffPlan } from "./OffPlan"
import { PlaceList } from "./PlaceList"
import { SelectedPlace } from "./SelectedPlace"

type Props = {
	watch: Watch
	/** What stands beside the map, in place of the list of rooms. */
	beside?: ReactNode
}

export function DeskMap({ watch, beside }: Props): ReactElement {
	const map = useLiveMap(watch)
	const column = useRef<ScrollView>(null)

	return (
		<View style={styles.desk}>
			<Card style={styles.map}>
				{map.floor && <FloorPlan map={map} floor={map.floor} toolbar={<FloorTabs map={map} />} />}
				{map.active && map.offPlan.length > 0 && (
					<ScrollView style={map.floor && styles.underPlan}>
						<OffPlan map={map} />
					</ScrollView>
				)}
				{map.active && <Legend />}
				{!map.active && (map.floor ? <IdleMapNote /> : <NoPlan />)}
			</Card>
			<ScrollView ref={column} tabIndex={0} style={styles.column} contentContainerStyle={styles.cards}>
				<SelectedPlace
					key={map.selected?.id}
					map={map}
					onShow={() => column.current?.scrollTo({ y: 0, animated: false })}
				/>
				{beside ?? <PlaceList map={map} />}
			</ScrollView>
		</View>
	)
}

const { spacing } = theme

const styles = StyleSheet.create({
	desk: { flex: 1, flexDirection: "row" },
	map: { flex: 1, marginVertical: spacing.md, marginLeft: spacing.md },
	underPlan: { flexGrow: 0, maxHeight: 150 },
	column: { flexGrow: 0, flexShrink: 0, width: "37%", minWidth: 400, maxWidth: 560 },
	cards: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
})
