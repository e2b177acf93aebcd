import { counted } from "@musterbell/core/lib/words"
import type { StaffMember } from "@musterbell/core/model/staffMember"
import type { ReactElement } from "react"
import { View } from "react-native"
import { inviteTitle } from "../../helpers/staffWords"
import { useInvitations } from "../../hooks/useInvitations"
import { Button } from "../ui/Button"
import { ListRow } from "../ui/ListRow"
import { Message } from "../ui/Message"
import { ProgressBar } from "../ui/ProgressBar"
import { Sheet } from "../ui/Sheet"
import { ShortList } from "../ui/ShortList"
import { Text } from "../ui/Text"

function renderPerson({ id, name, email }: StaffMember): ReactElement {
	return <ListRow key={id} divider title={name} subtitle={email} />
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
		<Sheet title={inviteTitle(people)} onClose={onClose} footer={footer}>
			{stopped && (
				<Message
					kind="error"
					title={error ?? `${counted(unsent.length, "e-mail")} not sent.`}
					text={error ? undefined : "Check the spelling below. If it is right, the mail server may be down."}
				/>
			)}
			{!busy && sent.length > 0 && <Message kind="success" title={`${counted(sent.length, "e-mail")} sent.`} />}
			{busy && people.length > 1 && (
				<>
					<ProgressBar value={sent.length} total={people.length} />
					<Text muted>
						{sent.length} of {people.length} sent. Keep the app open.
					</Text>
				</>
			)}
			{!stopped && <Text>The e-mail has a link to sign in, and says how to set up their phone.</Text>}
			{!finished && (
				<View>
					<ShortList first={3} items={busy ? people : unsent} renderItem={renderPerson} />
				</View>
			)}
		</Sheet>
	)
}
