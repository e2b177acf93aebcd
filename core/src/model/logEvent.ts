import type { SendOutcome } from "../rules/decideSend"
import type { AlertDetails, AlertType, EndOutcome } from "./alert"
import type { AttendanceStatus } from "./attendance"
import type { HelpKind } from "./helpRequest"
import type { AssistanceType, ReplyKind } from "./reply"

/** What someone did during an incident. Students are named in their marks alone, so erasing those erases them. */
export type LogEvent =
	| { kind: "alertSent"; outcome: SendOutcome; type: AlertType; details: AlertDetails }
	| { kind: "purposeAdded"; purpose: string | null }
	| { kind: "alertEnded"; outcome: EndOutcome }
	| { kind: "replied"; reply: ReplyKind; selected: boolean; assistanceType: AssistanceType | null }
	| { kind: "moved" }
	| { kind: "helpCleared"; help: HelpKind; forName: string }
	| { kind: "attendanceSent"; className: string | null; counts: Record<AttendanceStatus, number>; found: number }
