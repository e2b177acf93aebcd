import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { FlatList } from "react-native"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"
import { NoAlertCard } from "../../components/alerts/NoAlertCard"
import { SendAlertButton } from "../../components/alerts/SendAlertButton"
import { SendAlertStage } from "../../components/alerts/SendAlertStage"
import { SchoolAlertCard } from "../../components/district/SchoolAlertCard"
import { LivePill } from "../../components/live/LivePill"
import { OfflineStrip } from "../../components/live/OfflineStrip"
import { FirstSteps } from "../../components/setup/FirstSteps"
import { PickerSheet } from "../../components/ui/PickerSheet"
import { Screen, screenStyles } from "../../components/ui/Screen"
import { useStores } from "../../contexts/StoresContext"
import { alertsInForce, graverFirst } from "../../helpers/alertsInForce"
import { isServed } from "../../helpers/districtRows"
import { useUser } from "../../hooks/useUser"

export function DistrictAlertScreen(): ReactElement {
	const { navigate } = useNavigation()
	const { district, live } = useStores()
	const { districtName } = useUser()
	const { schools } = useStore(district)
	const alerts = useStore(
		live,
		useShallow((state) => alertsInForce(state.schools).sort(graverFirst)),
	)
	const confirmed = useStore(live, (state) => !!schools?.every(({ id, alert }) => !alert || state.confirmed[id]))
	const [choosing, setChoosing] = useState(false)
	const calm = alerts.length === 0

	function handlePick(schoolId: string): void {
		setChoosing(false)
		navigate("SendAlert", { schoolId })
	}

	return (
		<Screen
			title="Alert"
			subtitle={districtName}
			right={<LivePill />}
			strips={<OfflineStrip note="Alerts cannot reach this device." />}
			footer={!calm && <SendAlertButton onPress={() => setChoosing(true)} />}
			scroll={false}
		>
			{calm ? (
				<SendAlertStage above={<NoAlertCard confirmed={confirmed} />} onSend={() => setChoosing(true)}>
					<FirstSteps />
				</SendAlertStage>
			) : (
				<FlatList
					data={alerts}
					renderItem={({ item }) => <SchoolAlertCard alert={item} />}
					contentContainerStyle={screenStyles.content}
				/>
			)}
			<PickerSheet
				visible={choosing}
				title="Which school?"
				searchLabel="Search schools"
				emptyText="The schools have not loaded. Call the school's office."
				options={(schools ?? []).filter(isServed).map(({ id, name }) => ({ value: id, label: name }))}
				selected={[]}
				onPick={handlePick}
				onClose={() => setChoosing(false)}
			/>
		</Screen>
	)
}
