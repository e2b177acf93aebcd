import { id } from "@musterbell/core/contract/fields"
import compression from "compression"
import express, { type Express, type RequestHandler } from "express"
import helmet from "helmet"
import { z } from "zod"
import type { Deps } from "../deps"
import { routes } from "../routes"
import { answerFailure } from "./answerFailure"
import { notFound } from "./refusal"
import type { Route } from "./route"

const pathIds = z.record(z.string(), id)
const readJson = express.json({ limit: "1mb" })

function handlerFor(deps: Deps, { answer, status }: Route): RequestHandler {
	return async (request, response) => {
		const params = pathIds.safeParse(request.params).data
		if (!params) throw notFound()
		response.set("Cache-Control", "no-store")
		const result = await answer({ deps, params, body: request.body ?? {}, request, response })
		if (response.headersSent) return
		if (result === undefined) response.status(204).end()
		else response.status(status).json(result)
	}
}

export function createApi(deps: Deps, trustProxy: number, serveConsole: RequestHandler | undefined): Express {
	const app = express().set("trust proxy", trustProxy).set("etag", false)
	// Plans are fetched with the session and shown as blobs. TLS is the business of the proxy in front.
	const directives = { imgSrc: ["'self'", "data:", "blob:"], upgradeInsecureRequests: null }
	app.use(helmet({ contentSecurityPolicy: { directives } }), compression())

	for (const route of routes) {
		const [method, path] = route.signature.split(" ") as [string, string]
		app[method.toLowerCase() as "get" | "post" | "put" | "patch" | "delete"](path, readJson, handlerFor(deps, route))
	}

	if (serveConsole) app.use(serveConsole)
	app.use(() => {
		throw notFound()
	})
	return app.use(answerFailure(deps.log))
}
