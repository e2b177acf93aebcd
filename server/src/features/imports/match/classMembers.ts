import { isDeleted } from "../read/rows"
import type { Mention } from "./classDrafts"

export interface Membership {
	/** Who each mention is, where we know them. */
	ids: Map<Mention, string>
	/** Whether someone stays in a class that the files do not put them in. */
	stays(id: string): boolean
}

/** Those whom the files put in a class, in the files' order. */
export function listedIn(mentions: Mention[], { ids }: Membership): string[] {
	const listed = mentions.filter(({ row }) => !isDeleted(row)).map((mention) => ids.get(mention))
	return listed.filter((id) => id !== undefined)
}

/** Those whose enrolment is marked as deleted, and who have no other. */
export function droppedIn(mentions: Mention[], membership: Membership): Set<string | undefined> {
	const dropped = new Set(mentions.filter(({ row }) => isDeleted(row)).map((mention) => membership.ids.get(mention)))
	if (dropped.size > 0) for (const id of listedIn(mentions, membership)) dropped.delete(id)
	return dropped
}

/** A class's members after the import. Those who stay keep their order, so that nothing changes for nothing. */
export function membersAfter(before: string[], mentions: Mention[], membership: Membership): string[] {
	// Files that name nobody for a class say nothing about who is in it.
	if (mentions.length === 0) return before
	const listed = new Set(listedIn(mentions, membership))
	const dropped = droppedIn(mentions, membership)
	const staying = before.filter((id) => listed.has(id) || (!dropped.has(id) && membership.stays(id)))
	return [...new Set([...staying, ...listed])]
}

/** The first mention of each person whom we do not know. */
export function strangersIn(mentions: Mention[], { ids }: Membership): Mention[] {
	const strangers = mentions.filter((mention) => !ids.has(mention) && !isDeleted(mention.row))
	return [...new Map(strangers.toReversed().map((mention) => [mention.sourceId, mention])).values()]
}
