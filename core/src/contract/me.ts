import { z } from "zod"
import { longestPassword } from "./auth"
import { id, optionalText } from "./fields"

export const updateMeBody = z.object({
	pushToken: optionalText(1024),
	notificationsAllowed: z.boolean().optional(),
	/** Null goes back to the home room. */
	currentRoomId: id.nullish(),
})
export type UpdateMeBody = z.infer<typeof updateMeBody>

export const shortestPassword = 10

export const passwordBody = z.object({
	password: z
		.string("Enter a new password.")
		.min(shortestPassword, `Use at least ${shortestPassword} characters.`)
		.max(longestPassword, `Use at most ${longestPassword} characters.`),
	/** Needed to change a password, except just after signing in by link: that is how a forgotten one is replaced. */
	currentPassword: z.string().max(longestPassword, "This is too long.").optional(),
})
export type PasswordBody = z.infer<typeof passwordBody>
