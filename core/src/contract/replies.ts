import { z } from "zod"
import { assistanceTypes, replyKinds } from "../model/reply"
import { id } from "./fields"

const chooseAssistance = "Choose medical or admin."

/** One tap on one chip. Sending the whole set would let two devices overwrite each other. */
export const tapBody = z
	.object({
		/** Made by the client, so that a replay is known for one. */
		id,
		kind: z.enum(replyKinds, "Choose one of the five replies."),
		selected: z.boolean("Say whether the reply is on or off."),
		assistanceType: z.enum(assistanceTypes, chooseAssistance).nullish(),
		/** Left out, the reply stays where it is, and a first one is in the person's current room. */
		roomId: id.nullish(),
	})
	.refine((tap) => tap.kind !== "needAssistance" || !tap.selected || tap.assistanceType, {
		path: ["assistanceType"],
		error: chooseAssistance,
	})
export type Tap = z.infer<typeof tapBody>
