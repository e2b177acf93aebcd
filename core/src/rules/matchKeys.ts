// Two spellings of the same thing have the same key.

const inThousands = /^\d{1,3}([ ,.]\d{3})+$/

/** A spreadsheet drops an id's leading zeros, and may group its digits. */
export function idKey(id: string | null | undefined): string {
	const key = (id ?? "").toLowerCase().replace(/^0{1,20}(?=\d+\b)/, "")
	return inThousands.test(key) ? key.replace(/\D/g, "") : key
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
