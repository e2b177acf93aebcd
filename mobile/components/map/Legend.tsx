import { roomStates } from "@musterbell/core/rules/roomState"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { roomLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { Pill } from "../ui/Pill"

export function Legend(): ReactElement {
	return (
		<View role="group" aria-label="Legend" style={styles.legend}>
			{roomStates.map((state) => (
				<Pill key={state} label={roomLook[state].label} icon={roomLook[state].icon} tint={roomLook[state]} />
			))}
			<Pill label="Origin" icon="location" tint={theme.tints.dark} />
		</View>
	)
}

const styles = StyleSheet.create({ legend: { flexDirection: "row", flexWrap: "wrap", gap: 6 } })
