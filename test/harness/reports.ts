import type { Alert } from "@musterbell/core/model/alert"
import type { Report } from "@musterbell/core/model/report"
import { ok } from "./client"
import type { Person } from "./person"
import { until } from "./until"

export const reportPath = (alert: Alert) => `/incidents/${alert.incidentId}/report`
export const notesPath = (alert: Alert) => `/incidents/${alert.incidentId}/notes`
export const readReport = (reader: Person, alert: Alert) => ok<Report>(reader.get(reportPath(alert)))

/** Waits until the office knows that so many have been reached, and returns when each was. */
export function untilReached(admin: Person, count: number) {
	return until(`${count} to be reached`, async () => {
		const times = (await admin.live()).deliveries.flatMap(({ deliveredAt }) => deliveredAt ?? [])
		return times.length >= count && times.sort()
	})
}

/** The report, once the roll, which is taken just after an alert goes out, has everyone on it. */
export function reportWithRoll(reader: Person, alert: Alert, staffCount: number) {
	return until("the roll", async () => {
		const report = await readReport(reader, alert)
		return report.staff.total === staffCount && report
	})
}
