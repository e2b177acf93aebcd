import type { ReactElement } from "react"
import type { ApiError } from "../../services/apiError"
import { ErrorState } from "../ui/ErrorState"
import { LoadingState } from "../ui/LoadingState"

type Props = { error: ApiError | undefined; isValidating: boolean; mutate: () => unknown }

/** What stands in for an SWR answer that has not come. */
export function Waiting({ error, isValidating, mutate }: Props): ReactElement {
	return error && !isValidating ? <ErrorState message={error.message} onRetry={() => mutate()} /> : <LoadingState />
}
