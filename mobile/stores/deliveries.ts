import type { Connected } from "./base"
import type { Live } from "./live"

export interface Deliveries {
	/** The alert is on the screen, in front of the person. */
	markOpened(alertId: string): void
}

/** Tells the server that the alert has reached this device, which is what makes its owner "reached". */
export function startDeliveries({ user, connection }: Connected, live: Live): Deliveries {
	let acknowledgedId: string | undefined
	let openedId: string | undefined

	function alertInForce(): string | undefined {
		const { schools, confirmed } = live.getState()
		return user.schoolId && confirmed[user.schoolId] ? schools[user.schoolId]?.alert?.id : undefined
	}

	function acknowledge(): void {
		const alertId = (acknowledgedId = alertInForce())
		if (alertId) connection.acknowledge({ alertId, opened: alertId === openedId })
	}

	live.subscribe(() => alertInForce() !== acknowledgedId && acknowledge())
	// An acknowledgement can be lost with the link that carried it.
	connection.onCatchUp(acknowledge)

	return {
		markOpened(alertId) {
			if (alertId === openedId) return
			openedId = alertId
			acknowledge()
		},
	}
}
