import type { StaffFigures } from "@musterbell/core/model/report"

export type Cell = string | number

export interface Table {
	title?: string
	/** Each heading, with its share of the printed width in percent. */
	columns: [heading: string, width: number][]
	rows: Cell[][]
	whenNone: string
}

/** A document as plain text, which `toCsv` and `toHtml` each lay out, so the two cannot disagree. */
export interface Paper {
	fileName: string
	title: string
	subtitle: string
	timeZone: string
	orientation: "portrait" | "landscape"
	facts: [label: string, value: Cell][]
	curve?: StaffFigures
	tables: Table[]
	/** What whoever signs it attests. */
	attestation?: string
}
