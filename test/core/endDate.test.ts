import { accessEndOf, endDateOf } from "@musterbell/core/rules/endDate"
import { wallClock } from "@musterbell/core/rules/schoolTime"
import { expect, test } from "vitest"

const daysOf2027 = Array.from({ length: 365 }, (_, day) =>
	new Date(Date.UTC(2027, 0, 1 + day)).toISOString().slice(0, 10),
)

// Santiago changes its clocks at midnight.
test.each(["America/Chicago", "America/Santiago", "Pacific/Kiritimati"])(
	"an account in %s ends with its last day, all year",
	(zone) => {
		for (const endDate of daysOf2027) {
			const end = accessEndOf(endDate, zone)
			expect(endDateOf(end, zone)).toBe(endDate)
			expect(wallClock(new Date(Date.parse(end) - 1000), zone).format("YYYY-MM-DD HH:mm")).toBe(`${endDate} 23:59`)
		}
	},
)
