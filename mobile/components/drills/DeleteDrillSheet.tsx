import type { Drill } from "@musterbell/core/model/drill"
import type { ReactElement } from "react"
import { useStores } from "../../contexts/StoresContext"
import { useAction } from "../../hooks/useAction"
import { ConfirmSheet } from "../ui/ConfirmSheet"

type Props = { drill: Drill; description: string; onClose: () => void }

export function DeleteDrillSheet({ drill, description, onClose }: Props): ReactElement {
	const { drills } = useStores()
	const remove = useAction(() => drills.remove(drill.id))

	return (
		<ConfirmSheet
			destructive
			title="Delete this drill?"
			message={`The ${description} leaves everyone's list, and its reminder is cancelled.`}
			confirmLabel="Delete drill"
			cancelLabel="Keep it"
			busy={remove.busy}
			error={remove.error}
			onConfirm={remove.run}
			onClose={onClose}
		/>
	)
}
