import type { Alert } from "@musterbell/core/model/alert"
import { isReached } from "@musterbell/core/model/delivery"
import { alertMail } from "@musterbell/core/rules/chase"
import { and, eq, isNotNull } from "drizzle-orm"
import { pick } from "../../db/pick"
import { alerts } from "../../db/schema/alerts"
import { deliveries } from "../../db/schema/deliveries"
import { users } from "../../db/schema/users"
import { isCurrentUser } from "../../db/userFacts"
import type { Deps } from "../../deps"
import type { Mail } from "../../ports/mailer"
import { readAlert } from "../alerts/queries"
import { publishDeliveries } from "../deliveries/publishDeliveries"
import { listDeliveries } from "../deliveries/queries"
import { readSchool } from "../directory/queries"
import type { ListErrands } from "./errand"
import { listChased } from "./unreached"

async function wordsFor({ db, publicUrl }: Deps, alert: Alert): Promise<Omit<Mail, "to">> {
	return alertMail(alert, (await readSchool(db, alert.schoolId)).timeZone, publicUrl)
}

export const chaseMail: ListErrands = async (deps, { subjectId }) => {
	const alert = await readAlert(deps.db, subjectId)
	const words = await wordsFor(deps, alert)
	return (await listChased(deps, alert))
		.filter(({ emailedAt }) => !emailedAt)
		.map(({ id, email }) => ({ to: id, by: "mail", send: () => chase(deps, alert.id, id, { to: email, ...words }) }))
}

/** A message may have waited long for its turn, so the records are asked once more. */
async function chase(deps: Deps, alertId: string, userId: string, mail: Mail): Promise<void> {
	const { db, clock, mailer } = deps
	const [delivery] = await listDeliveries(db, alertId, clock.now().toISOString(), [userId])
	if (!delivery || isReached(delivery) || (await readAlert(db, alertId)).status === "ended") return

	await mailer.send(mail)
	await db
		.update(deliveries)
		.set({ emailedAt: clock.now().toISOString() })
		.where(and(eq(deliveries.alertId, alertId), eq(deliveries.userId, userId)))
	await publishDeliveries(deps, [userId])
}

/** To whoever was e-mailed about any alert of the incident. */
export const endMail: ListErrands = async (deps, { subjectId }) => {
	const { db, clock, mailer } = deps
	const alert = await readAlert(db, subjectId)
	const words = await wordsFor(deps, alert)
	const emailed = await db
		.selectDistinct(pick(users, "id", "email"))
		.from(alerts)
		.innerJoin(deliveries, and(eq(deliveries.alertId, alerts.id), isNotNull(deliveries.emailedAt)))
		.innerJoin(users, and(eq(users.id, deliveries.userId), isCurrentUser(clock.now().toISOString())))
		.where(eq(alerts.incidentId, alert.incidentId))
	return emailed.map(({ id, email }) => ({ to: id, by: "mail", send: () => mailer.send({ to: email, ...words }) }))
}
