import type { SendAlertBody } from "@musterbell/core/contract/alerts"
import { dotted } from "@musterbell/core/lib/words"
import type { Alert } from "@musterbell/core/model/alert"
import { alertName } from "@musterbell/core/rules/alertName"
import { announce } from "@musterbell/core/rules/announcement"
import { can } from "@musterbell/core/rules/permissions"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStores } from "../../contexts/StoresContext"
import { alertLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { useAlert } from "../../hooks/useAlert"
import { useSendWords } from "../../hooks/useSendWords"
import { useUser } from "../../hooks/useUser"
import type { Attempt } from "../../stores/sending"
import { EndAlertButton } from "../alerts/EndAlertButton"
import { Button } from "../ui/Button"
import { Message } from "../ui/Message"
import { HoldButton } from "./HoldButton"
import { SendOutcome } from "./SendOutcome"

type Props = { attempt: Attempt; inForce: Alert | null; subject: string }

/** The school changed while the person was choosing, so they decide again with the facts in front of them. */
export function CrossedSend({ attempt: { schoolId, body, error }, inForce, subject }: Props): ReactElement {
	const { goBack } = useNavigation()
	const { sending } = useStores()
	const { role } = useUser()
	const stillInForce = useAlert()?.id === inForce?.id
	const real = useSendWords({ type: body.type })

	const sendAgain = (as: string, changes: Partial<SendAlertBody>): ReactElement => (
		<HoldButton key={as} type={body.type} subject={as} onSend={() => sending.send(schoolId, { ...body, ...changes })} />
	)

	if (!inForce || !stillInForce) {
		const drillEnded = error?.code === "drillEnded"
		const title = drillEnded ? "The drill has ended" : "The other alert has ended"
		return (
			<SendOutcome icon="flag" tint={theme.tints.amberSoft} title={title} message={`Your ${subject} was not sent.`}>
				{drillEnded ? sendAgain(`a real ${real.subject}`, { realEmergency: true }) : sendAgain(subject, {})}
				<Button label="Send nothing" variant="secondary" onPress={goBack} />
			</SendOutcome>
		)
	}

	const look = alertLook[inForce.type]
	const name = alertName(inForce)
	const { place, details } = announce(inForce)
	const facts = [dotted(place, inForce.senderName), ...details].join("\n")
	const blocksDrill = error?.code === "realAlertInForce"

	return (
		<SendOutcome
			icon={look.icon}
			tint={look}
			title={blocksDrill ? `A real ${name} is in force` : `${name} is already in force`}
			message={`Your ${subject} was not sent.`}
		>
			<Button label={`Keep ${name}`} onPress={goBack} />
			{!blocksDrill && sendAgain(`${subject} and end ${name}`, { seenAlertId: inForce.id })}
			{blocksDrill && can(role, "endAlert") && <EndAlertButton alert={inForce} label={`End ${name} first`} />}
			<Message kind="info" icon={look.icon} title={`${name}:`} text={facts} />
		</SendOutcome>
	)
}
