import type { ReactElement } from "react"
import { useAction } from "../../hooks/useAction"
import { useAlert } from "../../hooks/useAlert"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { Message } from "../ui/Message"
import { Text } from "../ui/Text"

type Props = { name: string; effects: string[]; onDelete: () => Promise<void>; onClose: () => void }

export function DeleteSheet({ name, effects, onDelete, onClose }: Props): ReactElement {
	const alert = useAlert()
	const { run, busy, error } = useAction(onDelete)

	return (
		<ConfirmSheet
			destructive
			title={`Delete ${name}?`}
			message={effects.join(" ")}
			confirmLabel="Delete"
			cancelLabel="Keep"
			busy={busy}
			error={error}
			onConfirm={() => void run()}
			onClose={onClose}
		>
			<Text variant="small" muted>
				The records of past alerts do not change.
			</Text>
			{alert && (
				<Message
					kind="warning"
					title="An alert is in force."
					text="This changes its map and counts at once. Missing students and calls for help stay listed."
				/>
			)}
		</ConfirmSheet>
	)
}
