import type { Role } from "@musterbell/core/model/user"
import type { Banner } from "./banners"

/** The screen on which this person can act on a notice. */
export function destinationOf(kind: Banner["kind"], role: Role): "Alert" | "Overview" | "Drills" | "School" {
	if (kind === "message") return "Alert"
	if (role === "districtAdmin") return "School"
	if (kind === "drillReminder") return "Drills"
	const isForOffice = kind === "help" || kind === "emergencyCall" || kind === "missing"
	return isForOffice && role === "schoolAdmin" ? "Overview" : "Alert"
}
