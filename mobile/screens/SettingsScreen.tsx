import { useNavigation, useRoute } from "@react-navigation/native"
import Constants from "expo-constants"
import type { ReactElement } from "react"
import { LivePill } from "../components/live/LivePill"
import { Strips } from "../components/live/Strips"
import { CurrentRoomCard } from "../components/rooms/CurrentRoomCard"
import { AccountCard } from "../components/settings/AccountCard"
import { DeviceCard } from "../components/settings/DeviceCard"
import { PermissionBanner } from "../components/settings/PermissionBanner"
import { ProfileCard } from "../components/settings/ProfileCard"
import { Screen } from "../components/ui/Screen"
import { Text } from "../components/ui/Text"
import { useUser } from "../hooks/useUser"

export function SettingsScreen(): ReactElement {
	const navigation = useNavigation()
	const isTab = useRoute().name === "Settings"
	const user = useUser()

	return (
		<Screen title="Settings" onBack={isTab ? undefined : navigation.goBack} right={<LivePill />} strips={<Strips />}>
			<PermissionBanner />
			<ProfileCard />
			{user.schoolId !== null && <CurrentRoomCard />}
			<DeviceCard />
			<AccountCard />
			<Text variant="caption" muted center>
				Musterbell {Constants.expoConfig?.version}
			</Text>
		</Screen>
	)
}
