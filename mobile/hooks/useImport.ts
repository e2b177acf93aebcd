import { importLimits, type FileMapping, type ImportKind, type ImportReport } from "@musterbell/core/contract/imports"
import { useState } from "react"
import { useSWRConfig } from "swr"
import { useSchoolId } from "../contexts/SchoolContext"
import { useStores } from "../contexts/StoresContext"
import { isPartOf } from "../helpers/importWords"
import type { PickedFile } from "../services/device"
import { formWith, UPLOAD_TIMEOUT } from "../services/upload"
import { useAction } from "./useAction"

interface Choices {
	files: PickedFile[]
	mapping: Record<string, FileMapping>
	school?: string
}

export interface Import {
	choices: Choices
	/** The server's answer to exactly these choices. */
	report: ImportReport | null
	removing: ImportKind[]
	reading: { busy: boolean; error: string | null }
	applying: { busy: boolean; error: string | null }
	/** Changes some of the choices, and previews again. */
	choose(change: Partial<Omit<Choices, "files">>): void
	/** The school is asked again, and a file that has gone takes its mapping with it. */
	setFiles(files: PickedFile[]): void
	setRemoving(kinds: ImportKind[]): void
	apply(): void
}

export function useImport(): Import {
	const { api, directory } = useStores()
	const { mutate } = useSWRConfig()
	const schoolId = useSchoolId()
	const [choices, setChoices] = useState<Choices>({ files: [], mapping: {} })
	const [report, setReport] = useState<ImportReport | null>(null)
	const [removing, setRemoving] = useState<ImportKind[]>([])

	async function send({ files, mapping, school }: Choices, more: Record<string, string> = {}): Promise<void> {
		const form = formWith("files", files, importLimits.uploadMegabytes)
		const parts = { mapping: JSON.stringify(mapping), ...(school && { school }), ...more }
		for (const [name, value] of Object.entries(parts)) form.append(name, value)
		setReport(await api.post<ImportReport>(`/schools/${schoolId}/imports`, form, { timeout: UPLOAD_TIMEOUT }))
	}

	const reading = useAction(send)
	const applying = useAction(async () => {
		await send(choices, { apply: "true", remove: removing.join() })
		void directory.refresh(schoolId)
		void mutate(() => true)
	})

	function show(next: Choices): void {
		setChoices(next)
		setReport(null)
		// Other files leave out other people, so consent to remove them does not carry over.
		setRemoving([])
		applying.reset()
		if (next.files.length > 0) void reading.run(next)
		else reading.reset()
	}

	function setFiles(files: PickedFile[]): void {
		const kept = files.filter((file) => choices.files.includes(file))
		const mappings = Object.entries(choices.mapping).filter(([name]) => kept.some((file) => isPartOf(name, file)))
		show({ files, mapping: Object.fromEntries(mappings) })
	}

	return {
		choices,
		report,
		removing,
		reading,
		applying,
		choose: (change) => show({ ...choices, ...change }),
		setFiles,
		setRemoving,
		apply: () => void applying.run(),
	}
}
