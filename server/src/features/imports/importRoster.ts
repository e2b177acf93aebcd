import type { ImportOptions, ImportQuestion, ImportReport } from "@musterbell/core/contract/imports"
import type { Deps } from "../../deps"
import { invalid, type Refusal } from "../../http/refusal"
import type { Upload } from "../../http/uploads"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { changeSetup } from "../setup/changeSetup"
import { readSchoolAsJson } from "./queries"
import { withWorker } from "./withWorker"
import { writePlan } from "./writePlan"

/** Previews what the files would do or, with `apply`, does all of it in one transaction. */
export async function importRoster(
	deps: Deps,
	actor: Actor,
	schoolId: string,
	receive: () => Promise<{ uploads: Upload[]; options: ImportOptions }>,
): Promise<ImportReport> {
	authorise(actor, "manageSchool", schoolId)
	const { uploads, options } = await receive()

	return withWorker(deps.importProgram, uploads, async (worker): Promise<ImportReport> => {
		const reading = await worker.read(options)
		if (reading.status === "refused") throw invalid({ files: reading.message })
		if (reading.status !== "read" && options.apply) throw unanswered(reading)
		if (reading.status !== "read") return reading

		const plan = await changeSetup({ ...deps, db: deps.bulkDb }, actor, schoolId, async (change) => {
			const plan = await worker.plan(await readSchoolAsJson(change.tx, schoolId, reading.emails))
			if (options.apply) await writePlan(change, plan)
			return plan
		})
		if (!options.apply) return plan.preview
		await deps.live.recheckAccess([...plan.writes.staff.remove, ...plan.staffWithNewRole])
		return { ...plan.preview, status: "applied" }
	})
}

/** An open question is an answer to a preview, but must never pass for an import that went through. */
function unanswered(question: ImportQuestion): Refusal {
	if (question.status === "needsSchool") {
		const schools = question.schools.slice(0, 20).map(({ id, name }) => (id === name ? id : `${id} (${name})`))
		return invalid({ school: `These files hold several schools. Say which is yours: ${schools.join(", ")}.` })
	}
	const names = question.files.filter(({ kind }) => kind === "unknown").map(({ name }) => name)
	return invalid({ mapping: `We do not know the columns in ${names.join(", ")}. Say which is which.` })
}
