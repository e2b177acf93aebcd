import type { KindSummary, Listing } from "@musterbell/core/contract/imports"
import { byName } from "../../../db/byName"
import type { Ledger } from "./ledger"

const mostListed = 200

const fieldNames: Record<string, string> = {
	sourceId: "linked to its id",
	homeRoomId: "home room",
	roomId: "room",
	floorId: "floor",
	teacherId: "teacher",
	coTeacherIds: "co-teachers",
	studentIds: "students",
}

export function listing<Item, Shown>(items: Item[], show: (item: Item) => Shown): Listing<Shown> {
	return { count: items.length, first: items.slice(0, mostListed).map(show) }
}

export function summarise<Item extends { id: string; name: string }>(
	ledger: Ledger<Item>,
	remove: boolean,
): KindSummary {
	return {
		added: listing(ledger.added, ({ name }) => name),
		changed: listing(ledger.changed, ({ before, patch }) => `${before.name}: ${differences(before, patch)}`),
		unchanged: ledger.unchanged,
		leftOut: ledger.leftOut,
		absent: listing(byName(ledger.absent), ({ name }) => name),
		removed: remove ? ledger.absent.length : 0,
	}
}

function differences<Item>(before: Item, patch: Partial<Item>): string {
	return (Object.keys(patch) as (keyof Item & string)[])
		.map((field) => fieldNames[field] ?? `${field} from ${before[field] || "blank"} to ${patch[field]}`)
		.join(", ")
}
