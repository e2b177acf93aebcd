import { longestNote, notesBody } from "@musterbell/core/contract/reports"
import { type Incident, type NoteKind, noteKinds, noteNames, type Notes } from "@musterbell/core/model/incident"
import type { ReactElement } from "react"
import { useStores } from "../../contexts/StoresContext"
import { useForm } from "../../hooks/useForm"
import { Button } from "../ui/Button"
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
	const { conditions, weather, problems } = incident.notes
	const written = { conditions: conditions ?? "", weather: weather ?? "", problems: problems ?? "" }
	const form = useForm(written, async (_draft, changes) => {
		onSaved(await api.patch<Notes>(`/incidents/${incident.id}/notes`, notesBody.parse(changes)))
		onClose()
	})

	return (
		<Sheet
			title="Notes"
			subtitle={incident.isDrill ? "These go into the drill log, so name no student." : "The district can read these."}
			dirty={form.dirty}
			onClose={onClose}
			error={form.error}
			footer={<Button label="Save notes" busy={form.busy} onPress={form.submit} />}
		>
			{noteKinds.map((kind) => (
				<TextField
					key={kind}
					multiline
					label={noteNames[kind]}
					hint={hints[kind]}
					maxLength={longestNote}
					{...form.text(kind)}
				/>
			))}
		</Sheet>
	)
}
