import { type ReactElement, type ReactNode, useRef, useState } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { useTextScale } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { useLiveMap } from "../../hooks/useLiveMap"
import type { Watch } from "../../hooks/useWatch"
import { useWide } from "../../hooks/useWide"
import { DeskMap } from "../map/DeskMap"
import { Legend } from "../map/Legend"
import { OffPlan } from "../map/OffPlan"
import { PhoneMap } from "../map/PhoneMap"
import { PlaceList } from "../map/PlaceList"
import { SelectedPlace } from "../map/SelectedPlace"
import { Overview } from "../overview/Overview"
import { screenStyles } from "../ui/Screen"

export type ViewName = "Map" | "Overview"

type Props = { view: ViewName; watch: Watch; tabs?: ReactNode; onEnd?: () => void }

/** How much of a tapped room's card is brought into sight. */
const glimpse = 200

/**
 * A column of cards, with the plan beside it at a desk and at its head on a phone.
 * The column is the same one at either width, so turning a tablet closes nothing.
 */
export function OfficePanes({ view, watch, tabs, onEnd }: Props): ReactElement {
	const map = useLiveMap(watch)
	const wide = useWide()
	const column = useRef<ScrollView>(null)
	const [height, setHeight] = useState(0)
	const columnPercent = Math.min(48, 37 * useTextScale())
	const planInColumn = !wide && view === "Map"

	function handleShow(top: number): void {
		column.current?.scrollTo({ y: Math.max(0, top + glimpse - height), animated: false })
	}

	return (
		<View style={styles.panes}>
			{wide && <DeskMap map={map} />}
			<View style={wide ? [styles.beside, { width: `${columnPercent}%` }] : styles.alone}>
				{wide && tabs && <View style={styles.tabs}>{tabs}</View>}
				<ScrollView
					key={view}
					ref={column}
					tabIndex={0}
					contentContainerStyle={screenStyles.content}
					keyboardShouldPersistTaps="handled"
					onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
				>
					{planInColumn && <PhoneMap map={map} />}
					<SelectedPlace key={map.selected?.id} map={map} onShow={handleShow} />
					{planInColumn && <Legend map={map} />}
					{planInColumn && <OffPlan map={map} />}
					{view === "Map" ? <PlaceList map={map} /> : <Overview watch={watch} onEnd={onEnd} />}
				</ScrollView>
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	panes: { flex: 1, flexDirection: "row" },
	alone: { flex: 1 },
	beside: { minWidth: 360, maxWidth: 560 },
	tabs: { padding: theme.spacing.md, paddingBottom: theme.spacing.xxs },
})
