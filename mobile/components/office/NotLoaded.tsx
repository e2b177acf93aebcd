import { useState, type ReactElement } from "react"
import { useSchoolId } from "../../contexts/SchoolContext"
import { useStores } from "../../contexts/StoresContext"
import { useAction } from "../../hooks/useAction"
import { useConnection } from "../../hooks/useConnection"
import { useNow } from "../../hooks/useNow"
import { ErrorState } from "../ui/ErrorState"
import { LoadingState } from "../ui/LoadingState"

const patienceMs = 10_000

/** The stores keep trying by themselves. This owns up to it once waiting has gone on too long. */
export function NotLoaded(): ReactElement {
	const { live, directory } = useStores()
	const schoolId = useSchoolId()
	const offline = useConnection().status === "offline"
	const [since] = useState(Date.now)
	const overdue = useNow(1000) - since > patienceMs
	const retry = useAction(() => Promise.all([live.refresh(schoolId), directory.refresh(schoolId)]))

	return (offline || overdue) && !retry.busy ? <ErrorState onRetry={retry.run} /> : <LoadingState />
}
