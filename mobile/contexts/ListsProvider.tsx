import { type ReactElement, type ReactNode, useMemo } from "react"
import { SWRConfig, type SWRConfiguration } from "swr"
import type { ApiError } from "../services/apiError"
import { useStores } from "./StoresContext"

/** Lists from the server: paths are keys, each sign-in has a cache of its own, and a catch-up revalidates. */
export function ListsProvider({ children }: { children: ReactNode }): ReactElement {
	const { api, connection } = useStores()
	const config = useMemo(
		(): SWRConfiguration => ({
			fetcher: (path: string) => api.get(path),
			provider: () => new Map(),
			shouldRetryOnError: (error: ApiError) => !error.isRefusal,
			isOnline: () => true,
			isVisible: () => true,
			initFocus: () => {},
			initReconnect: connection.onCatchUp,
		}),
		[api, connection],
	)
	return <SWRConfig value={config}>{children}</SWRConfig>
}
