import {
	importFields,
	importKinds,
	missingColumn,
	type FileMapping,
	type ImportedFile,
	type ImportField,
} from "@musterbell/core/contract/imports"
import { useState, type ReactElement } from "react"
import { fieldLabels, fileKindLook, shortFileName } from "../../helpers/importWords"
import { Button } from "../ui/Button"
import { ChoiceGroup } from "../ui/ChoiceGroup"
import { PickerSheet } from "../ui/PickerSheet"
import { SelectField } from "../ui/SelectField"
import { Sheet } from "../ui/Sheet"

type Props = { file: ImportedFile; onSave: (mapping: FileMapping) => void; onClose: () => void }

const kinds = [...importKinds, "ignore" as const].map((value) => ({ value, label: fileKindLook[value].title }))
const noColumn = { value: "", label: "Not in this file" }

export function ColumnsSheet({ file, onSave, onClose }: Props): ReactElement {
	const [kind, setKind] = useState(kinds.find(({ value }) => value === file.kind)?.value ?? "students")
	const [chosen, setChosen] = useState(file.columns)
	const [picking, setPicking] = useState<ImportField | null>(null)
	const [tried, setTried] = useState(false)

	const fields: readonly ImportField[] = kind === "ignore" ? [] : importFields[kind]
	const columns = Object.fromEntries(fields.filter((field) => chosen[field]).map((field) => [field, chosen[field]]))
	const missing = kind === "ignore" ? null : missingColumn(kind, columns)
	const headings = file.headings.map((value, place) => ({ value, label: value, detail: file.examples[place] }))

	function handleSave(): void {
		setTried(true)
		if (!missing) onSave({ kind, columns })
	}

	function handlePick(field: ImportField, heading: string): void {
		setChosen({ ...chosen, [field]: heading })
		setPicking(null)
	}

	return (
		<Sheet
			title="Match columns"
			subtitle={shortFileName(file.name)}
			dirty={chosen !== file.columns}
			onClose={onClose}
			error={tried ? missing : null}
			footer={<Button label={kind === "ignore" ? "Skip this file" : "Use these columns"} onPress={handleSave} />}
		>
			<ChoiceGroup label="What is in this file?" options={kinds} value={kind} onChange={setKind} />
			{fields.map((field) => (
				<SelectField
					key={field}
					label={fieldLabels[field]}
					value={chosen[field] || null}
					placeholder={noColumn.label}
					onPress={() => setPicking(field)}
				/>
			))}
			{picking && (
				<PickerSheet
					title={fieldLabels[picking]}
					searchLabel="Search columns"
					options={[...headings, noColumn]}
					selected={[chosen[picking] ?? ""]}
					onPick={(heading) => handlePick(picking, heading)}
					onClose={() => setPicking(null)}
				/>
			)}
		</Sheet>
	)
}
