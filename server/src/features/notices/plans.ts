import type { Round } from "../../db/schema/rounds"
import { takeRoll } from "../deliveries/queries"
import { chaseMail, endMail } from "./alertMails"
import { alertPush, chasePush, endPush } from "./alertPushes"
import { helpPush, missingPush } from "./callPushes"
import type { Plan } from "./errand"
import { reminderPush } from "./reminderPush"

/** The process that stored the alert takes its roll at once, unless it is killed first. */
const roll: Plan = async ({ db, clock }, { subjectId }) => {
	await takeRoll(db, subjectId, clock.now().toISOString())
	return []
}

export const plans: Record<Round["kind"], Plan> = {
	roll,
	alertPush,
	chasePush,
	chaseMail,
	endPush,
	endMail,
	helpPush,
	missingPush,
	reminderPush,
}
