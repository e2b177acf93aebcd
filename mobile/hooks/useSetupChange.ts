import { useSWRConfig } from "swr"
import { useSchoolId } from "../contexts/SchoolContext"
import { useStores } from "../contexts/StoresContext"
import type { Api } from "../services/api"

type SetupChange = <Result>(call: (api: Api, schoolPath: string) => Promise<Result>) => Promise<Result>

/** Makes a change, and answers once every list shows it. One change can touch several: a room is someone's home. */
export function useSetupChange(): SetupChange {
	const schoolId = useSchoolId()
	const { api, directory, refetch, session } = useStores()
	const { mutate } = useSWRConfig()
	const schoolPath = `/schools/${schoolId}`

	function reload(): Promise<unknown> {
		return Promise.all([directory.refresh(schoolId), mutate(`${schoolPath}/users`), refetch("/me", session.setUser)])
	}

	return async (call) => {
		const result = await call(api, schoolPath).catch((error) => {
			// It may have been refused because the lists were out of date, or stored with its answer lost.
			void reload()
			throw error
		})
		await reload()
		return result
	}
}
