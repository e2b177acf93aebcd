import type { Progress } from "../live/progress"
import type { Alert } from "../model/alert"
import type { Readiness } from "../model/readiness"
import type { School } from "../model/school"

/** One line of `GET /district`. */
export interface DistrictSchool extends School, Progress {
	seq: number
	alert: Alert | null
	lastDrillAt: string | null
}

/** By school id. */
export type DistrictReadiness = Record<string, Readiness>
