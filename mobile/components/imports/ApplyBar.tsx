import type { ImportKind, ImportOutcome } from "@musterbell/core/contract/imports"
import { counted } from "@musterbell/core/lib/words"
import { useState, type ReactElement } from "react"
import { countOf } from "../../helpers/importWords"
import { Button } from "../ui/Button"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { Message } from "../ui/Message"
import { Text } from "../ui/Text"

type Props = {
	preview: ImportOutcome
	removing: ImportKind[]
	busy: boolean
	error: string | null
	onApply: () => void
}

const effects: Record<ImportKind, string> = {
	students: "will be taken off every class list, and no longer counted in an alert.",
	staff: "will be signed out, and no longer alerted.",
	classes: "will be deleted. The students stay.",
	rooms: "will be deleted, and taken off the map.",
}

export function ApplyBar({ preview: { summary, problems }, removing, busy, error, onApply }: Props): ReactElement {
	const [confirming, setConfirming] = useState(false)
	const changes = Object.values(summary).some(({ added, changed }) => added.count + changed.count > 0)

	function handleConfirm(): void {
		setConfirming(false)
		onApply()
	}

	return (
		<>
			{!!error && <Message kind="error" text={`${error} Nothing is imported twice.`} />}
			{problems.count > 0 && !error && (
				<Text variant="small" muted center>
					{counted(problems.count, "problem")} to look over first.
				</Text>
			)}
			{removing.length > 0 ? (
				<Button label="Import and remove" variant="danger" busy={busy} onPress={() => setConfirming(true)} />
			) : (
				<Button
					label={changes ? "Import now" : "Nothing to change"}
					disabled={!changes}
					busy={busy}
					onPress={onApply}
				/>
			)}
			<ConfirmSheet
				destructive
				visible={confirming}
				title="Remove what is not in the files?"
				message="The records of past alerts do not change."
				confirmLabel="Remove"
				onConfirm={handleConfirm}
				onClose={() => setConfirming(false)}
			>
				{removing.map((kind) => (
					<Message key={kind} kind="warning" title={countOf(summary[kind].absent.count, kind)} text={effects[kind]} />
				))}
			</ConfirmSheet>
		</>
	)
}
