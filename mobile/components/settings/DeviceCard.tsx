import type { ReactElement } from "react"
import { useStore } from "zustand"
import { useStores } from "../../contexts/StoresContext"
import { theme } from "../../helpers/theme"
import { useAlert } from "../../hooks/useAlert"
import { useWakeStatus } from "../../hooks/useWakeStatus"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"
import { Text } from "../ui/Text"

export function DeviceCard(): ReactElement {
	const { alarm } = useStores()
	const testing = useStore(alarm, (state) => state.sounding === "test")
	// A stray tap must not make a noise beside someone who is hiding.
	const inAlert = useAlert() !== null
	const { canWake, line, advice } = useWakeStatus()

	return (
		<Card title="This device">
			<ListRow
				icon={canWake ? "notifications" : "eye"}
				tint={canWake ? theme.tints.greenSoft : theme.tints.amberSoft}
				title={line}
				subtitle={advice}
			/>
			{testing ? (
				<Button label="Stop the test" icon="stop" variant="dark" onPress={alarm.silence} />
			) : (
				<Button label="Test my alarm" icon="volume-high" variant="secondary" disabled={inAlert} onPress={alarm.test} />
			)}
			<Text variant="small" muted center>
				{inAlert
					? "You can test it once the alert has ended."
					: "It is loud, and sounds on this device only. If you hear nothing, turn the volume up."}
			</Text>
		</Card>
	)
}
