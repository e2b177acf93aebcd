// The entry point of the process that reads one import's files. See withWorker.ts.
import type { ImportKind, ImportOptions, ImportQuestion } from "@musterbell/core/contract/imports"
import type { Upload } from "../../http/uploads"
import { inBatches, type BatchedPlan } from "./batches"
import { planImport } from "./match/planImport"
import type { SchoolRecords } from "./match/records"
import { readRoster, type Reading } from "./read/readRoster"
import { UnreadableFiles } from "./read/sheet"
import { withoutMessage } from "./withoutMessage"

export type ReadRequest = { uploads: Upload[]; options: ImportOptions }
export type ReadAnswer = ImportQuestion | { status: "read"; emails: string[] } | { status: "refused"; message: string }

function receive<Message>(): Promise<Message> {
	return new Promise((resolve) => process.once("message", (message) => resolve(message as Message)))
}

function answer(message: ReadAnswer | BatchedPlan): void {
	process.send?.(message)
}

async function plan(reading: Reading, remove: ImportKind[]): Promise<void> {
	const { staff, users } = reading.roster
	const emails = new Set(staff.concat(users).map(({ email = "" }) => email.toLowerCase()))
	answer({ status: "read", emails: [...emails] })
	const school = JSON.parse(await receive<string>()) as SchoolRecords
	answer(inBatches(planImport(reading, school, remove)))
}

try {
	const { uploads, options } = await receive<ReadRequest>()
	const reading = await readRoster(uploads, options)
	if (reading.status === "read") await plan(reading, options.remove)
	else answer(reading)
} catch (error) {
	if (!(error instanceof UnreadableFiles)) throw withoutMessage(error)
	answer({ status: "refused", message: error.message })
}
