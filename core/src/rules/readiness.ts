import { dayjs } from "../lib/dayjs"
import { isDrawn } from "../live/places"
import {
	type Gap,
	type HearingGap,
	type Readiness,
	type ReadinessLine,
	type StaffGap,
	staffGaps,
} from "../model/readiness"
import type { Room } from "../model/room"
import type { School } from "../model/school"
import type { StaffMember } from "../model/staffMember"

export const latelyDays = 7
const namesInLine = 5

interface Reachability extends Pick<StaffMember, "hasEnded" | "lastSeenAt"> {
	hasDevice: boolean
	/** A device of theirs refuses notifications, and none allows them. */
	notificationsDenied: boolean
}

/** Each person has one reason at most: the one to mend first. Someone whose account has ended need not hear. */
export function hearingGapOf(member: Reachability, now: string): HearingGap | null {
	if (member.hasEnded) return null
	if (member.lastSeenAt === null) return "neverSignedIn"
	if (member.notificationsDenied) return "notificationsDenied"
	if (!member.hasDevice) return "noDevice"
	return dayjs.utc(now).diff(dayjs.utc(member.lastSeenAt), "day") >= latelyDays ? "notSeenLately" : null
}

export function hasGap(member: StaffMember, gap: StaffGap): boolean {
	return gap === "noRoom" ? !member.hasEnded && !member.homeRoomId : member.hearingGap === gap
}

export function hasNurse(staff: StaffMember[]): boolean {
	return staff.some(({ role, hasEnded }) => role === "nurse" && !hasEnded)
}

/** A new school has no office phone, and gets one only together with its time zone and emergency number. */
export function hasConfirmedDetails(school: Pick<School, "officePhone">): boolean {
	return school.officePhone !== null
}

interface Facts {
	school: Pick<School, "officePhone">
	staff: StaffMember[]
	rooms: Pick<Room, "name" | "floorId" | "polygon">[]
	studentsInNoClass: number
}

function naming(gap: Gap, records: { name: string }[]): ReadinessLine {
	return { gap, count: records.length, names: records.slice(0, namesInLine).map(({ name }) => name) }
}

export function readinessOf({ school, staff, rooms, studentsInNoClass }: Facts): Readiness {
	const current = staff.filter((member) => !member.hasEnded)
	const having = (gap: StaffGap): StaffMember[] => current.filter((member) => hasGap(member, gap))
	const undrawn = rooms.filter((room) => !isDrawn(room))
	const lines: ReadinessLine[] = [
		...staffGaps.map((gap) => naming(gap, having(gap))),
		{ gap: "noNurse", count: hasNurse(staff) ? 0 : 1, names: [] },
		naming("roomsNotDrawn", undrawn),
		{ gap: "studentsInNoClass", count: studentsInNoClass, names: [] },
		{ gap: "detailsNotConfirmed", count: hasConfirmedDetails(school) ? 0 : 1, names: [] },
	]
	return {
		staffCount: current.length,
		wouldHearCount: current.filter((member) => member.hearingGap === null).length,
		lines: lines.filter(({ count }) => count > 0),
	}
}
