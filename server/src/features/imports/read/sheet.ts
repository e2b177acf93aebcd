/** A CSV file or one sheet of a workbook. Its top tells whether the rest is worth reading. */
export interface Sheet {
	name: string
	top: string[][]
	eachRow(visit: (cells: string[], row: number) => void): Promise<void>
}

/** How far down a sheet its header may be. */
export const topRows = 30

/** The files cannot be imported. The message tells their owner why, and what to do. */
export class UnreadableFiles extends Error {}
