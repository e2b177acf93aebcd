import { roomStates } from "@musterbell/core/rules/roomState"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { roomLook } from "../../helpers/alertLook"
import { unstaffedLook } from "../../helpers/placeLook"
import { theme } from "../../helpers/theme"
import type { LiveMap } from "../../hooks/useLiveMap"
import { Message } from "../ui/Message"
import { Pill } from "../ui/Pill"
import { NoPlan } from "./NoPlan"

/** What the colours mean. Between alerts, what will show here. */
export function Legend({ map: { active, floor } }: { map: LiveMap }): ReactElement {
	if (!active && !floor) return <NoPlan />
	if (!active) return <Message kind="info" text="During an alert, each room takes the colour of its reply." />

	return (
		<View role="group" aria-label="Legend" style={styles.legend}>
			{roomStates.map((state) => (
				<Pill key={state} label={roomLook[state].label} icon={roomLook[state].icon} tint={roomLook[state]} />
			))}
			<Pill label="No staff" tint={unstaffedLook} />
			<Pill label="Origin" icon="location" tint={theme.tints.dark} />
		</View>
	)
}

const styles = StyleSheet.create({ legend: { flexDirection: "row", flexWrap: "wrap", gap: 6 } })
