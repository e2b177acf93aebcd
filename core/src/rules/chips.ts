import type { Tap } from "../contract/replies"
import type { HelpKind } from "../model/helpRequest"
import { type Reply, type ReplyKind, replyKinds } from "../model/reply"

export type Chips = Pick<Reply, "kinds" | "assistanceType">
export type ChipChange = Pick<Tap, "kind" | "selected" | "assistanceType">

export const noChips: Chips = { kinds: [], assistanceType: null }

export function applyTap(chips: Chips, { kind, selected, assistanceType }: ChipChange): Chips {
	const kinds = replyKinds.filter((each) => (each === kind ? selected : chips.kinds.includes(each)))
	if (kind !== "needAssistance") return { kinds, assistanceType: chips.assistanceType }
	return { kinds, assistanceType: (selected && assistanceType) || null }
}

/** Such a chip is on for just as long as its request is open. */
export function isHelpChip(kind: string): kind is "needAssistance" | "injured" {
	return kind === "needAssistance" || kind === "injured"
}

export function helpWanted({ kind, selected, assistanceType }: ChipChange): HelpKind | null {
	if (!selected || !isHelpChip(kind)) return null
	return kind === "injured" ? "medical" : (assistanceType ?? null)
}

/** Trouble outlasts a change of alert. "Room secured" in a Lockdown says nothing of the Evacuate that follows. */
export function tellsOfTrouble(kind: ReplyKind): boolean {
	return isHelpChip(kind) || kind === "studentsMissing"
}

/** Replies start afresh with each alert, but for the chips whose request or missing student is still open. */
export function chipsThatStayOn({ kinds, assistanceType }: Chips, missesAStudent: boolean): Chips {
	return {
		kinds: kinds.filter((kind) => isHelpChip(kind) || (kind === "studentsMissing" && missesAStudent)),
		assistanceType,
	}
}
