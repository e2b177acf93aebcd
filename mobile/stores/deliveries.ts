import { type Delivery, isReached } from "@musterbell/core/model/delivery"
import type { Connected } from "./base"
import type { Live } from "./live"

export interface Deliveries {
	/** The alert is on the screen, in front of the person. */
	markOpened(alertId: string): void
}

interface Standing {
	alertId?: string
	/** What the server last said that it knows. */
	delivery?: Delivery
}

/** Tells the server that the alert has reached this device, which is what makes the person "reached". */
export function startDeliveries({ user, connection }: Connected, live: Live): Deliveries {
	let last: Standing = {}
	let openedId: string | undefined

	function readStanding(): Standing {
		const { schools, confirmed } = live.getState()
		const school = user.schoolId && confirmed[user.schoolId] ? schools[user.schoolId] : undefined
		return { alertId: school?.alert?.id, delivery: school?.deliveries.find(({ userId }) => userId === user.id) }
	}

	function acknowledge(): void {
		const { alertId, delivery } = last
		const opened = alertId === openedId
		const known = delivery && (opened ? delivery.openedAt : isReached(delivery))
		if (alertId && !known) connection.acknowledge({ alertId, opened })
	}

	// Each snapshot brings the delivery afresh, so an acknowledgement that was lost with its link is sent again.
	live.subscribe(() => {
		const standing = readStanding()
		if (standing.alertId === last.alertId && standing.delivery === last.delivery) return
		last = standing
		acknowledge()
	})

	return {
		markOpened(alertId) {
			openedId = alertId
			acknowledge()
		},
	}
}
