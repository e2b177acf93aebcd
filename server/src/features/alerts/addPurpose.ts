import type { Alert } from "@musterbell/core/model/alert"
import { transaction } from "../../db/transaction"
import type { Deps } from "../../deps"
import { invalid } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { appendToLog } from "../incidents/appendToLog"
import { lockSchool } from "../incidents/locks"
import { readAlert } from "./queries"
import { raiseSeq, updateAlert } from "./writes"

export async function addPurpose(
	{ db, live, clock }: Deps,
	actor: Actor,
	id: string,
	purpose: string | null,
): Promise<Alert> {
	const codeYellow = await readAlert(db, id)
	const { schoolId, senderId, type } = codeYellow
	authorise(actor, senderId === actor.id ? "sendAlert" : "manageSchool", schoolId)
	if (type !== "codeYellow") throw invalid({ purpose: "Only a Code Yellow has a purpose." })

	const { alert, seq } = await transaction(db, async (tx) => {
		await lockSchool(tx, schoolId)
		const alert = await updateAlert(tx, codeYellow, { purpose })
		await appendToLog(tx, { alert, actor, at: clock.now().toISOString(), event: { kind: "purposeAdded", purpose } })
		return { alert, seq: alert.status === "active" ? await raiseSeq(tx, alert) : null }
	})
	if (seq) live.publish({ name: "alert:updated", schoolId, alert, seq })
	return alert
}
