import { z } from "zod"
import type { Alert } from "../model/alert"
import type { AttendanceEntry } from "../model/attendance"
import type { Delivery } from "../model/delivery"
import type { HelpRequest } from "../model/helpRequest"
import type { Reply } from "../model/reply"
import { id } from "./fields"

interface Payloads {
	"alert:started": { seq: number; alert: Alert; directoryVersion: number }
	"alert:updated": { seq: number; alert: Alert }
	/** Sent at End alone. An alert that replaces another is just `alert:started`. */
	"alert:ended": { seq: number; alert: Alert }
	/** Greets a device that connects during an alert, so that it sounds without waiting for its refetch. */
	"alert:current": { seq: number; alert: Alert }
	/** The server may have missed events of this school: fetch its live state again. */
	"live:stale": object
	"reply:updated": { reply: Reply }
	/** A new request, or an open one that has moved to another room. */
	"help:opened": { request: HelpRequest }
	/** Cleared by the office, or cancelled by the person who asked. */
	"help:cleared": { request: HelpRequest }
	"attendance:marked": { markedBy: string; entries: AttendanceEntry[] }
	"delivery:updated": { deliveries: Delivery[] }
	"drill:changed": { drillId: string }
}

export type EventName = keyof Payloads

/** What the server sends down a socket. Each is emitted under its own `name`. */
export type LiveEvent<Name extends EventName = EventName> = {
	[Each in Name]: { name: Each; schoolId: string } & Payloads[Each]
}[Name]

/** What a device sends, as `delivery:ack`, when an alert has reached it. */
export const acknowledgement = z.object({ alertId: id, opened: z.boolean().default(false) })
export type Acknowledgement = z.infer<typeof acknowledgement>
