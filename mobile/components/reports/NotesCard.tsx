import { type Incident, noteKinds, noteNames, type Notes } from "@musterbell/core/model/incident"
import { can } from "@musterbell/core/rules/permissions"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { useUser } from "../../hooks/useUser"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Text } from "../ui/Text"
import { NotesSheet } from "./NotesSheet"

export function NotesCard({
	incident,
	onSaved,
}: {
	incident: Incident
	onSaved: (notes: Notes) => void
}): ReactElement {
	const [editing, setEditing] = useState(false)
	const mayEdit = can(useUser().role, "manageSchool")
	const written = noteKinds.filter((kind) => incident.notes[kind])

	return (
		<Card title="Notes">
			{written.map((kind) => (
				<View key={kind}>
					<Text variant="small" muted>
						{noteNames[kind]}
					</Text>
					<Text selectable>{incident.notes[kind]}</Text>
				</View>
			))}
			{written.length === 0 && (
				<Text variant="small" muted>
					{mayEdit ? "Record the conditions, the weather and any problems." : "The school has added no notes."}
				</Text>
			)}
			{mayEdit && (
				<Button
					variant="secondary"
					icon="create-outline"
					label={written.length > 0 ? "Edit notes" : "Add notes"}
					onPress={() => setEditing(true)}
				/>
			)}
			{editing && <NotesSheet incident={incident} onSaved={onSaved} onClose={() => setEditing(false)} />}
		</Card>
	)
}
