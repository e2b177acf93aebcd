import { useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { WatchedSchool } from "../../components/live/WatchedSchool"
import type { ViewName } from "../../components/office/OfficePanes"
import { OfficeView } from "../../components/office/OfficeView"
import { Chip } from "../../components/ui/Chip"
import { useLargeText } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { useWide } from "../../hooks/useWide"
import type { ScreenProps } from "../../types/navigation"

const views = [
	{ name: "Map", icon: "map" },
	{ name: "Overview", icon: "people" },
] as const

/** One school as its district sees it. It opens with the map in sight, which at a desk stands beside the overview. */
export function SchoolScreen({ route, navigation }: ScreenProps<"School">): ReactElement {
	const [view, setView] = useState<ViewName>(useWide() ? "Overview" : "Map")
	const largeText = useLargeText()

	const tabs = (
		<View role="tablist" aria-label="Views of the school" style={styles.tabs}>
			{views.map(({ name, icon }) => (
				<Chip
					key={name}
					role="tab"
					label={name}
					icon={largeText ? undefined : icon}
					selected={view === name}
					onPress={() => setView(name)}
					style={[styles.tab, !largeText && styles.half]}
				/>
			))}
		</View>
	)

	return (
		<WatchedSchool schoolId={route.params.schoolId}>
			<OfficeView view={view} tabs={tabs} onBack={navigation.goBack} />
		</WatchedSchool>
	)
}

const styles = StyleSheet.create({
	tabs: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.xs },
	tab: { flexGrow: 1 },
	half: { minWidth: "45%" },
})
