import type { ImportOptions } from "@musterbell/core/contract/imports"
import { planImport } from "@musterbell/server/features/imports/match/planImport"
import { readRoster } from "@musterbell/server/features/imports/read/readRoster"
import { UnreadableFiles } from "@musterbell/server/features/imports/read/sheet"
import type { Files } from "../../harness/uploads"

/** Reads in this process, which is far quicker than a call. */
export function read(files: Files, mapping: ImportOptions["mapping"] = {}) {
	const uploads = Object.entries(files).map(([name, content]) => ({ name, bytes: Buffer.from(content) }))
	return readRoster(uploads, { mapping, remove: [], apply: false })
}

/** What the files would do to an empty school. */
export async function plan(files: Files, mapping?: ImportOptions["mapping"]) {
	const reading = await read(files, mapping)
	if (reading.status !== "read") throw new UnreadableFiles(reading.status)
	return planImport(reading, { students: [], staff: [], classes: [], rooms: [], floors: [], emailsInUse: [] }, [])
}
