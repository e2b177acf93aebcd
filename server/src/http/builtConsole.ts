import express, { type RequestHandler } from "express"

/** Serves the app's web build. Expo puts a hash in the name of each bundle and asset, so those can be kept for good. */
export function builtConsole(folder: string): RequestHandler {
	return express.static(folder, {
		setHeaders(response, path) {
			response.set(
				"Cache-Control",
				/[0-9a-f]{32}[^/\\]*$/.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
			)
		},
	})
}
