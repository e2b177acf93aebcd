import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStore } from "zustand"
import { AlertStrip } from "../components/live/AlertStrip"
import { LivePill } from "../components/live/LivePill"
import { OfflineStrip } from "../components/live/OfflineStrip"
import { RecordLinks } from "../components/reports/RecordLinks"
import { Card } from "../components/ui/Card"
import { ListRow } from "../components/ui/ListRow"
import { Screen } from "../components/ui/Screen"
import { useStores } from "../contexts/StoresContext"
import { theme } from "../helpers/theme"
import { useSchool } from "../hooks/useSchool"

export function MoreScreen(): ReactElement {
	const { navigate } = useNavigation()
	const school = useSchool()
	const denied = useStore(useStores().push, (state) => state.permission === "denied")

	const strips = (
		<>
			<AlertStrip />
			<OfflineStrip />
		</>
	)
	return (
		<Screen title="More" subtitle={school?.name} right={<LivePill />} strips={strips}>
			<Card title="School" rows>
				<ListRow
					divider
					icon="construct"
					title="Setup"
					subtitle="Rooms, floor plans, staff, classes and students"
					onPress={() => navigate("Setup")}
				/>
			</Card>
			<RecordLinks />
			<Card title="You" rows>
				<ListRow
					divider
					icon="time"
					title="Activity"
					subtitle="Your alerts and replies"
					onPress={() => navigate("MyActivity")}
				/>
				<ListRow
					divider
					icon={denied ? "notifications-off" : "settings"}
					tint={denied ? theme.tints.redSoft : undefined}
					title="Settings"
					subtitle={denied ? "Notifications are off" : "Your room, alarm and password"}
					onPress={() => navigate("MySettings")}
				/>
			</Card>
		</Screen>
	)
}
