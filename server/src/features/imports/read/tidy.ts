import { stripVTControlCharacters } from "node:util"

const needsNoTidying = /^[\w-]*$/
const fullWidth = /[！-～]/g
const meansNothing = /^(#[A-Z/0]+[!?]|#N\/A|[Nn]\/[Aa]|NULL|NaN|-+)$/
const numeral = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i
/** PowerSchool writes 0. Its grades below that mean different things from state to state, so they stay as written. */
const kindergarten = /^(0|kg?|kindergarten)$/i
const nameSuffix = /^([JS][Rr]|II|III|IV|RN|LPN|Ph\.?D|Ed\.?D)\.?$/

/** A cell as it looks: one line, no stray spaces or invisible characters, and blank where it says "nothing". */
export function tidyText(cell: string): string {
	const text = needsNoTidying.test(cell)
		? cell
		: stripVTControlCharacters(cell)
				.normalize("NFC")
				.replace(/[\s\p{Cc}\p{Surrogate}\u200b]+/gu, " ")
				.trim()
				.replace(fullWidth, (character) => character.normalize("NFKC"))
				.replace(/^(\d+)\.0$/, "$1")
				// Exports write ="007" to keep Excel from dropping the zeros.
				.replace(/^="(.*)"$/, "$1")
	return meansNothing.test(text) ? "" : text
}

/** "Ortiz, Maya" and "King, Jr., Martin" become "Maya Ortiz" and "Martin King Jr.". */
export function tidyName(name: string): string {
	const parts = name.split(/ ?, ?/).filter(Boolean)
	const [last = "", ...rest] = parts
	const suffixes = rest.filter((part) => nameSuffix.test(part))
	return [...rest.filter((part) => !nameSuffix.test(part)), last, ...suffixes].join(" ")
}

/** "09" and "9.0" are "9". */
export function tidyNumber(text: string): string {
	const plain = text.normalize("NFKC")
	return numeral.test(plain) ? String(Number(plain)) : text
}

/** "Grade 7", "7th" and "07" are all "7". Of OneRoster's list of grades, the first is taken. */
export function tidyGrade(grade: string): string {
	const [first = ""] = grade.split(",")
	const plain = tidyNumber(first.replace(/^grade | grade$/i, "").replace(/(?<=\d)(st|nd|rd|th)$/i, ""))
	return kindergarten.test(plain) ? "K" : plain
}
