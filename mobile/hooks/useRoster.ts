import { useMemo } from "react"
import { type Roster, type StudentDetails, studentDetails } from "../helpers/roster"
import { useDirectory } from "./useDirectory"

const notLoaded: Roster = { classes: [], students: [] }

export function useRoster(): Roster & { details: StudentDetails } {
	const roster = useDirectory() ?? notLoaded
	return useMemo(() => ({ ...roster, details: studentDetails(roster) }), [roster])
}
