import { afterAll } from "vitest"
import { startWorld, type WorldOptions } from "./world"

/** One world for a test file. Each test seeds a school of its own in it. */
export async function suiteWorld(options?: WorldOptions) {
	const world = await startWorld(options)
	afterAll(world.close)
	return world
}
