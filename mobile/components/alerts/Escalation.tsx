import type { Alert } from "@musterbell/core/model/alert"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useTextScale } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { DialButton } from "../live/DialButton"
import { Button } from "../ui/Button"
import { Text } from "../ui/Text"

/** The next step up: out of a drill into a real alert, or from a real alert to emergency services. */
export function Escalation({ alert: { id, schoolId, isDrill } }: { alert: Alert }): ReactElement {
	const { navigate } = useNavigation()
	const words = { flexGrow: 1, flexShrink: 1, flexBasis: 140 * useTextScale() }

	if (isDrill) {
		return (
			<Button
				label="Real emergency"
				icon="warning"
				variant="danger"
				onPress={() => navigate("SendAlert", { schoolId, seenAlertId: id, realEmergency: true })}
			/>
		)
	}
	return (
		<View style={styles.row}>
			<Text variant="small" muted style={words}>
				Musterbell does not call emergency services.
			</Text>
			<DialButton to="emergency" compact />
		</View>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: theme.spacing.xs },
})
