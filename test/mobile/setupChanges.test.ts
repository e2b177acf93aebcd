import { expect, test } from "vitest"
import { ok } from "../harness/client"
import { records } from "../harness/records"
import { suiteWorld } from "../harness/suiteWorld"
import { until } from "../harness/until"
import { signedInStores } from "./signedInStores"

const world = await suiteWorld()

test("an app that stays open follows its person's new home room, new role and removal", async () => {
	const { id, admin, teacher, rooms } = await world.school()
	const app = await signedInStores(world.url, { login: teacher })
	await until("the app to catch up", () => app.directory.getState().schools[id])
	const staff = records(admin, "users")
	const user = () => app.session.getState().user

	const soon = { timeout: 10_000 }

	await ok(staff.edit(teacher, { homeRoomId: rooms[1]!.id }))
	await expect.poll(user, soon).toMatchObject({ currentRoomId: rooms[1]!.id })

	await ok(staff.edit(teacher, { role: "nurse" }))
	await expect.poll(user, soon).toMatchObject({ role: "nurse" })

	await ok(staff.remove(teacher))
	await expect.poll(user, soon).toBeNull()
})
