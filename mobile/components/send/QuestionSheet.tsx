import { sendAlertBody } from "@musterbell/core/contract/alerts"
import { fieldErrors } from "@musterbell/core/contract/errors"
import type { AlertType } from "@musterbell/core/model/alert"
import { detailsOf } from "@musterbell/core/rules/alertDetails"
import { alertName } from "@musterbell/core/rules/alertName"
import { type ReactElement, useState } from "react"
import type { SendDraft } from "../../helpers/sendDraft"
import { theme } from "../../helpers/theme"
import { useSendWords } from "../../hooks/useSendWords"
import { newId } from "../../lib/newId"
import { Button } from "../ui/Button"
import { Sheet } from "../ui/Sheet"
import { HoldButton } from "./HoldButton"
import { Questions } from "./Questions"

type Props = {
	type: AlertType
	isDrill: boolean
	draft: SendDraft
	onChange: (draft: SendDraft) => void
	onSend: () => void
	onClose: () => void
}

export function QuestionSheet({ onSend, onClose, ...questions }: Props): ReactElement {
	const { type, isDrill, draft } = questions
	const { subject } = useSendWords({ type, isDrill })
	const [tried, setTried] = useState(false)
	// Checked before the hold, so that nobody holds for a send that will be refused.
	const { error } = sendAlertBody.safeParse({ id: newId(), type, ...detailsOf({ ...draft, type }) })

	const button = error ? (
		<Button label={`Hold to send ${subject}`} tint={theme.tints.greySoft} onPress={() => setTried(true)} />
	) : (
		<HoldButton type={type} subject={subject} onSend={onSend} />
	)

	return (
		<Sheet
			title={alertName({ type, isDrill })}
			subtitle={isDrill ? "Announced as a drill" : "This will be a real alert"}
			onClose={onClose}
			footer={button}
		>
			<Questions {...questions} errors={tried && error ? fieldErrors(error) : {}} />
		</Sheet>
	)
}
