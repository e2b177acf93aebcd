import type { Alert, EndOutcome } from "@musterbell/core/model/alert"
import { transaction } from "../../db/transaction"
import type { Deps } from "../../deps"
import { Refusal } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { appendToLog } from "../incidents/appendToLog"
import { shutGate } from "../incidents/gates"
import { lockSchool } from "../incidents/locks"
import { endIncident } from "./endIncident"
import { readAlert } from "./queries"
import { raiseSeq } from "./writes"

export async function endAlert(
	{ db, live, clock }: Deps,
	actor: Actor,
	id: string,
	outcome: EndOutcome,
): Promise<Alert> {
	const { schoolId } = await readAlert(db, id)
	authorise(actor, "endAlert", schoolId)

	const { alert, seq } = await transaction(db, async (tx) => {
		await lockSchool(tx, schoolId)
		const current = await readAlert(tx, id)
		// Two administrators may end it at once.
		if (current.outcome) return { alert: current, seq: null }
		if (current.status === "ended")
			throw new Refusal(409, "alertReplaced", "Another alert has replaced this one, so nothing was ended.")

		await shutGate(tx, "end", schoolId)
		const at = clock.now().toISOString()
		const alert = await endIncident(tx, current, outcome, at)
		await appendToLog(tx, { alert, actor, at, event: { kind: "alertEnded", outcome } })
		return { alert, seq: await raiseSeq(tx, alert) }
	})
	if (seq) live.publish({ name: "alert:ended", schoolId, alert, seq })
	return alert
}
