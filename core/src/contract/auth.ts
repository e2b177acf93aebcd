import { z } from "zod"
import type { Me } from "../model/user"
import { email } from "./fields"

export const longestPassword = 200

export const loginBody = z.object({
	email,
	password: z.string("Enter your password.").min(1, "Enter your password.").max(longestPassword, "This is too long."),
})
export type LoginBody = z.infer<typeof loginBody>

export const linkRequestBody = z.object({ email })

export const linkBody = z.object({ token: z.string("This link is incomplete.").min(1).max(200) })

export interface SignedIn {
	token: string
	user: Me
}
