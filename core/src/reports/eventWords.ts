import { counted, dotted } from "../lib/words"
import type { AlertType } from "../model/alert"
import { attendanceStatuses } from "../model/attendance"
import { helpNames } from "../model/helpRequest"
import type { LogEvent } from "../model/logEvent"
import { replyNames } from "../model/reply"
import { alertName } from "../rules/alertName"
import { detailLines } from "../rules/announcement"
import type { SendOutcome } from "../rules/decideSend"

export interface EventWords {
	/** "Sent Evacuate drill" */
	deed: string
	/** "Go to: the north field" */
	detail?: string | null
}

function sendWords(outcome: SendOutcome, alert: { type: AlertType; isDrill: boolean }): string {
	const name = alertName(alert)
	const words: Record<SendOutcome, string> = {
		started: `Sent ${name}`,
		superseded: `Changed the alert to ${name}`,
		brokeDrill: `Sent a real ${name} during a drill`,
		joined: `Also sent ${name}`,
		helpRequested: `Asked for help with ${name}`,
	}
	return words[outcome]
}

/** A line of the log, for Activity and for a report's timeline. */
export function eventWords(event: LogEvent, isDrill: boolean): EventWords {
	switch (event.kind) {
		case "alertSent": {
			const alert = { ...event.details, type: event.type, isDrill }
			return { deed: sendWords(event.outcome, alert), detail: dotted(...detailLines(alert)) }
		}
		case "purposeAdded":
			return { deed: event.purpose ? "Added the purpose" : "Removed the purpose", detail: event.purpose }
		case "alertEnded":
			return {
				deed: `Ended the ${isDrill ? "drill" : "alert"}`,
				detail: event.outcome === "falseAlarm" ? "False alarm" : null,
			}
		case "replied": {
			const deed = `${event.selected ? "Replied" : "Withdrew"}: ${replyNames[event.reply]}`
			return { deed, detail: event.assistanceType && helpNames[event.assistanceType] }
		}
		case "moved":
			return { deed: "Changed room" }
		case "helpCleared":
			return { deed: "Cleared a help request", detail: dotted(helpNames[event.help], event.forName) }
		case "attendanceSent": {
			const { counts, found, className } = event
			const total = attendanceStatuses.reduce((sum, status) => sum + counts[status], 0)
			if (counts.missing === total) return { deed: `Reported ${counted(total, "student")} missing` }
			if (found === total) return { deed: `Found ${counted(total, "student")}` }
			const tally = attendanceStatuses.map((status) => counts[status] > 0 && `${counts[status]} ${status}`)
			return { deed: "Sent attendance", detail: dotted(className, ...tally, found > 0 && `${found} found`) }
		}
	}
}
