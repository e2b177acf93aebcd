import { isDeepStrictEqual } from "node:util"
import type { ImportProblem } from "@musterbell/core/contract/imports"
import type { Row } from "../read/rows"

/** What an import would do to one kind of record. */
export class Ledger<Item extends { id: string }> {
	readonly added: Item[] = []
	readonly changed: { before: Item; patch: Partial<Item> }[] = []
	readonly problems: ImportProblem[] = []
	absent: Item[] = []
	unchanged = 0
	leftOut = 0

	enter(before: Item | undefined, after: Item): void {
		if (!before) return void this.added.push(after)
		const news = Object.entries(after).filter(
			([field, value]) => !isDeepStrictEqual(value, before[field as keyof Item]),
		)
		if (news.length === 0) this.unchanged++
		else this.changed.push({ before, patch: Object.fromEntries(news) as Partial<Item> })
	}

	report({ file, row }: Row, message: string): void {
		this.problems.push({ file, row, message })
	}

	leaveOut(row: Row, reason: string): void {
		this.leftOut++
		this.report(row, `Left out. ${reason}`)
	}
}

/** A cell for a message, cut short if it is long. */
export function quoted(text: string | undefined): string {
	const characters = [...(text ?? "").slice(0, 200)]
	return `“${characters.slice(0, 60).join("")}${characters.length > 60 ? "…" : ""}”`
}
