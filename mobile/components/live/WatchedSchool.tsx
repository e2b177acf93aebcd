import { type ReactElement, type ReactNode, useEffect } from "react"
import { SchoolContext } from "../../contexts/SchoolContext"
import { useStores } from "../../contexts/StoresContext"

/** Makes one school of the district the school of everything inside it, and keeps it fresh. */
export function WatchedSchool({ schoolId, children }: { schoolId: string; children: ReactNode }): ReactElement {
	const { connection, live, directory } = useStores()

	useEffect(() => {
		function load(): void {
			void live.refresh(schoolId)
			if (!directory.getState().schools[schoolId]) void directory.refresh(schoolId)
		}
		load()
		return connection.onCatchUp(load)
	}, [connection, live, directory, schoolId])

	return <SchoolContext value={schoolId}>{children}</SchoolContext>
}
