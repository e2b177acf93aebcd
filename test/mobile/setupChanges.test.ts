import { createApi } from "@musterbell/mobile/services/api"
import { deleteRecord } from "@musterbell/mobile/services/deleteRecord"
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

test("a delete that is tried again after a lost answer succeeds, and a refused one still fails", async () => {
	const { id, admin, students } = await world.school()
	const api = createApi(world.url, admin)
	await deleteRecord(api, `/schools/${id}/students/${students[0]!.id}`)
	await deleteRecord(api, `/schools/${id}/students/${students[0]!.id}`)
	await expect(deleteRecord(api, `/schools/${id}/users/${admin.id}`)).rejects.toThrow("needs an administrator")
})
