import { wakeStatus } from "@musterbell/mobile/helpers/wakeStatus"
import { expect, test, vi } from "vitest"
import { suiteWorld } from "../harness/suiteWorld"
import { warnedDevice } from "./warnedDevice"

const world = await suiteWorld({ settings: { hasPushRelay: true } })

test("the server learns the device's token and its permission, and each change of either", async () => {
	const { teacher } = await world.school()
	const register = vi.fn(async () => "ios:first")
	const phone = await warnedDevice(world.url, teacher, { gateway: { register } })
	await expect.poll(() => phone.api.get("/me")).toMatchObject({ pushToken: "ios:first", notificationsAllowed: true })
	expect(register).toHaveBeenCalledWith({ hasRelay: true })

	register.mockResolvedValue("ios:second")
	phone.gateway.permission = async () => "denied"
	phone.connection.wake()
	await expect.poll(() => phone.api.get("/me")).toMatchObject({ pushToken: "ios:second", notificationsAllowed: false })
})

test("a phone that fails to get its token once keeps the one that can wake it", async () => {
	const { teacher } = await world.school()
	const phone = await warnedDevice(world.url, teacher, { gateway: { register: async () => "ios:kept" } })
	await phone.push.askPermission()
	phone.gateway.register = async () => "local:instead"
	await phone.push.askPermission()

	expect(await phone.api.get("/me")).toMatchObject({ pushToken: "ios:kept" })
})

test("a phone does not put its permission question over an alert, and asks at the end", async () => {
	const { teacher, admin } = await world.school()
	const alert = await admin.send("lockdown")
	const phone = await warnedDevice(world.url, teacher)
	expect(phone.gateway.requestPermission).not.toHaveBeenCalled()

	await admin.end(alert)
	await phone.catchUp()
	expect(phone.gateway.requestPermission).toHaveBeenCalledTimes(1)
})

test("a district administrator's phone asks for permission while every school is quiet, and not over an alert", async () => {
	const { districtAdmin, teacher } = await world.school()
	const inQuiet = await warnedDevice(world.url, districtAdmin)
	expect(inQuiet.gateway.requestPermission).toHaveBeenCalledTimes(1)

	await teacher.send("lockdown")
	const inAlert = await warnedDevice(world.url, districtAdmin)
	expect(inAlert.gateway.requestPermission).not.toHaveBeenCalled()
})

test("the app says that it can be woken only on a phone with a relay, its own token and the permission", () => {
	const ready = { kind: "phone", hasPushRelay: true, pushToken: "ios:1", permission: "granted" } as const
	const lacks = [
		{ kind: "browser" },
		{ hasPushRelay: false },
		{ pushToken: "local:1" },
		{ pushToken: null },
		{ permission: "denied" },
	] as const

	expect(wakeStatus(ready).line).toBe("Can be woken while closed")
	for (const lack of lacks) expect(wakeStatus({ ...ready, ...lack }).line).toBe("Sounds only while open")
})
