import { longestDetail, purposeBody } from "@musterbell/core/contract/alerts"
import type { Alert } from "@musterbell/core/model/alert"
import type { ReactElement } from "react"
import { useStores } from "../../contexts/StoresContext"
import { useForm } from "../../hooks/useForm"
import { Button } from "../ui/Button"
import { Sheet } from "../ui/Sheet"
import { TextField } from "../ui/TextField"

export function PurposeSheet({ alert, onClose }: { alert: Alert; onClose: () => void }): ReactElement {
	const { api, live } = useStores()
	const form = useForm({ purpose: alert.purpose ?? "" }, async (draft) => {
		await api.patch(`/alerts/${alert.id}`, purposeBody.parse(draft))
		await live.refresh(alert.schoolId)
		onClose()
	})

	const save = <Button label="Save" busy={form.busy} onPress={form.submit} />
	return (
		<Sheet title="What help is needed?" dirty={form.dirty} error={form.error} footer={save} onClose={onClose}>
			<TextField
				label="Purpose"
				hint="Everyone at the school sees this. Leave out students' names."
				maxLength={longestDetail}
				counter
				autoFocus
				{...form.text("purpose")}
			/>
		</Sheet>
	)
}
