import { fileURLToPath } from "node:url"
import { consoleFolder } from "@musterbell/server/folders"
import { builtConsole } from "@musterbell/server/http/builtConsole"
import { socketPushSender } from "../../../dev/standIns/socketPushSender"
import { startWorld, type WorldOptions } from "../../harness/world"

export type Entry = "production" | "dev"

const devConsoleFolder = fileURLToPath(new URL("../../../dev/dist", import.meta.url))

/** A world that serves the app. Only with the dev entry does a push reach a browser. */
export async function startBrowserWorld(entry: Entry = "production", options: WorldOptions = {}) {
	if (entry === "production") return startWorld({ serveConsole: builtConsole(consoleFolder), ...options })

	const pushSender = socketPushSender()
	const world = await startWorld({ serveConsole: builtConsole(devConsoleFolder), pushSender, ...options })
	pushSender.attach(world.server.io)
	return world
}
