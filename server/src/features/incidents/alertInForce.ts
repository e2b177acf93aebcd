import type { Alert } from "@musterbell/core/model/alert"
import type { Db } from "../../db/database"
import { latestAlerts } from "../live/queries"

export async function alertInForce(db: Db, schoolId: string): Promise<Alert | null> {
	const [school] = await latestAlerts(db).execute({ schoolIds: [schoolId] })
	return school?.alert?.status === "active" ? school.alert : null
}
