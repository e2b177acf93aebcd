import { execFile } from "node:child_process"
import { fileURLToPath } from "node:url"
import { promisify } from "node:util"
import { sql } from "drizzle-orm"
import { expect, test } from "vitest"
import { ok } from "../../harness/client"
import { notesPath, readReport, reportWithRoll } from "../../harness/reports"
import { seedSchool } from "../../harness/seedSchool"
import { suiteWorld } from "../../harness/suiteWorld"

// The evening of 1 March in Chicago.
let now = Date.parse("2031-03-02T05:00:00Z")
const world = await suiteWorld({ clock: { now: () => new Date(now) } })

/** Runs the built command, and types the answer. */
function purge(answer: string, ...args: string[]) {
	const command = fileURLToPath(new URL("../../../server/dist/operator.js", import.meta.url))
	const settings = {
		DATABASE_URL: world.databaseUrl,
		SMTP_URL: world.mailbox.url,
		MAIL_FROM: "alerts@district.example",
		PUBLIC_URL: world.url,
	}
	const run = promisify(execFile)(process.execPath, [command, "purge", ...args], {
		env: { ...process.env, ...settings },
	})
	run.child.stdin?.end(answer)
	return run
}

async function everythingStored() {
	const { rows } = await world.db.execute(sql`select schema_to_xml('public', false, false, '')::text as rows`)
	return String(rows[0]?.rows)
}

test("purge asks first, erases students from older incidents alone, and keeps every count", async () => {
	const { id, admin, teacher, students } = await seedSchool(world.db, world.url, new Date(now), { classSize: 2 })
	const remove = (index: number) => ok(admin.delete(`/schools/${id}/students/${students[index]?.id}`))

	const drill = await admin.send("lockdown", { isDrill: true })
	await teacher.mark(drill, students.slice(0, 1), "missing")
	await teacher.mark(drill, students.slice(2), "elsewhere", { location: "Speech therapy" })
	await admin.end(drill)
	const code = await teacher.send("codeYellow", { purpose: "Maya will not come in" })
	await ok(teacher.patch(`/alerts/${code.id}`, { purpose: "Maya Ortiz ran off" }))
	await admin.end(code)
	await ok(admin.patch(notesPath(code), { problems: "Ben Adler held the gate open" }))
	await Promise.all([remove(0), remove(1)])

	now += 2 * 3_600_000
	const recent = await admin.send("hold", { isDrill: true })
	await teacher.mark(recent, students.slice(2, 3), "missing")
	await admin.end(recent)
	await remove(2)
	const [drillReport, recentReport] = [await reportWithRoll(admin, drill, 4), await reportWithRoll(admin, recent, 4)]

	for (const answer of ["no\n", ""])
		await expect(purge(answer, "--before", "2031-03-02")).rejects.toThrow("Nothing was erased")
	expect(await everythingStored()).toContain("Speech therapy")

	const { stdout } = await purge("yes\n", "--before", "2031-03-02")
	expect(stdout).toMatch(/2 incidents at 1 school.*3 attendance marks.*2 archived students.*Type yes.*Erased/s)
	expect((await everythingStored()).match(/Maya|Ortiz|Adler|Speech therapy/g)).toBeNull()

	expect(await readReport(admin, drill)).toEqual({
		...drillReport,
		missing: [],
		unmarked: [],
		purgedAt: expect.any(String),
	})
	expect(await readReport(admin, recent)).toEqual(recentReport)
	expect((await readReport(admin, code)).notes.problems).toBe("[name] held the gate open")
	expect((await ok(admin.get(`/schools/${id}/drill-log`))).drills[0].students).toMatchObject({
		total: 4,
		accountedFor: 2,
	})
	expect(await ok(admin.get(`/schools/${id}/students`))).toMatchObject([{ name: "Kofi Darko" }])
	expect((await admin.patch(notesPath(drill), { problems: "Kofi Darko was slow" })).status).toBe(400)
	expect((await purge("", "--before", "2031-03-02", "--yes")).stdout).toContain("nothing to erase")
})

test("purge leaves a school's archived students while its alert is in force", async () => {
	const { id, admin, students } = await seedSchool(world.db, world.url, new Date(now))
	const alert = await admin.send("evacuate")
	await ok(admin.delete(`/schools/${id}/students/${students[0]?.id}`))
	await purge("", "--before", "2040-01-01", "--yes")
	expect((await admin.mark(alert, students.slice(0, 1), "missing")).attendance).toHaveLength(1)
})

test("purge spares an archived student who is missing in an incident that it keeps, so they can still be found", async () => {
	const { id, admin, students } = await seedSchool(world.db, world.url, new Date(now))
	const maya = students.slice(0, 1)
	const alert = await admin.send("evacuate")
	const [report] = (await admin.mark(alert, maya, "missing")).attendance
	await admin.end(alert)
	await Promise.all(students.slice(0, 2).map((student) => ok(admin.delete(`/schools/${id}/students/${student.id}`))))

	expect((await purge("", "--before", "2031-01-01", "--yes")).stdout).toContain("and 1 archived student.")
	const { attendance } = await admin.mark(alert, maya, "present", { resolves: [report.id] })
	expect(attendance).toMatchObject([{ status: "present" }])
})

test.each(["2031-02-30", "03/02/2031"])("purge refuses the date %s", async (date) => {
	await expect(purge("", "--before", date, "--yes")).rejects.toThrow("YYYY-MM-DD")
})
