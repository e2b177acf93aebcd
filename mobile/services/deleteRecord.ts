import type { Api } from "./api"
import type { ApiError } from "./apiError"

/** A record that has already gone counts as deleted: an earlier try may have lost only its answer. */
export function deleteRecord(api: Api, path: string): Promise<void> {
	return api.delete(path).catch((error: ApiError) => {
		if (error.code !== "notFound") throw error
	})
}
