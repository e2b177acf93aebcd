import type { ErrorBody } from "@musterbell/core/contract/errors"
import { type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from "axios"
import { ApiError } from "./apiError"

const TIMEOUT_MS = 10_000

type Read = <Answer = void>(path: string, config?: AxiosRequestConfig) => Promise<Answer>
type Write = <Answer = void>(path: string, body?: unknown, config?: AxiosRequestConfig) => Promise<Answer>

/** Each call answers with the body, or throws an `ApiError`. */
export interface Api {
	get: Read
	delete: Read
	post: Write
	put: Write
	patch: Write
	imageSource(path: string): { uri: string; headers: Record<string, string> }
}

/** A wifi's own sign-in page answers any call. Its 200 must not pass for "sent", nor its 401 for a sign-out. */
function isFromWifi({ data, config }: AxiosResponse<unknown>): boolean {
	return !!data && typeof data === "string" && !config.responseType
}

/** A client is bound to one session, so work that outlives a sign-out can never go out as the next person. */
export function createApi(serverUrl: string, session?: { token: string; onExpired?: () => void }): Api {
	const headers: Record<string, string> = session ? { Authorization: `Bearer ${session.token}` } : {}
	const client = create({ baseURL: serverUrl, timeout: TIMEOUT_MS, headers })

	function fail(error: unknown): never {
		if (!isAxiosError<Partial<ErrorBody> | null>(error)) throw error
		if (error.response?.status === 401 && isFromWifi(error.response)) throw new ApiError(null)
		const failure = new ApiError(error.response?.status || null, error.response?.data?.error)
		if (failure.status === 401) session?.onExpired?.()
		throw failure
	}

	async function request<Answer>(config: AxiosRequestConfig): Promise<Answer> {
		const response = await client.request<Answer>(config).catch(fail)
		if (isFromWifi(response)) throw new ApiError(null)
		return response.data
	}

	return {
		get: (url, config) => request({ ...config, method: "get", url }),
		delete: (url, config) => request({ ...config, method: "delete", url }),
		post: (url, data, config) => request({ ...config, method: "post", url, data }),
		put: (url, data, config) => request({ ...config, method: "put", url, data }),
		patch: (url, data, config) => request({ ...config, method: "patch", url, data }),
		imageSource: (url) => ({ uri: client.getUri({ url }), headers }),
	}
}
