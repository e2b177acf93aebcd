import type { ReactElement } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import type { LiveMap } from "../../hooks/useLiveMap"
import { Card } from "../ui/Card"
import { FloorPlan } from "./FloorPlan"
import { FloorTabs } from "./FloorTabs"
import { Legend } from "./Legend"
import { OffPlan } from "./OffPlan"

/** The plan takes what height is left. Only when that is too little to read does the card scroll. */
export function DeskMap({ map }: { map: LiveMap }): ReactElement {
	return (
		<Card style={styles.card}>
			<ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
				{map.floor && <FloorPlan map={map} floor={map.floor} toolbar={<FloorTabs map={map} />} style={styles.plan} />}
				<OffPlan map={map} />
				<Legend map={map} />
			</ScrollView>
		</Card>
	)
}

const { spacing } = theme

const styles = StyleSheet.create({
	card: { flex: 1, marginVertical: spacing.md, marginLeft: spacing.md, paddingHorizontal: 0, paddingVertical: 0 },
	content: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
	plan: { flex: 1, minHeight: 380 },
})
