import type { ComponentProps, ReactElement, ReactNode } from "react"
import { useSteady } from "../../hooks/useSteady"
import { Button } from "./Button"
import { Sheet } from "./Sheet"
import { Text } from "./Text"

type Props = {
	visible?: boolean
	title: string
	message?: string
	confirmLabel: string
	cancelLabel?: string
	destructive?: boolean
	/** Takes the answer from the first instant, for a send, which nothing may delay. */
	immediate?: boolean
	busy?: boolean
	error?: string | null
	onConfirm: () => void
	onClose: () => void
	children?: ReactNode
}

export function ConfirmSheet(props: Props): ReactElement {
	const { visible, title, message, confirmLabel, cancelLabel = "Cancel", destructive, busy, error, onClose } = props
	const Confirm = props.immediate ? Button : ConfirmButton
	const buttons = (
		<>
			<Confirm
				label={confirmLabel}
				variant={destructive ? "danger" : "primary"}
				busy={busy}
				onPress={props.onConfirm}
			/>
			<Button label={cancelLabel} variant="secondary" onPress={onClose} />
		</>
	)
	return (
		<Sheet visible={visible} title={title} onClose={onClose} error={error} footer={buttons}>
			{!!message && <Text>{message}</Text>}
			{props.children}
		</Sheet>
	)
}

/** It may open right under the finger, where the second half of a double tap would answer the question unread. */
function ConfirmButton(props: ComponentProps<typeof Button>): ReactElement {
	return <Button {...props} disabled={!useSteady()} />
}
