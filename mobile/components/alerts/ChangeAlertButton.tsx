import type { Alert } from "@musterbell/core/model/alert"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Button } from "../ui/Button"

export function ChangeAlertButton({ alert: { id, schoolId } }: { alert: Alert }): ReactElement {
	const { navigate } = useNavigation()
	return (
		<Button
			label="Change alert"
			icon="swap-horizontal"
			variant="secondary"
			onPress={() => navigate("SendAlert", { schoolId, seenAlertId: id })}
		/>
	)
}
