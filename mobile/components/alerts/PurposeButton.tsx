import { longestDetail, purposeBody } from "@musterbell/core/contract/alerts"
import type { Alert } from "@musterbell/core/model/alert"
import { type ReactElement, useState } from "react"
import { useStores } from "../../contexts/StoresContext"
import { useAction } from "../../hooks/useAction"
import { Button } from "../ui/Button"
import { Message } from "../ui/Message"
import { Sheet } from "../ui/Sheet"
import { TextField } from "../ui/TextField"

/** A Code Yellow goes out with no questions. Its sender says why when they can. */
export function PurposeButton({ alert }: { alert: Alert }): ReactElement {
	const { api, live } = useStores()
	const [purpose, setPurpose] = useState<string | null>(null)
	const saved = alert.purpose ?? ""
	const save = useAction(async () => {
		await api.patch(`/alerts/${alert.id}`, purposeBody.parse({ purpose }))
		await live.refresh(alert.schoolId)
		setPurpose(null)
	})

	function handleOpen(): void {
		save.reset()
		setPurpose(saved)
	}

	return (
		<>
			<Button
				label={saved ? "Edit the purpose" : "Add the purpose"}
				icon="create-outline"
				variant={saved ? "secondary" : "primary"}
				onPress={handleOpen}
			/>
			{purpose !== null && (
				<Sheet
					title="What help is needed?"
					dirty={purpose !== saved}
					onClose={() => setPurpose(null)}
					footer={<Button label="Save" busy={save.busy} onPress={save.run} />}
				>
					<TextField
						label="Purpose"
						hint="Everyone at the school sees this. Leave out students' names."
						value={purpose}
						onChangeText={setPurpose}
						onSubmitEditing={() => save.run()}
						error={save.fields.purpose}
						maxLength={longestDetail}
						counter
						autoFocus
					/>
					{!!save.error && !save.fields.purpose && <Message kind="error" text={save.error} />}
				</Sheet>
			)}
		</>
	)
}
