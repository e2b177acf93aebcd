import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStore } from "zustand"
import { LivePill } from "../components/live/LivePill"
import { Strips } from "../components/live/Strips"
import { RecordLinks } from "../components/reports/RecordLinks"
import { Card } from "../components/ui/Card"
import { ListRow } from "../components/ui/ListRow"
import { Screen } from "../components/ui/Screen"
import { UnsavedWork } from "../components/UnsavedWork"
import { useStores } from "../contexts/StoresContext"
import { theme } from "../helpers/theme"
import { useSchool } from "../hooks/useSchool"

export function MoreScreen(): ReactElement {
	const { navigate } = useNavigation()
	const school = useSchool()
	const denied = useStore(useStores().push, (state) => state.permission === "denied")

	return (
		<Screen title="More" subtitle={school?.name} right={<LivePill />} strips={<Strips />}>
			<UnsavedWork />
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
