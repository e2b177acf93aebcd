import type { ReactElement } from "react"
import { Message } from "../ui/Message"

export function IdleMapNote(): ReactElement {
	return <Message kind="info" text="During an alert, each room takes the colour of its reply." />
}
