import { fileURLToPath } from "node:url"
import { expect, test } from "vitest"
import { devTraces } from "../harness/devTraces"

const tracesIn = (workspace: string) => devTraces(fileURLToPath(new URL(`../../${workspace}/dist`, import.meta.url)))

test.each(["server", "mobile"])("the production build of %s holds nothing from dev/", (workspace) => {
	expect(tracesIn(workspace)).toEqual([])
})

test("the same search does find the stand-in in the dev entry's bundle", () => {
	expect(tracesIn("dev")).toContainEqual(expect.stringContaining("dev/standIns/socketPushGateway"))
})
