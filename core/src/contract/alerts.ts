import { z } from "zod"
import { type Alert, alertTypes, endOutcomes, hazards } from "../model/alert"
import type { SendOutcome } from "../rules/decideSend"
import { id, optionalText } from "./fields"

export const longestDetail = 200

const detail = optionalText(longestDetail)

export const sendAlertBody = z
	.object({
		/** Made by the client, so that a retry is known for one. */
		id,
		type: z.enum(alertTypes, "Choose a type of alert."),
		/** Left out, it is the sender's current room. */
		originRoomId: id.nullish(),
		isDrill: z.boolean().optional(),
		/** The scheduled drill that this send runs. */
		drillId: id.nullish(),
		/** The alert that the sender means to change, or null. Left out, it is the alert in force. */
		seenAlertId: id.nullish(),
		realEmergency: z.boolean().optional(),
		hazard: z.enum(hazards, "Choose the hazard.").nullish(),
		strategy: detail,
		reason: detail,
		destination: detail,
		purpose: detail,
		emergencyCallNeeded: z.boolean().nullish(),
	})
	.refine((send) => send.type !== "shelter" || send.hazard, { path: ["hazard"], error: "Choose the hazard." })
	.refine((send) => !(send.isDrill && send.realEmergency), {
		path: ["realEmergency"],
		error: "An alert cannot be both a drill and a real emergency.",
	})
	.refine((send) => !send.drillId || send.isDrill, {
		path: ["isDrill"],
		error: "A scheduled drill can only be started as a drill.",
	})
export type SendAlertBody = z.infer<typeof sendAlertBody>

export interface SendAnswer {
	outcome: SendOutcome
	/** The alert that the send started, joined or asked for help in, as it stands now. */
	alert: Alert
	/** The school's `seq` when this answer was made. */
	seq: number
}

export const purposeBody = z.object({ purpose: detail.unwrap() })

export const endAlertBody = z.object({
	outcome: z.enum(endOutcomes, "Choose resolved or falseAlarm.").default("resolved"),
})
