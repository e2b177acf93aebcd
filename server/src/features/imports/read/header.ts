import leven from "leven"
import { spellings, type Field, type Layout } from "./spellings"
import { tidyText } from "./tidy"

export interface Header {
	row: number
	/** As written, and told apart where they are blank or repeated. */
	headings: string[]
	/** As spelled in `spellings`, where we know them. */
	keys: string[]
	known: number
}

/** The places of each field's cells in a row. Only co-teachers, and a role beside a job title, have more than one. */
export type Columns = Partial<Record<Field, number[]>>

const knownHeadings = new Set(Object.values(spellings).flatMap((layout) => Object.values(layout).flat()))
const longestHeading = 100
const mostColumns = 1000
/** Real headings that are one slip away from one of ours. */
const lookalikes = /^(state|race|block|grad|title\d|level\d|.*(dob|pin|ssn|pw))$/

/** Finds the header under any titles: the row with the most headings that we know, or else the first full row. */
export function findHeader(top: string[][]): Header {
	const rows = top.map((cells, index) => {
		const written = cells.slice(0, mostColumns).map((cell) => tidyText(cell).slice(0, longestHeading))
		const known = new Set(written.map(squeeze).filter((key) => knownHeadings.has(key))).size
		return { row: index + 1, written, known, width: written.filter(Boolean).length }
	})
	const widest = Math.max(...rows.map(({ width }) => width))
	const mostKnown = Math.max(...rows.map(({ known }) => known))
	const found =
		rows.find(({ known }) => known === mostKnown && known >= Math.min(2, widest)) ??
		rows.find(({ written, width, known }) => width > widest / 2 || (known === width && /name/i.test(written.join())))
	if (!found?.width) return { row: 0, headings: [], keys: [], known: 0 }
	return { row: found.row, known: found.known, headings: distinct(found.written), keys: found.written.map(keyOf) }
}

export function findColumns({ keys }: Header, layout: Layout): Columns {
	const columns: Columns = {}
	for (const [field, names] of Object.entries(spellings[layout]) as [Field, string[]][]) {
		const taken = Object.values(columns).flat()
		const places = names.map((name) => keys.indexOf(name)).filter((place) => place !== -1 && !taken.includes(place))
		if (places.length > 0) columns[field] = field === "coTeachers" || field === "role" ? places : places.slice(0, 1)
	}
	return columns
}

function squeeze(heading: string): string {
	return heading
		.toLowerCase()
		.replace(/(?<=\w\s*)#/, "number")
		.replace(/\((required|optional)\)|[^\p{L}\p{N}]/gu, "")
}

function keyOf(heading: string, _place: number, headings: string[]): string {
	const key = squeeze(heading)
	if (knownHeadings.has(key) || key.length < 5 || lookalikes.test(key)) return key
	const meant = [...knownHeadings].find((known) => isOneSlipApart(key, known))
	return meant && !headings.some((other) => squeeze(other) === meant) ? meant : key
}

/** One letter added, dropped or changed, or two swapped. */
function isOneSlipApart(typed: string, known: string): boolean {
	if (typed[0] !== known[0] || Math.abs(typed.length - known.length) > 1) return false
	const distance = leven(typed, known)
	return distance === 1 || (distance === 2 && [...typed].sort().join() === [...known].sort().join())
}

function distinct(headings: string[]): string[] {
	return headings.map((heading, place) => {
		if (!heading) return `Column ${place + 1}`
		return headings.indexOf(heading) === place ? heading : `${heading} (column ${place + 1})`
	})
}
