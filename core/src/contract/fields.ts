import { z } from "zod"

/** PostgreSQL answers in lower case, so ids are compared that way. */
export const id = z.guid("This is not a valid id.").toLowerCase()

export const email = z
	.string("Enter an e-mail address.")
	.trim()
	.toLowerCase()
	.max(254, "This e-mail address is too long.")
	.pipe(z.email({ pattern: z.regexes.html5Email, error: "Enter an e-mail address, such as name@school.org." }))

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const storable = /^[^\0\p{Surrogate}]*$/u

export function text(maxLength: number): z.ZodString {
	return z
		.string("Enter some text.")
		.trim()
		.max(maxLength, `Use at most ${maxLength} characters.`)
		.regex(storable, "This text holds a character that cannot be saved.")
}

export function requiredText(maxLength: number, whenEmpty: string): z.ZodPipe<z.ZodString, z.ZodString> {
	return z.string(whenEmpty).pipe(text(maxLength).min(1, whenEmpty))
}

/** Blank text becomes null. */
export function optionalText(maxLength: number): z.ZodOptional<z.ZodType<string | null, string | null>> {
	return text(maxLength)
		.nullable()
		.transform((value) => value || null)
		.optional()
}
