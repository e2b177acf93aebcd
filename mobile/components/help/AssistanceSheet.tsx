import type { Alert } from "@musterbell/core/model/alert"
import { type AssistanceType, assistanceTypes } from "@musterbell/core/model/reply"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useStores } from "../../contexts/StoresContext"
import { helpLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { useCurrentRoom } from "../../hooks/useCurrentRoom"
import { Icon } from "../ui/Icon"
import { Sheet } from "../ui/Sheet"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"

const meanings: Record<AssistanceType, string> = {
	medical: "Someone is hurt or unwell",
	admin: "You need someone from the office",
}

export function AssistanceSheet({ alert, onClose }: { alert: Alert; onClose: () => void }): ReactElement {
	const { responder } = useStores()
	const room = useCurrentRoom()

	function handleChoose(assistanceType: AssistanceType): void {
		responder.tap(alert, { kind: "needAssistance", selected: true, assistanceType })
		onClose()
	}

	return (
		<Sheet title="What help do you need?" subtitle={room ? `In ${room.name}` : "No room chosen"} onClose={onClose}>
			{assistanceTypes.map((type) => {
				const { fill, ink, icon, label } = helpLook[type]
				return (
					<Touchable key={type} onPress={() => handleChoose(type)} style={[styles.choice, { backgroundColor: fill }]}>
						<Icon name={icon} size={32} color={ink} />
						<View style={styles.words}>
							<Text variant="title" color={ink}>
								{label}
							</Text>
							<Text variant="small" color={ink}>
								{meanings[type]}
							</Text>
						</View>
					</Touchable>
				)
			})}
		</Sheet>
	)
}

const styles = StyleSheet.create({
	choice: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.md,
		padding: 20,
		borderRadius: theme.radius.lg,
		...theme.focusRing,
	},
	words: { flex: 1 },
})
