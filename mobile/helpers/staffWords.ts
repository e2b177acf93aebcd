import { dayjs } from "@musterbell/core/lib/dayjs"
import type { StaffMember } from "@musterbell/core/model/staffMember"
import type { Look } from "./alertLook"
import { gapLook } from "./gaps"
import { countRecords } from "./recordNouns"
import { theme } from "./theme"
import { recentTime } from "./time"

export function inviteVerb(people: StaffMember[]): string {
	return people.every(({ lastSeenAt }) => lastSeenAt) ? "Remind" : "Invite"
}

/** "Invite 12 people", "Remind 1 person" */
export function inviteTitle(people: StaffMember[]): string {
	return `${inviteVerb(people)} ${countRecords("users", people.length)}`
}

/** What the office should know about someone's account. Nothing, when all is well. */
export function staffBadges(member: StaffMember, timeZone: string): (Look & { label: string })[] {
	const { endDate, hasEnded, invitedAt, hearingGap: gap } = member
	const grey = theme.tints.greySoft
	const badges: (Look & { label: string })[] = gap ? [gapLook[gap]] : []
	if (gap && invitedAt) badges.push({ ...grey, icon: "mail", label: `E-mailed ${recentTime(invitedAt, timeZone)}` })
	if (endDate) {
		badges.push({
			...grey,
			icon: "calendar",
			label: `${hasEnded ? "Ended" : "Until"} ${dayjs(endDate).format("D MMM YYYY")}`,
		})
	}
	return badges
}
