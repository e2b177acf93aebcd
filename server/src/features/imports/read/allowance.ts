import { importLimits } from "@musterbell/core/contract/imports"
import { UnreadableFiles } from "./sheet"

type Spend = (amount: number) => void

/** What the files of one import may use between them. Overspending refuses the import. */
export interface Allowance {
	zipEntries: Spend
	unzippedBytes: Spend
	rows: Spend
	workbookCells: Spend
}

const mostZipEntries = 2000

export function createAllowance(): Allowance {
	const { unzippedMegabytes, rows, workbookCells } = importLimits
	return {
		zipEntries: upTo(mostZipEntries, `hold more than ${mostZipEntries.toLocaleString("en")} zipped files`),
		unzippedBytes: upTo(unzippedMegabytes * 2 ** 20, `come to more than ${unzippedMegabytes} MB when unzipped`),
		rows: upTo(rows, `have more than ${rows.toLocaleString("en")} rows`),
		workbookCells: upTo(
			workbookCells,
			`have too many cells: more than ${workbookCells.toLocaleString("en")}, with the blank ones in between`,
			"Copy the list alone to a new workbook",
		),
	}
}

function upTo(limit: number, excess: string, remedy = "Export this school alone"): Spend {
	let spent = 0
	return (amount) => {
		spent += amount
		if (spent > limit) throw new UnreadableFiles(`The files ${excess}. ${remedy}, and try again.`)
	}
}
