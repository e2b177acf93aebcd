import type { AlertType } from "@musterbell/core/model/alert"
import type { DrillLog } from "@musterbell/core/model/report"
import { parse } from "csv-parse/sync"
import { expect, test } from "vitest"
import { ok } from "../../harness/client"
import type { Person } from "../../harness/person"
import { notesPath, reportPath, reportWithRoll } from "../../harness/reports"
import { seedSchool } from "../../harness/seedSchool"
import { suiteWorld } from "../../harness/suiteWorld"

// Still 30 June, the last day of the school year, in Chicago.
let now = Date.parse("2031-07-01T04:00:00Z")
const world = await suiteWorld({ clock: { now: () => new Date(now) } })
const newSchool = (name?: string) => seedSchool(world.db, world.url, new Date(now), { name })
const csvAt = async (reader: Person, path: string): Promise<string[][]> => parse(await ok(reader.get(path)))

async function runDrill({ admin, teacher, students }: Awaited<ReturnType<typeof newSchool>>, type: AlertType) {
	const alert = await admin.send(type, { isDrill: true })
	await teacher.mark(alert, students.slice(0, 1), "missing")
	await teacher.mark(alert, students.slice(1, 20), "present")
	now += 245_000
	await admin.end(alert)
	await reportWithRoll(admin, alert, 4)
	return alert
}

test("the drill log holds one school year's drills, by the school's clock, with totals by type", async () => {
	const school = await newSchool()
	const { admin, districtAdmin } = school
	const path = `/schools/${school.id}/drill-log`
	await ok(admin.patch(notesPath(await runDrill(school, "secure")), { weather: "Dry" }))
	now += 3_600_000
	for (const type of ["evacuate", "lockdown", "evacuate"] as const) await runDrill(school, type)
	await admin.end(await admin.send("hold"))

	const log = await ok<DrillLog>(districtAdmin.get(path))
	expect(log.drills.map(({ type }) => type)).toEqual(["evacuate", "lockdown", "evacuate"])
	expect(log).toMatchObject({
		year: 2031,
		years: [2031, 2030],
		totals: [
			{ type: "lockdown", count: 1 },
			{ type: "evacuate", count: 2 },
		],
	})
	const [, row] = await csvAt(admin, `${path}/csv?year=2030`)
	expect(row).toEqual([
		"2031-06-30",
		"11:00 PM",
		"Secure",
		"Morgan Hale",
		"2",
		"4",
		"19",
		"40",
		"4 min 5 s",
		"Weather: Dry",
	])
	expect(await ok(admin.get(`${path}/print`))).toContain("Signature")
	expect((await admin.get(`${path}?year=31`)).body.error.fields).toHaveProperty("year")
})

test("the drill log counts staff as each drill's report does: once each, and only if reached by the end", async () => {
	const school = await newSchool()
	const { admin, teacher, colleague, nurse } = school
	const first = await runDrill(school, "hold")
	await teacher.reply(await admin.send("secure", { isDrill: true }), "roomSecured")
	const changed = await teacher.send("evacuate")
	await nurse.reply(changed, "roomSecured")
	await admin.end(changed)
	now += 1000
	await colleague.reply(changed, "roomSecured")

	const reports = await Promise.all([first, changed].map((drill) => reportWithRoll(admin, drill, 4)))
	const { drills } = await ok<DrillLog>(admin.get(`/schools/${school.id}/drill-log`))
	const figures = [{ staff: { total: 4, reached: 2 } }, { staff: { total: 4, reached: 3 } }]
	expect([drills, reports]).toMatchObject([figures, figures])
})

test("the drill log names no student, even through its notes", async () => {
	const school = await newSchool()
	const drill = await runDrill(school, "lockdown")
	const { body } = await school.admin.patch(notesPath(drill), { problems: "maya ortiz hid in the gym" })
	expect(body.error.fields.problems).toContain("Maya Ortiz")

	for (const format of ["", "/csv", "/print"]) {
		const text = JSON.stringify(await ok(school.admin.get(`/schools/${school.id}/drill-log${format}`)))
		expect(school.students.filter(({ id, name }) => text.includes(name) || text.includes(id))).toEqual([])
	}
})

test.each(['=HYPERLINK("http://x.example";"Open")', "+1+1", "-2+3", "@SUM(A1)"])(
	"the name %s stays text in a spreadsheet",
	async (name) => {
		const school = await newSchool(name)
		const { id, admin, students } = school
		for (const record of [`users/${admin.id}`, `students/${students[0]?.id}`])
			await ok(admin.patch(`/schools/${id}/${record}`, { name }))
		const drill = await runDrill(school, "hold")

		for (const path of [reportPath(drill), `/schools/${id}/drill-log`]) {
			const cells = (await csvAt(admin, `${path}/csv`)).flat()
			expect(cells).toContain(`'${name}`)
			expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([])
		}
	},
)

test("a CSV says that it is UTF-8, and its file name can be in any script", async () => {
	const school = await newSchool('桜/小学校 "North"')
	const drill = await runDrill(school, "hold")
	const headers = { authorization: `Bearer ${school.admin.token}` }
	const response = await fetch(`${world.url}${reportPath(drill)}/csv`, { headers })

	expect(response.headers.get("content-disposition")).toContain(encodeURIComponent("Hold drill 桜 小学校 North.csv"))
	expect(Buffer.from(await response.arrayBuffer()).toString()).toMatch(/^\uFEFF"Hold drill",".*桜\/小学校 ""North"""/)
})
