import type { Round } from "../../db/schema/rounds"
import { takeRoll } from "../deliveries/queries"
import { chaseMail, endMail } from "./alertMails"
import { alertPush, chasePush, endPush } from "./alertPushes"
import { helpPush, missingPush } from "./callPushes"
import type { ListErrands } from "./errand"
import { reminderPush } from "./reminderPush"

const roll: ListErrands = async ({ db, clock }, { subjectId }) => {
	await takeRoll(db, subjectId, clock.now().toISOString())
	return []
}

export const errandsOf: Record<Round["kind"], ListErrands> = {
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
