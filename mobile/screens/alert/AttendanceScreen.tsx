import type { ReactElement } from "react"
import { AttendanceForm } from "../../components/attendance/AttendanceForm"
import { ErrorState } from "../../components/ui/ErrorState"
import { LoadingState } from "../../components/ui/LoadingState"
import { Message } from "../../components/ui/Message"
import { Screen } from "../../components/ui/Screen"
import { useStores } from "../../contexts/StoresContext"
import { useConnection } from "../../hooks/useConnection"
import { useDirectory } from "../../hooks/useDirectory"
import { useLive } from "../../hooks/useLive"
import type { ScreenProps } from "../../types/navigation"

export function AttendanceScreen({ navigation }: ScreenProps<"Attendance">): ReactElement {
	const { connection } = useStores()
	const isOffline = useConnection().status === "offline"
	const directory = useDirectory()
	// End must not take a half-filled sheet away: it may hold a missing student.
	const alert = useLive((live) => live.alert ?? live.lastEnded)
	if (alert && directory) return <AttendanceForm key={alert.incidentId} alert={alert} onBack={navigation.goBack} />

	return (
		<Screen title="Attendance" onBack={navigation.goBack}>
			{isOffline ? (
				<ErrorState
					title="The roster has not reached this device"
					message="It needs a connection once. If a student is missing, call the office."
					onRetry={connection.wake}
				/>
			) : (
				<>
					<LoadingState label="Loading the roster…" />
					<Message kind="info" title="Is a student missing?" text="Do not wait. Go back and tap Students missing." />
				</>
			)}
		</Screen>
	)
}
