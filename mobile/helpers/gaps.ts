import { counted } from "@musterbell/core/lib/words"
import type { Gap, Readiness } from "@musterbell/core/model/readiness"
import { latelyDays } from "@musterbell/core/rules/readiness"
import type { Look } from "./alertLook"
import { theme } from "./theme"

const { redSoft, amberSoft, greenSoft } = theme.tints

export const gapLook: Record<Gap, Look & { label: string; fix: string }> = {
	neverSignedIn: { ...redSoft, icon: "mail-unread", label: "Never signed in", fix: "Send them an invitation." },
	noDevice: { ...redSoft, icon: "phone-portrait", label: "No device", fix: "Remind them to sign in on their phone." },
	notificationsDenied: {
		...redSoft,
		icon: "notifications-off",
		label: "Notifications denied",
		fix: "Remind them to allow notifications.",
	},
	notSeenLately: {
		...redSoft,
		icon: "time",
		label: "Not seen lately",
		fix: `It has been ${latelyDays} days or more. Remind them to open the app.`,
	},
	noRoom: {
		...amberSoft,
		icon: "location",
		label: "No room",
		fix: "Give each a home room, so that their alerts say where.",
	},
	noNurse: {
		...amberSoft,
		icon: "medkit",
		label: "No nurse",
		fix: "Give someone the Nurse role, so that medical requests reach them.",
	},
	roomsNotDrawn: { ...amberSoft, icon: "map", label: "Rooms not drawn", fix: "Draw them on a floor's plan." },
	studentsInNoClass: {
		...amberSoft,
		icon: "school",
		label: "Students in no class",
		fix: "Put each in a class, so that a teacher counts them.",
	},
	detailsNotConfirmed: {
		...amberSoft,
		icon: "call",
		label: "School details not confirmed",
		fix: "Check the office phone, emergency number and time zone.",
	},
}

/** A school's readiness in a few words. */
export function readinessLook({ staffCount, wouldHearCount, lines }: Readiness): Look & { label: string } {
	const unwarned = staffCount - wouldHearCount
	if (unwarned > 0) return { ...redSoft, icon: "notifications-off", label: `${unwarned} may not hear` }
	if (lines.length > 0) return { ...amberSoft, icon: "construct", label: `${counted(lines.length, "thing")} to fix` }
	return { ...greenSoft, icon: "shield-checkmark", label: "Ready" }
}
