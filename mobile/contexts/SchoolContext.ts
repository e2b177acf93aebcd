import { createContext } from "react"
import { useProvided } from "./useProvided"

/** The person's own school. A district administrator has none, except inside a school that they have opened. */
export const SchoolContext = createContext<string | null>(null)

export function useSchoolId(): string {
	return useProvided(SchoolContext, "a school")
}
