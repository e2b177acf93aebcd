import { email } from "@musterbell/core/contract/fields"
import { name } from "@musterbell/core/contract/setup"
import { InvalidArgumentError, Option } from "commander"
import type { z } from "zod"

function checkedOption(flags: string, description: string, schema: z.ZodType<string>): Option {
	return new Option(flags, description).makeOptionMandatory().argParser((value) => {
		const result = schema.safeParse(value)
		if (!result.success) throw new InvalidArgumentError(result.error.issues.map(({ message }) => message).join(" "))
		return result.data
	})
}

export function nameOption(flag: string, description: string): Option {
	return checkedOption(`${flag} <name>`, description, name("It needs a name."))
}

export function emailOption(flag: string, description: string): Option {
	return checkedOption(`${flag} <address>`, description, email)
}
