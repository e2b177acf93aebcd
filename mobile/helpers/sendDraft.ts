import type { Alert, AlertDetails, AlertType, Hazard } from "@musterbell/core/model/alert"
import type { Drill } from "@musterbell/core/model/drill"

/** What a sender has chosen so far. */
export interface SendDraft extends Partial<AlertDetails> {
	isDrill: boolean
	/** The type whose questions are open. */
	asking: AlertType | null
}

/** How the Send screen was reached. */
export type Opening = {
	schoolId: string
	/** The alert on screen when Change alert or Real emergency was chosen. */
	seenAlertId?: string
	realEmergency?: boolean
	/** The Drill switch starts on. */
	isDrill?: boolean
	/** The scheduled drill that is being started. */
	drill?: Pick<Drill, "id" | "type">
}

/** A change starts from the details in force, so that a new destination does not wipe the reason. */
export function firstDraft(seen: Alert | null, opening: Opening): SendDraft {
	const { drill, isDrill = !!drill, realEmergency } = opening
	const { hazard, strategy, reason, destination } = (realEmergency ? null : seen) ?? {}
	return { hazard, strategy, reason, destination, isDrill, asking: drill?.type ?? null }
}

const usualStrategies: Record<Hazard, string> = {
	tornado: "Go to an inner room, away from windows",
	hazmat: "Seal the room",
	earthquake: "Drop, cover and hold on",
	other: "",
}

/** Fills in the hazard's usual strategy, unless the sender has written their own. */
export function withHazard(draft: SendDraft, hazard: Hazard): SendDraft {
	const isUsual = Object.values(usualStrategies).includes(draft.strategy ?? "")
	return { ...draft, hazard, strategy: isUsual ? usualStrategies[hazard] : draft.strategy }
}
