import type { FileMapping, ImportedFile } from "@musterbell/core/contract/imports"
import { type ReactElement, useState } from "react"
import { DiscardGuard } from "../../components/DiscardGuard"
import { ApplyBar } from "../../components/imports/ApplyBar"
import { ChosenFiles } from "../../components/imports/ChosenFiles"
import { ColumnsSheet } from "../../components/imports/ColumnsSheet"
import { DropZone } from "../../components/imports/DropZone"
import { ImportChanges } from "../../components/imports/ImportChanges"
import { ImportProblems } from "../../components/imports/ImportProblems"
import { SchoolQuestion } from "../../components/imports/SchoolQuestion"
import { Templates } from "../../components/imports/Templates"
import { SetupPage } from "../../components/setup/SetupPage"
import { Button } from "../../components/ui/Button"
import { LoadingState } from "../../components/ui/LoadingState"
import { Message } from "../../components/ui/Message"
import { useServices } from "../../contexts/ServicesContext"
import { useDroppedFiles } from "../../hooks/useDroppedFiles"
import { useImport } from "../../hooks/useImport"
import type { PickedFile } from "../../services/device"
import type { ScreenProps } from "../../types/navigation"

export function ImportScreen({ navigation }: ScreenProps<"Import">): ReactElement {
	const { device } = useServices()
	const { choices, report, removing, reading, applying, choose, setFiles, setRemoving, apply } = useImport()
	const [matching, setMatching] = useState<ImportedFile | null>(null)
	const busy = reading.busy || applying.busy
	const done = report?.status === "applied"
	useDroppedFiles(handleFiles)

	function handleFiles(added: PickedFile[]): void {
		if (added.length === 0 || busy) return
		// A corrected file takes the place of the one with its name.
		const kept = done ? [] : choices.files.filter((file) => !added.some(({ name }) => name === file.name))
		setFiles([...kept, ...added])
	}

	async function handlePick(): Promise<void> {
		handleFiles(await device.files.pickDocuments())
	}

	function handleMatch({ name }: ImportedFile, mapping: FileMapping): void {
		setMatching(null)
		choose({ mapping: { ...choices.mapping, [name]: mapping } })
	}

	if (choices.files.length === 0) {
		return (
			<SetupPage title="Import" subtitle="Students, staff, classes and rooms">
				<DropZone onPick={handlePick} />
				<Templates />
			</SetupPage>
		)
	}

	if (report?.status === "applied") {
		return (
			<SetupPage key="applied" title="Import" footer={<Button label="Done" onPress={navigation.goBack} />}>
				<Message
					kind="success"
					title="Imported."
					text={report.summary.staff.added.count > 0 ? "No e-mail was sent. Invite the staff from Setup." : undefined}
				/>
				<ImportChanges outcome={report} removing={removing} onRemoving={setRemoving} />
				<ImportProblems problems={report.problems} />
				<Button label="Import more files" variant="secondary" onPress={() => setFiles([])} />
			</SetupPage>
		)
	}

	const preview = report?.status === "preview" ? report : null
	const unknown = report?.files.find(({ kind }) => kind === "unknown")
	const footer = preview ? (
		<ApplyBar preview={preview} removing={removing} {...applying} onApply={apply} />
	) : (
		unknown && <Button label="Match columns" onPress={() => setMatching(unknown)} />
	)
	return (
		<SetupPage key="preview" title="Import" subtitle="Nothing is saved until you import" footer={footer}>
			<DiscardGuard when={!applying.busy} />
			{report?.status === "needsSchool" && (
				<SchoolQuestion schools={report.schools} onPick={(school) => choose({ school })} />
			)}
			<ChosenFiles
				uploads={choices.files}
				files={report?.files ?? []}
				disabled={busy}
				onAdd={handlePick}
				onRemove={(removed) => setFiles(choices.files.filter((file) => file !== removed))}
				onOpen={setMatching}
			/>
			{reading.busy && <LoadingState label="Reading the files…" />}
			{!!reading.error && (
				<Message kind="error" text={reading.error} action={{ label: "Try again", onPress: () => choose({}) }} />
			)}
			{preview?.school && !!choices.school && (
				<Message
					kind="info"
					title="School:"
					text={preview.school.name}
					action={{ label: "Change", onPress: () => choose({ school: undefined }) }}
				/>
			)}
			{preview && <ImportChanges outcome={preview} removing={removing} onRemoving={setRemoving} />}
			{preview && <ImportProblems problems={preview.problems} />}
			{matching && (
				<ColumnsSheet
					file={matching}
					onSave={(mapping) => handleMatch(matching, mapping)}
					onClose={() => setMatching(null)}
				/>
			)}
		</SetupPage>
	)
}
