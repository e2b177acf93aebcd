import { createLog } from "@musterbell/server/log"
import { unzipSync } from "fflate"
import { expect, test } from "vitest"
import { suiteWorld } from "../../harness/suiteWorld"
import { read } from "./inProcess"
import { emptySchool, fixture, fixtureSet, nothing, zipped } from "./office"

const world = await suiteWorld({ log: createLog("silent") })

const list = "Name,Grade\nZoë Brandt,8\n"

function zipThatClaims(megabytes: number, name: string) {
	const zip = zipped({ [name]: list.repeat(9) })
	// The unzipped size, in the zip's directory.
	zip.writeUInt32LE(megabytes * 2 ** 20, zip.indexOf("PK\x01\x02") + 24)
	return zip
}

function workbookWith(rows: string) {
	const sheet = `<worksheet><sheetData>${rows}</sheetData></worksheet>`
	return { "a.xlsx": zipped({ ...unzipSync(fixture("roster.xlsx")), "xl/worksheets/sheet1.xml": sheet }) }
}

const manyFiles = Object.fromEntries(Array.from({ length: 41 }, (_, index) => [`${index}.csv`, list]))

test.each([
	["UTF-16 text", { "a.txt": Buffer.from(`\uFEFF${list}`, "utf16le") }, /a.txt is not UTF-8/],
	["a workbook named as CSV", { "a.csv": fixture("roster.xlsx") }, /a.csv is not UTF-8/],
	["text named as a workbook", { "a.xlsx": list }, /a.xlsx is not an XLSX workbook/],
	["a zip named as a workbook", { "a.xlsx": zipped({ "b.csv": list }) }, /a.xlsx is not an XLSX workbook/],
	["half a zip", { "a.zip": zipped({ "b.csv": list }).subarray(0, 60) }, /a.zip is not a zip file, or it is damaged/],
	["an old workbook", { "a.xls": "…" }, /Save it as XLSX or CSV UTF-8/],
	["a quotation that never ends", { "a.csv": `${list}"Ben Adler,7\n${list}` }, /a.csv, row 3: a quotation mark/],
	["a zip that unpacks too large", { "a.zip": zipThatClaims(401, "b.csv") }, /more than 400 MB when unzipped/],
	["a workbook that unpacks too large", { "a.xlsx": zipThatClaims(401, "b.xml") }, /more than 400 MB when unzipped/],
	["a workbook that is all padding", { "a.xlsx": zipThatClaims(399, "b.xml") }, /more than 100 times its size/],
	["a cell in the far corner", workbookWith('<row><c r="XFD1048576"><v>1</v></c></row>'), /too many cells/],
	["a row a billion down", workbookWith('<row r="1000000000"/>'), /too many cells/],
	["a zip that understates its size", { "a.zip": zipThatClaims(0, "b.csv") }, /damaged/],
	["too many rows", { "a.csv": list + "a,1\n".repeat(2_000_000) }, /more than 2,000,000 rows/],
	["an empty file", { "a.csv": "" }, /no rows .* in a.csv/],
	["a PDF", { "a.pdf": "%PDF-1.7" }, /Add a CSV, XLSX or zip file/],
])("%s is refused, with the cause", async (_what, files, cause) => {
	await expect(read(files)).rejects.toThrow(cause)
})

test("a workbook that is only styled as far as its far corner is read", async () => {
	expect(await read(workbookWith('<row r="9000"><c r="XFD9000" s="0"/></row>'))).toMatchObject({ status: "read" })
})

test.each([
	["Windows text", { "a.csv": Buffer.from(list, "latin1") }, /a.csv is not UTF-8.*CSV UTF-8 or XLSX/],
	["too many files", manyFiles, /The limit is 40/],
	["too large an upload", { "a.csv": Buffer.alloc(101 * 2 ** 20) }, /The limit is 100 MB/],
])("%s: the cause is named, and not even the good file beside it is stored", async (_what, files, cause) => {
	const school = await emptySchool(world)
	const { status, body } = await school.send({ "rooms.csv": "Room\n101", ...files }, { apply: "true" })
	expect([400, 413]).toContain(status)
	expect(body.error.message).toMatch(cause)
	expect(await school.roster()).toEqual(nothing)
})

test.each([
	["no file", {}, {}, /Choose a file/],
	["a mapping that is not JSON", { "a.csv": list }, { mapping: "{" }, /not JSON/],
])("%s is refused", async (_what, files, parts, cause) => {
	const { status, body } = await (await emptySchool(world)).send(files, { ...parts, apply: "true" })
	expect([status, body.error.message]).toEqual([400, expect.stringMatching(cause)])
})

test("an import that fails at its last table leaves nothing, and holds up no alert meanwhile", async () => {
	const school = await emptySchool(world)
	const blocker = await world.db.$client.connect()
	await blocker.query("begin; lock table classes in share mode")
	const importing = school.send(fixtureSet("flat"), { apply: "true" })
	const waiting = "from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))"
	await expect.poll(async () => (await blocker.query(`select ${waiting}`)).rowCount).toBe(1)

	expect(await school.admin.send("lockdown")).toMatchObject({ status: "active" })

	await blocker.query(`select pg_terminate_backend(pid) ${waiting}; rollback`)
	blocker.release()
	expect((await importing).status).toBe(503)
	expect(await school.roster()).toEqual(nothing)
})
