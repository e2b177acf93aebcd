import { importLimits, importOptionsSchema } from "@musterbell/core/contract/imports"
import { route, type Route } from "../../http/route"
import { receiveUploads } from "../../http/uploads"
import { importRoster } from "./importRoster"

const expected = { field: "files", files: importLimits.files, megabytes: importLimits.uploadMegabytes }

export const importRoutes: Route[] = [
	route("POST /schools/:schoolId/imports", ({ deps, actor, params, ...call }) =>
		importRoster(deps, actor, params.schoolId, async () => {
			const uploads = await receiveUploads(call, expected)
			return { uploads, options: importOptionsSchema.parse(call.request.body) }
		}),
	),
]
