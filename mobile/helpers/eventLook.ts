import type { LogEvent } from "@musterbell/core/model/logEvent"
import { alertLook, attendanceLook, helpLook, type Look } from "./alertLook"
import { theme } from "./theme"

const { brandSoft, dark, greenSoft, greySoft } = theme.tints

/** Alerts and trouble are in full colour and the routine is pale, so a long timeline can be skimmed. */
export function eventLook(event: LogEvent): Look {
	switch (event.kind) {
		case "alertSent":
			return alertLook[event.type]
		case "purposeAdded":
			return { ...brandSoft, icon: "create" }
		case "alertEnded":
			return { ...dark, icon: "stop-circle" }
		case "moved":
			return { ...brandSoft, icon: "location" }
		case "helpCleared":
			return { ...greenSoft, icon: "checkmark-done" }
		case "attendanceSent":
			return event.counts.missing > 0 ? attendanceLook.missing : { ...greenSoft, icon: "people" }
		case "replied":
			if (!event.selected) return { ...greySoft, icon: "arrow-undo" }
			if (event.assistanceType) return helpLook[event.assistanceType]
			if (event.reply === "injured") return helpLook.medical
			return event.reply === "studentsMissing" ? attendanceLook.missing : { ...greenSoft, icon: "checkmark" }
	}
}
