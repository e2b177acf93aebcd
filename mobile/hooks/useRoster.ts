import { useMemo } from "react"
import { type Roster, studentDetails } from "../helpers/roster"
import { useDirectory } from "./useDirectory"

const notLoaded: Roster = { classes: [], students: [] }

export function useRoster(): Roster & { details: ReturnType<typeof studentDetails> } {
	const roster = useDirectory() ?? notLoaded
	return useMemo(() => ({ ...roster, details: studentDetails(roster) }), [roster])
}
