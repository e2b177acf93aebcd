// Two spellings of the same thing have the same key.

/** A spreadsheet drops an id's leading zeros, and may give it a decimal point. */
export function idKey(id: string | null | undefined): string {
	return (id ?? "").toLowerCase().replace(/(?<=^|:)0+(?=\d+$)|(?<=^\d{1,20})\.0+$/, "")
}

export function nameKey(name: string | null | undefined): string {
	return (name ?? "")
		.normalize("NFKD")
		.toLowerCase()
		.replace(/[\u0300-\u036f.,'’]/g, "")
		.replace(/[\s-]+/g, " ")
}

/** "Room 007" and "7" are one room. */
export function roomKey(name: string): string {
	return idKey(name.replace(/^(room|rm\.?) ?(?=\S*\d)/i, ""))
}
