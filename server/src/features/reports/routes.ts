import { pageQuery } from "@musterbell/core/contract/paging"
import { drillLogQuery, notesBody } from "@musterbell/core/contract/reports"
import type { Request, Response } from "express"
import { type Route, route } from "../../http/route"
import { listHistory } from "./listHistory"
import { drillLogPaper } from "./paper/drillLogPaper"
import type { Paper } from "./paper/paper"
import { reportPaper } from "./paper/reportPaper"
import { toCsv } from "./paper/toCsv"
import { toHtml } from "./paper/toHtml"
import { readDrillLog } from "./readDrillLog"
import { readReport } from "./readReport"
import { saveNotes } from "./saveNotes"

const formats: Record<string, (response: Response, paper: Paper) => void> = {
	csv: (response, paper) => response.attachment(`${paper.fileName}.csv`).send(toCsv(paper)),
	print: (response, paper) => response.type("html").send(toHtml(paper)),
}

const yearIn = (request: Request): number | undefined => drillLogQuery.parse(request.query).year

export const reportRoutes: Route[] = [
	route("GET /schools/:schoolId/incidents", ({ deps, actor, params, request }) =>
		listHistory(deps, actor, params.schoolId, pageQuery.parse(request.query)),
	),
	route("GET /incidents/:incidentId/report", ({ deps, actor, params }) => readReport(deps, actor, params.incidentId)),
	route("PATCH /incidents/:incidentId/notes", ({ deps, actor, params, body }) =>
		saveNotes(deps, actor, params.incidentId, notesBody.parse(body)),
	),
	route("GET /schools/:schoolId/drill-log", ({ deps, actor, params, request }) =>
		readDrillLog(deps, actor, params.schoolId, yearIn(request)),
	),
	...Object.entries(formats).flatMap(([format, send]) => [
		route(`GET /incidents/:incidentId/report/${format}`, async ({ deps, actor, params, response }) =>
			send(response, reportPaper(await readReport(deps, actor, params.incidentId))),
		),
		route(`GET /schools/:schoolId/drill-log/${format}`, async ({ deps, actor, params, request, response }) =>
			send(response, drillLogPaper(await readDrillLog(deps, actor, params.schoolId, yearIn(request)))),
		),
	]),
]
