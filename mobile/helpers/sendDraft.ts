import type { Alert, AlertDetails, AlertType, Hazard } from "@musterbell/core/model/alert"
import { alertNames } from "@musterbell/core/rules/announcement"

/** What a sender has chosen so far. */
export interface SendDraft extends Partial<AlertDetails> {
	isDrill: boolean
	/** The type whose questions are open. */
	asking: AlertType | null
}

/** A change starts from the details in force, so that a new destination does not wipe the reason. */
export function firstDraft(changing: Alert | null, drillType?: AlertType): SendDraft {
	const { hazard, strategy, reason, destination } = changing ?? {}
	return { hazard, strategy, reason, destination, isDrill: !!drillType, asking: drillType ?? null }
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

/** "Lockdown", or "Lockdown drill" */
export function alertName({ type, isDrill }: { type: AlertType; isDrill?: boolean }): string {
	return alertNames[type] + (isDrill ? " drill" : "")
}
