import type { TimeZone } from "@musterbell/core/contract/setup"

let timeZones: TimeZone[] | undefined

function describe(id: string): TimeZone {
	const parts = new Intl.DateTimeFormat("en", { timeZone: id, timeZoneName: "longGeneric" }).formatToParts()
	return { id, name: parts.find(({ type }) => type === "timeZoneName")?.value ?? id }
}

/** A phone's JavaScript engine cannot list the zones itself. */
export function listTimeZones(): TimeZone[] {
	return (timeZones ??= Intl.supportedValuesOf("timeZone").map(describe))
}
