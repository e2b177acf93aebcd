import { ApiError } from "./apiError"
import type { PickedFile } from "./device"

/** A large file on school wifi needs far longer than an ordinary call. */
export const UPLOAD_TIMEOUT = 5 * 60_000

/** Refuses at once what the server would refuse only after a long wait. */
export function formWith(field: string, files: PickedFile[], mostMegabytes: number): FormData {
	if (files.reduce((total, { size }) => total + (size ?? 0), 0) > mostMegabytes * 2 ** 20) {
		throw new ApiError(413, {
			code: "tooLarge",
			message: `That is too much to upload. The limit is ${mostMegabytes} MB.`,
		})
	}
	const form = new FormData()
	for (const file of files) file.appendTo(form, field)
	return form
}
