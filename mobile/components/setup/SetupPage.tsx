import { useNavigation } from "@react-navigation/native"
import type { ComponentProps, ReactElement } from "react"
import { AlertStrip } from "../live/AlertStrip"
import { OfflineStrip } from "../live/OfflineStrip"
import { Screen } from "../ui/Screen"

export function SetupPage({ strips, ...screen }: ComponentProps<typeof Screen>): ReactElement {
	const navigation = useNavigation()
	const allStrips = (
		<>
			<AlertStrip />
			<OfflineStrip note="Changes cannot be saved." />
			{strips}
		</>
	)
	return <Screen {...screen} onBack={navigation.goBack} strips={allStrips} />
}
