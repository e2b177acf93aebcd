import { z } from "zod"
import { id } from "./fields"

/** A shorter page is the last. */
export const pageSize = 30

/** The time and id of the last item of the page before. With neither, the page is the newest. */
export const pageQuery = z.object({
	before: z.iso
		.datetime("Give a time such as 2027-01-12T16:15:00.000Z.")
		.regex(/^[1-9]/, "This time is too long ago.")
		.default("9999-01-01T00:00:00Z"),
	beforeId: id.default("00000000-0000-0000-0000-000000000000"),
})
export type PageQuery = z.infer<typeof pageQuery>
