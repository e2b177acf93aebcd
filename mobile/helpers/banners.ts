import type { LiveState } from "@musterbell/core/live/liveState"
import type { Alert } from "@musterbell/core/model/alert"
import type { HelpKind } from "@musterbell/core/model/helpRequest"
import type { Notice } from "@musterbell/core/model/notice"
import type { User } from "@musterbell/core/model/user"
import { announce } from "@musterbell/core/rules/announcement"
import { alertNotice, helpNotice, missingNotices, rolesToldOf, whereFrom } from "@musterbell/core/rules/notices"
import { standingMarks } from "@musterbell/core/rules/studentStatus"
import { alertLook, attendanceLook, helpLook, type Look } from "./alertLook"
import { graverFirst } from "./alertsInForce"
import { theme } from "./theme"

export interface Banner extends Omit<Notice, "kind"> {
	/** A message is the app's own news, such as a reply that the server refused. */
	kind: Notice["kind"] | "message"
	look: Look
}

type Reader = Pick<User, "id" | "role">

const looks: Record<Notice["kind"], Look> = {
	alert: { ...theme.tints.red, icon: "notifications" },
	alertEnded: { ...theme.tints.green, icon: "shield-checkmark" },
	emergencyCall: helpLook.emergencyCall,
	help: { ...theme.tints.red, icon: "hand-left" },
	missing: attendanceLook.missing,
	drillReminder: { ...theme.tints.brand, icon: "calendar" },
}

export function toBanner(notice: Notice, look: Look = looks[notice.kind]): Banner {
	return { ...notice, look }
}

export function endedBanner(alert: Alert, reader: Reader): Banner {
	return { ...toBanner(alertNotice(alert, reader.role)), body: announce(alert).instruction }
}

export function messageBanner(key: string, words: Pick<Notice, "title" | "body">): Banner {
	return {
		key,
		kind: "message",
		schoolId: "",
		...words,
		tone: null,
		look: { ...theme.tints.dark, icon: "information" },
	}
}

/**
 * What still calls for this person, most urgent first. It is read from the state and not from events,
 * so a refetch raises what was missed, and a banner goes when someone else has dealt with it.
 */
export function standingBanners(schools: LiveState[], reader: Reader): Banner[] {
	if (reader.role === "districtAdmin") return alertBanners(schools, reader)
	return schools.flatMap((school) => [
		...helpBanners(school, reader, "emergencyCall"),
		...helpBanners(school, reader, "medical"),
		...missingBanners(school, reader),
		...helpBanners(school, reader, "admin"),
	])
}

function alertBanners(schools: LiveState[], reader: Reader): Banner[] {
	return schools
		.flatMap(({ alert }) => (alert && alert.senderId !== reader.id ? alert : []))
		.sort(graverFirst)
		.map((alert) => ({
			...toBanner(alertNotice(alert, reader.role), alertLook[alert.type]),
			body: whereFrom(alert.originRoomName, alert.senderName),
		}))
}

function helpBanners(school: LiveState, reader: Reader, kind: HelpKind): Banner[] {
	if (!rolesToldOf[kind].includes(reader.role)) return []
	// Whoever asks knows that they asked, but a nurse who sends a Code Blue may still be the one to dial.
	const isNews = (askerId: string): boolean => askerId !== reader.id || kind === "emergencyCall"
	return [...school.helpRequests, ...school.late.helpRequests]
		.filter((request) => request.kind === kind && request.status === "open" && isNews(request.userId))
		.sort((a, b) => b.openedAt.localeCompare(a.openedAt))
		.map((request) => toBanner(helpNotice(request), helpLook[kind]))
}

function missingBanners(school: LiveState, reader: Reader): Banner[] {
	if (!rolesToldOf.missing.includes(reader.role)) return []
	const marks = [...school.attendance, ...school.late.attendance]
		.filter((entry) => entry.status === "missing")
		.flatMap(standingMarks)
		.filter((mark) => mark.markedBy !== reader.id)
		.sort((a, b) => b.markedAt.localeCompare(a.markedAt))
	return missingNotices(marks).map((notice) => toBanner(notice))
}
