import { dotted } from "@musterbell/core/lib/words"
import type { Tally } from "@musterbell/core/live/headcount"
import type { Person, Place } from "@musterbell/core/live/places"
import type { AttendanceStatus, Mark } from "@musterbell/core/model/attendance"
import type { Delivery } from "@musterbell/core/model/delivery"
import { replyNames } from "@musterbell/core/model/reply"
import { placeLook } from "./placeLook"
import { recentTime } from "./time"

export function deliveryWords({ deliveredAt, openedAt, emailedAt, hasDevice }: Delivery, timeZone: string): string {
	const reachedAt = deliveredAt ?? openedAt
	if (reachedAt) return `Reached at ${recentTime(reachedAt, timeZone)}`
	return dotted(hasDevice ? "Not reached" : "No device", emailedAt && `e-mailed at ${recentTime(emailedAt, timeZone)}`)
}

export function personWords({ reply, delivery }: Person, timeZone: string): string {
	if (!reply?.kinds.length) return dotted("No reply", delivery && deliveryWords(delivery, timeZone))
	const names = { ...replyNames, needAssistance: `Needs ${reply.assistanceType} help` }
	return dotted(...reply.kinds.map((kind) => names[kind]))
}

/** What one mark says of a student, beyond the status that their row already shows. */
export function markWords(mark: Mark, shown: AttendanceStatus): string | null {
	const agrees = mark.status === shown
	switch (mark.status) {
		case "missing":
			return mark.roomName && `From ${mark.roomName}`
		case "present":
			return mark.roomName ? `Seen in ${mark.roomName}` : "Seen"
		case "elsewhere":
			return agrees ? mark.location : `Elsewhere: ${mark.location}`
		case "absent":
			return agrees ? null : "Marked absent"
	}
}

export function tallyWords({ present, missing, elsewhere, absent, unmarked }: Tally): string {
	const counts = { missing, "not yet marked": unmarked, present, elsewhere, absent }
	return dotted(...Object.entries(counts).map(([word, count]) => count > 0 && `${count}\u00a0${word}`))
}

export function placeWords(place: Place): string {
	return dotted(placeLook(place).label, place.pinned && "Origin", !place.isRoom && "No room")
}
