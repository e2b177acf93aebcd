import { longestNote, type NotesBody, notesBody } from "@musterbell/core/contract/reports"
import { type Incident, type NoteKind, noteKinds, noteNames, type Notes } from "@musterbell/core/model/incident"
import { type ReactElement, useState } from "react"
import { useStores } from "../../contexts/StoresContext"
import { useAction } from "../../hooks/useAction"
import { Button } from "../ui/Button"
import { Message } from "../ui/Message"
import { Sheet } from "../ui/Sheet"
import { TextField } from "../ui/TextField"

type Props = { incident: Incident; onSaved: (notes: Notes) => void; onClose: () => void }

const hints: Record<NoteKind, string> = {
	conditions: "Such as: unannounced, during lunch, east stairs blocked.",
	weather: "Such as: light rain, cold.",
	problems: "What should go better next time.",
}

export function NotesSheet({ incident, onSaved, onClose }: Props): ReactElement {
	const { api } = useStores()
	const [changes, setChanges] = useState<NotesBody>({})
	const save = useAction(async () => {
		onSaved(await api.patch<Notes>(`/incidents/${incident.id}/notes`, notesBody.parse(changes)))
		onClose()
	})
	const textOf = (kind: NoteKind): string => changes[kind] ?? incident.notes[kind] ?? ""

	const footer = (
		<>
			{!!save.error && !noteKinds.some((kind) => save.fields[kind]) && <Message kind="error" text={save.error} />}
			<Button label="Save notes" busy={save.busy} onPress={save.run} />
		</>
	)
	return (
		<Sheet
			title="Notes"
			subtitle={incident.isDrill ? "These go into the drill log, so name no student." : "The district can read these."}
			dirty={noteKinds.some((kind) => textOf(kind) !== (incident.notes[kind] ?? ""))}
			onClose={onClose}
			footer={footer}
		>
			{noteKinds.map((kind) => (
				<TextField
					key={kind}
					multiline
					label={noteNames[kind]}
					hint={hints[kind]}
					value={textOf(kind)}
					onChangeText={(text) => setChanges({ ...changes, [kind]: text })}
					error={save.fields[kind]}
					maxLength={longestNote}
				/>
			))}
		</Sheet>
	)
}
