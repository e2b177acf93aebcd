import { type ReactElement, type ReactNode, useState } from "react"
import { StyleSheet, View } from "react-native"
import { recordNouns } from "../../helpers/recordNouns"
import { theme } from "../../helpers/theme"
import type { RecordForm } from "../../hooks/useRecordForm"
import { Button } from "../ui/Button"
import { Sheet } from "../ui/Sheet"
import { DeleteSheet } from "./DeleteSheet"

type Props<Draft> = {
	form: RecordForm<Draft>
	/** Left out for a record that is not saved yet. */
	saved?: { name: string; deleteEffects: () => string[] }
	children: ReactNode
}

/** The frame around any record's fields. */
export function RecordSheet<Draft>({ form, saved, children }: Props<Draft>): ReactElement {
	const [deleting, setDeleting] = useState(false)
	const title = `${saved ? "Edit" : "Add"} ${recordNouns[form.noun].one}`

	const footer = (
		<View style={styles.buttons}>
			{saved && <Button label="Delete" icon="trash" variant="dangerOutline" onPress={() => setDeleting(true)} />}
			<Button label="Save" busy={form.busy} onPress={form.submit} style={styles.save} />
		</View>
	)

	return (
		<Sheet title={title} dirty={form.dirty} onClose={form.close} error={form.error} footer={footer}>
			{children}
			{saved && deleting && (
				<DeleteSheet
					name={saved.name}
					effects={saved.deleteEffects()}
					onDelete={form.remove}
					onClose={() => setDeleting(false)}
				/>
			)}
		</Sheet>
	)
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.xs },
	save: { flexGrow: 1 },
})
