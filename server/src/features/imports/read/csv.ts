import { isUtf8 } from "node:buffer"
import { Readable } from "node:stream"
import { CsvError, Parser, type Options } from "csv-parse"
import { parse } from "csv-parse/sync"
import type { Upload } from "../../../http/uploads"
import type { Allowance } from "./allowance"
import { findHeader } from "./header"
import { topRows, UnreadableFiles, type Sheet } from "./sheet"

const delimiters = [",", ";", "\t", "|"]
const chunkBytes = 64 * 1024
const asPeopleSaveIt: Options = {
	bom: true,
	record_delimiter: ["\r\n", "\n", "\r"],
	relax_column_count: true,
	relax_quotes: true,
	ltrim: true,
}

export function openCsv({ name, bytes }: Upload, allowance: Allowance): Sheet {
	const { delimiter, top } = delimiters
		.map((candidate) => peek(bytes, candidate))
		.reduce((best, next) => (next.fit > best.fit ? next : best))

	async function eachRow(visit: (cells: string[], row: number) => void): Promise<void> {
		if (!isUtf8(bytes)) {
			throw new UnreadableFiles(
				`${name} is not UTF-8 text, so names could be garbled. In your spreadsheet, choose Save As, then CSV UTF-8 or XLSX.`,
			)
		}
		allowance.rows(Math.max(occurrences(bytes, "\n"), occurrences(bytes, "\r")))
		let row = 0
		const parser = new Parser({ ...asPeopleSaveIt, delimiter })
		try {
			for await (const cells of Readable.from(inChunks(bytes)).pipe(parser)) visit(cells, ++row)
		} catch (error) {
			if (!(error instanceof CsvError)) throw error
			throw new UnreadableFiles(
				`${name}, row ${parser.info.records + 1}: a quotation mark is never closed. Remove or close it.`,
			)
		}
	}

	return { name, top, eachRow }
}

/** The right delimiter is the one that splits out the most headings we know, and then the most rows of that width. */
function peek(bytes: Buffer, delimiter: string): { delimiter: string; top: string[][]; fit: number } {
	const options = { ...asPeopleSaveIt, delimiter, to: topRows, skip_records_with_error: true }
	const top = parse(bytes.subarray(0, chunkBytes), options)
	const { known, headings } = findHeader(top)
	const asWide = top.filter((cells) => cells.length === headings.length).length
	return { delimiter, top, fit: headings.length > 1 ? known * topRows + asWide : 0 }
}

function* inChunks(bytes: Buffer): Generator<Buffer> {
	for (let start = 0; start < bytes.length; start += chunkBytes) yield bytes.subarray(start, start + chunkBytes)
}

function occurrences(bytes: Buffer, character: string): number {
	const byte = character.charCodeAt(0)
	let count = 0
	for (let at = bytes.indexOf(byte); at !== -1; at = bytes.indexOf(byte, at + 1)) count++
	return count
}
