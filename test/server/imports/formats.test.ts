import { expect, test } from "vitest"
import { importTemplates } from "../../../mobile/helpers/importTemplates"
import { suiteWorld } from "../../harness/suiteWorld"
import { changesIn, emptySchool, fixture, fixtureSet, nothing, problemsIn, zipped } from "./office"

const world = await suiteWorld()

const flatRoster = {
	students: ["Kofi Darko | 7", "Maya Ortiz | 7", "Siobhán O'Neill | 6", "Zoë Brandt | 8"],
	staff: ["Greta Holm | nurse | 103", "Imani Walker | staff | 101", "Tomás Ferreira | staff | 102"],
	rooms: ["101 | Ground floor", "102 | Ground floor", "103 | Ground floor", "Library | Upper floor"],
	classes: [
		"Biology | 1 | 101 | Imani Walker + Tomás Ferreira | Kofi Darko, Maya Ortiz",
		"History | 2 | 102 | Tomás Ferreira | Siobhán O'Neill, Zoë Brandt",
	],
}

const oneRoster11 = {
	students: ["Maya Ortiz | 7", "Zoë Brandt | 8"],
	staff: ["Hana Cho | staff | -", "Imani Walker | staff | -", "Tomás Ferreira | staff | -"],
	rooms: ["101 | -", "Music | -"],
	classes: [
		"Band | 4 | Music | - | Zoë Brandt",
		"Biology | 1 | 101 | Imani Walker + Tomás Ferreira | Maya Ortiz, Zoë Brandt",
	],
}

const oneRoster12 = {
	students: ["Maya Ortiz | 7"],
	staff: ["Hana Cho | staff | -", "Imani Walker | staff | -"],
	rooms: ["101 | -"],
	classes: ["Biology | 1 | 101 | Imani Walker | Maya Ortiz"],
}

const clever = {
	students: ["Maya Ortiz | 7", "Zoë Brandt | 8"],
	staff: ["Greta Holm | nurse | -", "Hana Cho | staff | -", "Imani Walker | staff | -", "Tomás Ferreira | staff | -"],
	rooms: [],
	classes: [
		"Band | 4 | - | - | Zoë Brandt",
		"Biology | 1 | - | Imani Walker + Tomás Ferreira | Maya Ortiz, Zoë Brandt",
	],
}

const inFolder = (files: object) =>
	Object.fromEntries(Object.entries(files).map(([name, text]) => [`export/${name}`, text]))
const zippedOnAMac = zipped({
	...inFolder(fixtureSet("oneroster-1.1")),
	"__MACOSX/export/._users.csv": Buffer.from([0, 5, 0xff]),
})

test.each([
	["flat CSV files", fixtureSet("flat"), {}, flatRoster],
	["a workbook", { "roster.xlsx": fixture("roster.xlsx") }, {}, flatRoster],
	["OneRoster 1.1, zipped", { "export.zip": zippedOnAMac }, { school: "s1" }, oneRoster11],
	["OneRoster 1.2, loose", fixtureSet("oneroster-1.2"), {}, oneRoster12],
	["Clever's set", fixtureSet("clever"), { school: "10" }, clever],
])(
	"%s: a preview stores nothing, an import all, and a second import changes nothing",
	async (_format, files, parts, expected) => {
		const school = await emptySchool(world)
		const preview = await school.preview(files, parts)
		expect(await school.roster()).toEqual(nothing)

		expect(await school.apply(files, parts)).toEqual({ ...preview, status: "applied" })
		expect(await school.roster()).toEqual(expected)

		const stored = await school.directory()
		expect(changesIn(await school.apply(files, parts))).toEqual([])
		expect(await school.directory()).toEqual(stored)
	},
)

test("files of several schools ask which, and are not imported until that is said", async () => {
	const school = await emptySchool(world)
	expect(await school.preview(fixtureSet("oneroster-1.1"))).toMatchObject({
		status: "needsSchool",
		schools: [
			{ id: "s1", name: "Birchwood Middle", students: 2 },
			{ id: "s2", name: "Cedar Ridge High", students: 1 },
		],
	})
	const unsaid = await school.send(fixtureSet("clever"), { apply: "true" })
	expect(unsaid.body.error.fields.school).toContain("10 (Birchwood Middle), 20 (Cedar Ridge High)")
	expect((await school.send(fixtureSet("clever"), { apply: "true", school: "30" })).status).toBe(400)
	expect(await school.roster()).toEqual(nothing)
})

test("a teacher from another school, and staff enrolled as students, are reported by file and row", async () => {
	const school = await emptySchool(world)
	expect(problemsIn(await school.preview(fixtureSet("clever"), { school: "10" }))).toEqual([
		"sections.csv:3 “3” is not among this school's staff, so “Band” comes in without them.",
	])
	expect(problemsIn(await school.preview(fixtureSet("oneroster-1.2")))).toEqual([
		"enrollments.csv:4 “Hana Cho” is not among this school's students, and is left out of “Biology”.",
	])
})

test("an import keeps no birth date, address or password, and sends no mail", async () => {
	const school = await emptySchool(world)
	const answers = [
		await school.apply(fixtureSet("oneroster-1.1"), { school: "s1" }),
		await school.apply(fixtureSet("clever"), { school: "10" }),
	]
	const { rows } = await world.db.execute("select users::text from users union select students::text from students")
	expect(JSON.stringify(rows)).toContain("Maya Ortiz")
	expect(JSON.stringify([answers, rows])).not.toMatch(/tadpole|2007-03|14\/2007|Larch|555-0111|maya@|lucia/)
	expect(world.mailbox.messages).toEqual([])
})

test("each template is recognised with all of its columns", async () => {
	const school = await emptySchool(world)
	const templates = Object.entries(importTemplates)
	const filled = templates.map(([, headings], index) => [`${index}.csv`, `${headings.join()}\nx`])
	const { files } = await school.preview(Object.fromEntries(filled))
	for (const [index, [kind, headings]] of templates.entries()) {
		expect([files[index].kind, Object.values(files[index].columns).sort()]).toEqual([kind, headings.toSorted()])
	}
})
