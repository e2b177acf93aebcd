import type { z } from "zod"
import type { Row } from "../read/rows"
import { quoted } from "./ledger"

/** What a form would say about this cell, or undefined when it would take it. */
export function faultIn(label: string, schema: z.ZodType, cell: string | undefined): string | undefined {
	const message = cell ? schema.safeParse(cell).error?.issues[0]?.message : undefined
	return message && `The ${label} is ${quoted(cell)}. ${message}`
}

export function faultInPerson(row: Row, nameSchema: z.ZodType): string | undefined {
	if (row.fault) return row.fault
	if (!/^[^([]*\p{L}/u.test(row.name?.slice(0, 200) ?? "")) return "This row has no name."
	if (/^\d\.\d+e\+\d+$/i.test(row.id ?? "")) {
		return `A spreadsheet has rounded this id to ${quoted(row.id)}. Format that column as text, and export again.`
	}
	return faultIn("name", nameSchema, row.name) ?? faultInId(row.id)
}

export function faultInId(id: string | undefined): string | undefined {
	return id && id.length > 255 ? `The id ${quoted(id)} is too long.` : undefined
}

/** An export in capitals, or with none, does not overwrite the same name properly written. */
export function betterSpelling(name: string, stored: string | undefined): string {
	const isOneCase = name === name.toUpperCase() || name === name.toLowerCase()
	return isOneCase && stored?.toLowerCase() === name.toLowerCase() ? stored : name
}
