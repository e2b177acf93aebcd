import type { Alert } from "../model/alert"
import type { School } from "../model/school"

/** One line of `GET /district`. */
export interface DistrictSchool extends School {
	alert: Alert | null
}
