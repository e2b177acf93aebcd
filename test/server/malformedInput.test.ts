import fc from "fast-check"
import { expect, test } from "vitest"
import { apiClient } from "../harness/client"
import { arrangeCall, sampleCalls } from "../harness/sampleCalls"
import { suiteWorld } from "../harness/suiteWorld"

const world = await suiteWorld()
const seed = 20270113

const awkward = [
	"",
	" ",
	"\0",
	"\ud800",
	"%",
	"'; --",
	"__proto__",
	"x".repeat(5000),
	"0000-00-00",
	"0000-01-01T00:00:00Z",
]
const nilId = "00000000-0000-0000-0000-000000000000"
const value = fc.oneof(
	{ arbitrary: fc.constantFrom<unknown>(...awkward, nilId, [nilId], null, -1, 0.5, 2 ** 31, 1e308, [], {}), weight: 3 },
	{ arbitrary: fc.jsonValue({ stringUnit: "binary", maxDepth: 2 }), weight: 1 },
)
const damage = fc.record({ place: fc.nat(), value, bytes: fc.uint8Array({ maxLength: 40 }) })

function placesIn(holder: object): [object, string][] {
	return Object.entries(holder).flatMap(([key, inner]) => [
		[holder, key],
		...(inner && typeof inner === "object" ? placesIn(inner) : []),
	])
}

/** A call that is right but for one place gets past the first checks, to where the faults are. */
async function damaged(body: object, { place, value, bytes }) {
	if (body instanceof FormData) {
		const [[field, file]] = [...body] as [string, File][]
		const form = new FormData()
		form.append(field, new File([file.slice(0, place % file.size), bytes], file.name))
		if (place % 2) form.append(["school", "mapping", "apply", field][bytes.length % 4], JSON.stringify(value))
		return form
	}
	const copy = structuredClone({ body })
	const places = placesIn(copy)
	const [holder, key] = places[place % places.length]
	holder[key] = value
	return copy.body
}

test.each(Object.keys(sampleCalls))("%s answers malformed input without a fault of its own", async (signature) => {
	const school = await world.school({ classSize: 2 })
	const caller = signature.includes("/district") ? school.districtAdmin : school.admin
	const { method, path, body, token } = await arrangeCall(signature, { ...school, caller, mailbox: world.mailbox })

	for (const harm of fc.sample(damage, { seed, numRuns: !body || body instanceof FormData ? 8 : 40 })) {
		const query = new URLSearchParams(
			["before", "year"].map((name) => [
				name,
				typeof harm.value === "string" ? harm.value : JSON.stringify(harm.value),
			]),
		)
		const answer = await apiClient(world.url, token).call(
			method,
			`${path}?${query}`,
			body && (await damaged(body, harm)),
		)
		expect(answer.status, JSON.stringify(harm)).toBeLessThan(500)
	}
})

test("a socket that sends malformed events disturbs neither the server nor a real acknowledgement", async () => {
	const { teacher, colleague, nurse, admin } = await world.school()
	const [noisy, sound] = [await colleague.connect(), await nurse.connect()]
	const alert = await teacher.send("hold")

	for (const junk of fc.sample(value, { seed, numRuns: 200 })) {
		noisy.socket.emit("delivery:ack", junk)
		noisy.socket.emit("delivery:ack", { alertId: junk, opened: true })
		for (const name of ["alert:ended", "event", "recheckAccess", "error"]) noisy.socket.emit(name, junk)
	}
	noisy.socket.io.engine.write('2["delivery:ack",')
	sound.acknowledge(alert.id)

	const reached = async () =>
		(await admin.live()).deliveries.filter((each) => each.deliveredAt).map((each) => each.userName)
	await expect.poll(() => noisy.socket.connected).toBe(false)
	await expect.poll(async () => (await reached()).sort()).toEqual([nurse.name, teacher.name])
})
