import { type Alert, type AlertType, isCode } from "../model/alert"
import { type Role, schoolRoles } from "../model/user"
import { announce } from "./announcement"
import { dayAndTime } from "./schoolTime"

/** A Code needs only those who will come to help. */
export function rolesChasedFor(type: AlertType): readonly Role[] {
	return isCode(type) ? ["nurse", "schoolAdmin"] : schoolRoles
}

/** The e-mail about an alert in force, or about its end. It may be read much later, so it gives the time. */
export function alertMail(alert: Alert, timeZone: string, appUrl: string): { subject: string; text: string } {
	const { headline, text } = announce(alert, alert.schoolName)
	const closing = alert.endedAt
		? [`It ended on ${dayAndTime(alert.endedAt, timeZone)}.`]
		: [
				`${alert.isDrill ? "" : "This is a real alert. "}It started on ${dayAndTime(alert.startedAt, timeZone)}.`,
				`Musterbell has not reached your device. When it is safe, open the app so that the office knows:\n${appUrl}`,
			]
	return { subject: headline, text: [text, ...closing].join("\n\n") }
}
