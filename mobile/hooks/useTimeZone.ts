import { dayjs } from "@musterbell/core/lib/dayjs"
import { useSchool } from "./useSchool"

/** The school's zone, or the device's until the school is known. */
export function useTimeZone(): string {
	return useSchool()?.timeZone ?? dayjs.tz.guess()
}
