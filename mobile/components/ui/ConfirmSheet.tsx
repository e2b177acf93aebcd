import type { ReactElement, ReactNode } from "react"
import { Button } from "./Button"
import { Message } from "./Message"
import { Sheet } from "./Sheet"
import { Text } from "./Text"

type Props = {
	visible?: boolean
	title: string
	message?: string
	confirmLabel: string
	cancelLabel?: string
	destructive?: boolean
	busy?: boolean
	error?: string | null
	onConfirm: () => void
	onClose: () => void
	children?: ReactNode
}

export function ConfirmSheet(props: Props): ReactElement {
	const { visible, title, message, confirmLabel, cancelLabel = "Cancel", destructive, busy, error, onClose } = props
	const buttons = (
		<>
			<Button label={confirmLabel} variant={destructive ? "danger" : "primary"} busy={busy} onPress={props.onConfirm} />
			<Button label={cancelLabel} variant="secondary" onPress={onClose} />
		</>
	)
	return (
		<Sheet visible={visible} title={title} onClose={onClose} footer={buttons}>
			{!!message && <Text>{message}</Text>}
			{props.children}
			{!!error && <Message kind="error" text={error} />}
		</Sheet>
	)
}
