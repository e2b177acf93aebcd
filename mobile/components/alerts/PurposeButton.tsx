import type { Alert } from "@musterbell/core/model/alert"
import { type ReactElement, useState } from "react"
import { Button } from "../ui/Button"
import { PurposeSheet } from "./PurposeSheet"

/** A Code Yellow goes out with no questions. Its sender says why when they can. */
export function PurposeButton({ alert }: { alert: Alert }): ReactElement {
	const [editing, setEditing] = useState(false)
	return (
		<>
			<Button
				label={alert.purpose ? "Edit the purpose" : "Add the purpose"}
				icon="create-outline"
				variant={alert.purpose ? "secondary" : "primary"}
				onPress={() => setEditing(true)}
			/>
			{editing && <PurposeSheet alert={alert} onClose={() => setEditing(false)} />}
		</>
	)
}
