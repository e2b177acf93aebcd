import { counted } from "@musterbell/core/lib/words"
import type { StaffMember } from "@musterbell/core/model/staffMember"
import type { ReactElement } from "react"
import { someOf } from "../../helpers/someOf"
import { inviteLabel } from "../../helpers/staffWords"
import { useInvitations } from "../../hooks/useInvitations"
import { Button } from "../ui/Button"
import { Message } from "../ui/Message"
import { ProgressBar } from "../ui/ProgressBar"
import { Sheet } from "../ui/Sheet"
import { Text } from "../ui/Text"

const ADDRESSES_SHOWN = 5

function addressesOf(people: StaffMember[]): string {
	const shown = people.slice(0, ADDRESSES_SHOWN).map(({ email }) => email)
	return someOf(shown, people.length)
}

export function InviteSheet({ people, onClose }: { people: StaffMember[]; onClose: () => void }): ReactElement {
	const { sent, failed, busy, error, send } = useInvitations(people.map(({ id }) => id))
	const unsent = people.filter(({ id }) => !sent.includes(id))
	const stopped = !busy && (failed.length > 0 || !!error)
	const finished = !busy && unsent.length === 0

	const footer = finished ? (
		<Button label="Done" onPress={onClose} />
	) : (
		<>
			<Button label={stopped ? "Try again" : "Send"} icon="mail" busy={busy} onPress={send} />
			{!busy && <Button label="Not now" variant="secondary" onPress={onClose} />}
		</>
	)

	return (
		<Sheet title={inviteLabel(people)} onClose={onClose} footer={footer}>
			<Text>An e-mail with a link to sign in, and how to set up their phone, goes to {addressesOf(people)}.</Text>
			{busy && people.length > 1 && (
				<>
					<ProgressBar value={sent.length} total={people.length} />
					<Text muted>
						{sent.length} of {people.length} sent. Keep the app open.
					</Text>
				</>
			)}
			{!busy && sent.length > 0 && <Message kind="success" title={`${counted(sent.length, "e-mail")} sent.`} />}
			{stopped && (
				<Message
					kind="error"
					title={error ?? `Not sent to ${addressesOf(unsent)}.`}
					text={error ? undefined : "Check the spelling. If it is right, the mail server may be down."}
				/>
			)}
		</Sheet>
	)
}
